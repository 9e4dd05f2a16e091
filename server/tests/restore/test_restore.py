"""Backup and restore, with the commands of docs/operators/backup.md."""

import subprocess
from uuid import uuid4

import pytest
from sqlalchemy import func, select, text

from dev.database import create_database, drop_database, get_database_url
from plana.app import create_app
from plana.core.database import db
from plana.core.mail.models import QueuedMail
from plana.core.mail.queue import MailContent, queue_mail
from tests.auth.support import build_authorization
from tests.factories import PASSWORD, build_case, create_user
from tests.responses import list_values
from tests.restore.support import finish_restore


@pytest.fixture
def restore_copy(settings):
    """Returns a function that backs up the test database, restores it to a new one, and returns an API client of it."""
    restored_url = get_database_url(f"plana_test_{uuid4().hex}")

    def restore_backup():
        backup = subprocess.check_output(["pg_dump", "--format=custom", settings.database_url])
        create_database(restored_url)
        command = ["pg_restore", "--single-transaction", "--no-owner", f"--dbname={restored_url}"]
        subprocess.run(command, input=backup, check=True)
        return create_app(settings.model_copy(update={"database_url": restored_url})).test_client()

    yield restore_backup
    drop_database(restored_url)


def test_restored_backup_has_the_cases(fellow, restore_copy):
    fellow.push(cases=[build_case(fellow, diagnosis="Macular hole")])
    response = restore_copy().get("/sync/pull", headers=build_authorization(fellow.access_token))
    assert list_values(response.json["cases"], "diagnosis") == ["Macular hole"]


def test_account_that_the_backup_lacks_is_not_reported_as_deleted_even_before_finish_restore(app, restore_copy):
    restored_client = restore_copy()
    response = restored_client.get("/me", headers=build_authorization(create_user().access_token))
    assert (response.status_code, response.json["code"]) == (401, "server_restored")


def test_finish_restore_revokes_every_session(app, fellow):
    finish_restore()
    response = fellow.client.get("/me")
    assert (response.status_code, response.json["code"]) == (401, "server_restored")


def test_finish_restore_changes_the_sync_epoch(app, client, fellow):
    previous_epoch = fellow.pull()["syncEpoch"]
    finish_restore()
    tokens = client.post("/auth/login", json={"email": fellow.user.email, "password": PASSWORD}).json
    assert (
        client.get("/sync/pull", headers=build_authorization(tokens["accessToken"])).json["syncEpoch"] != previous_epoch
    )


def test_finish_restore_discards_the_queued_mail_of_the_backup(app):
    queue_mail("maya@example.org", MailContent("Your code", ["It expires soon."]))
    db.session.commit()
    finish_restore()
    assert db.session.scalar(select(func.count(QueuedMail.id))) == 0


def test_finishing_a_restore_collects_planner_statistics(app, fellow):
    fellow.push(cases=[build_case(fellow) for _ in range(7)])
    finish_restore()
    assert db.session.scalar(text("SELECT reltuples FROM pg_class WHERE relname = 'cases'")) == 7
