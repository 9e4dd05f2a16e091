import json
from uuid import uuid4

import pytest

from plana.core.database import db
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.core.events.storage import get_log_directory, list_event_paths
from tests.enrollment.members.support import remove_member
from tests.responses import get_error
from tests.restore.support import Backup, run_finish_restore


@pytest.fixture
def unwritable_log(app, settings, tmp_path, monkeypatch):
    (tmp_path / "file").touch()
    monkeypatch.setattr(settings, "event_log_directory", tmp_path / "file" / "events")


def test_event_holds_only_its_kind_time_and_ids(director, coordinator):
    remove_member(director, coordinator)
    [path] = list_event_paths()
    assert list(json.loads(path.read_text())) == ["id", "kind", "subjectId", "recordedAt"]


def test_event_of_a_rolled_back_transaction_is_not_logged(app):
    record_event(EventKind.MEMBER_REMOVED, uuid4())
    db.session.rollback()
    db.session.commit()
    assert list_event_paths() == []


def test_change_is_refused_if_its_event_cannot_be_logged(unwritable_log, director, coordinator):
    assert get_error(remove_member(director, coordinator)) == (503, "event_log_unavailable")
    assert coordinator.membership.status == "active"


def test_worker_does_not_start_if_it_cannot_log_events(app, unwritable_log):
    assert "Set EVENT_LOG_DIRECTORY" in app.test_cli_runner().invoke(args=["worker"]).output


def test_default_directory_is_in_the_home_directory(app, settings, monkeypatch):
    monkeypatch.setenv("HOME", "/home/plana")
    monkeypatch.setattr(settings, "event_log_directory", None)
    monkeypatch.setattr(settings, "public_url", "https://plana.example.org")
    assert str(get_log_directory()) == "/home/plana/.local/state/plana/plana.example.org"


@pytest.mark.parametrize("kind", EventKind)
def test_event_about_a_row_that_the_backup_lacks_is_skipped(app, kind):
    backup = Backup()
    record_event(kind, uuid4())
    db.session.commit()
    assert "Events replayed: 1." in backup.restore()


def test_restore_without_the_log_is_reported_as_incomplete(director, coordinator):
    remove_member(director, coordinator)
    list_event_paths()[0].unlink()
    result = run_finish_restore()
    assert (result.exit_code, "Events of the backup that the log lacks: 1." in result.output) == (1, True)


def test_damaged_file_is_named_and_the_other_events_are_replayed(backup, director, coordinator):
    remove_member(director, coordinator)
    (get_log_directory() / "truncated.json").write_text('{"id":')
    backup.restore_rows()
    assert "truncated.json is damaged." in run_finish_restore().output
    assert coordinator.membership.status == "removed"
