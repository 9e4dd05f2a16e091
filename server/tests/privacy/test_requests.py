from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from plana.core.database import db
from plana.core.mail.models import QueuedMail
from plana.privacy.service import restart_cancellation_periods
from tests.clock import advance_clock
from tests.privacy.support import delete_account, request_deletion, run_worker_after


def is_signed_in(actor):
    return actor.client.get("/me").status_code == 200


def test_deletion_needs_the_password(fellow):
    response = fellow.client.post("/privacy/deletion", json={"password": "incorrect"})
    assert (response.status_code, response.json["field"]) == (422, "password")


def test_request_is_due_after_30_days(fellow):
    request = request_deletion(fellow).json
    assert datetime.fromisoformat(request["dueAt"]) - datetime.fromisoformat(request["createdAt"]) == timedelta(days=30)


def test_deletion_is_acknowledged_by_mail(fellow):
    request_deletion(fellow)
    assert db.session.scalars(select(QueuedMail.subject)).all() == ["We received your request to delete your account"]


def test_repeated_request_returns_the_open_one(fellow):
    assert request_deletion(fellow).json == request_deletion(fellow).json


def test_account_remains_during_the_cancellation_period(fellow):
    request_deletion(fellow)
    run_worker_after(days=6, hours=23)
    assert is_signed_in(fellow)


def test_cancelled_deletion_erases_nothing(fellow):
    request_deletion(fellow)
    fellow.client.delete("/privacy/deletion")
    run_worker_after(days=30)
    assert is_signed_in(fellow)


def test_restore_restarts_the_cancellation_period(fellow):
    request_deletion(fellow)
    with advance_clock(days=10):
        restart_cancellation_periods()
    run_worker_after(days=16)
    assert is_signed_in(fellow)


def test_failing_request_does_not_block_the_next_one(fellow, attending, monkeypatch):
    fellow.client.post("/privacy/export")
    request_deletion(attending)
    monkeypatch.setattr("plana.privacy.processing.build_archive", lambda _user: 1 / 0)
    with pytest.raises(ZeroDivisionError):
        run_worker_after(days=7)
    run_worker_after(days=7)
    assert not is_signed_in(attending)


def test_admin_sees_who_has_an_open_request(fellow, admin):
    request_deletion(fellow)
    [item] = admin.client.get("/admin/privacy-requests").json["items"]
    assert (item["kind"], item["status"], item["email"]) == ("delete", "received", "maya.raman@example.org")


def test_finished_deletion_is_kept_without_its_user(fellow, admin):
    delete_account(fellow)
    [item] = admin.client.get("/admin/privacy-requests?isDone=true").json["items"]
    assert (item["kind"], item["status"], item["email"]) == ("delete", "done", None)


def test_program_needs_a_director_once_the_last_one_requests_deletion(director, admin):
    request_deletion(director)
    [item] = admin.client.get("/admin/programs").json["items"]
    assert item["needsDirector"]


def test_last_director_is_erased_without_a_successor(director):
    delete_account(director)
    assert not is_signed_in(director)
