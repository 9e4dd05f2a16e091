"""The test program is in Chicago (UTC-6) and sends on Mondays. January 18, 2027 is a Monday."""

from datetime import UTC, date, datetime
from unittest.mock import patch

import pytest
import time_machine

from plana.summaries.sending import send_weekly_summaries
from plana.worker import TASKS
from tests.concurrency import run_concurrently
from tests.core.mail.support import list_mail
from tests.factories import create_member
from tests.notifications.support import enable_notifications, list_notifications, run_summary_task


@pytest.fixture
def recipient(director):
    enable_notifications(director, "weekly_summary")
    return director


def list_subjects(actor):
    return sorted(mail.subject for mail in list_mail(actor))


def test_the_worker_runs_the_task():
    assert send_weekly_summaries in [task.run for task in TASKS]


def test_a_new_user_receives_no_summary(director):
    run_summary_task("2027-01-18T13:00Z")
    assert list_mail(director) == []


def test_the_summary_covers_the_seven_days_before_the_programs_day(recipient):
    run_summary_task("2027-01-18T13:00Z")
    assert list_subjects(recipient) == ["Your weekly summary: Jan 11 to Jan 17"]


def test_the_summary_appears_in_the_list(recipient):
    run_summary_task("2027-01-18T13:00Z")
    assert [item["type"] for item in list_notifications(recipient)] == ["weekly_summary"]


@pytest.mark.parametrize("instant", ["2027-01-18T03:00Z", "2027-01-18T12:59Z", "2027-01-21T13:00Z"])
def test_nothing_is_sent_before_seven_local_time_or_late_in_the_week(recipient, instant):
    run_summary_task(instant)
    assert list_mail(recipient) == []


def test_the_day_is_the_one_in_the_programs_time_zone(program, recipient):
    program.time_zone = "Pacific/Auckland"
    run_summary_task("2027-01-17T18:00Z")
    assert list_subjects(recipient) == ["Your weekly summary: Jan 11 to Jan 17"]


def test_a_restarted_worker_sends_one_summary_per_week(recipient):
    for instant in ["2027-01-18T13:00Z", "2027-01-18T13:01Z", "2027-01-19T13:00Z", "2027-01-25T13:00Z"]:
        run_summary_task(instant)
    assert list_subjects(recipient) == [
        "Your weekly summary: Jan 11 to Jan 17",
        "Your weekly summary: Jan 18 to Jan 24",
    ]


def test_two_workers_send_one_summary(recipient):
    with time_machine.travel(datetime(2027, 1, 18, 13, tzinfo=UTC)):
        run_concurrently(send_weekly_summaries, send_weekly_summaries)
    assert len(list_mail(recipient)) == 1


def test_a_worker_that_was_stopped_all_day_sends_the_next_day(recipient):
    run_summary_task("2027-01-19T20:00Z")
    assert list_subjects(recipient) == ["Your weekly summary: Jan 11 to Jan 17"]


def test_a_run_that_fails_after_its_claim_is_repeated(recipient):
    failure = patch("plana.summaries.sending.queue_summaries", side_effect=ConnectionError)
    with failure, pytest.raises(ConnectionError):
        run_summary_task("2027-01-18T13:00Z")
    run_summary_task("2027-01-18T13:01Z")
    assert len(list_mail(recipient)) == 1


@pytest.mark.parametrize(
    ("instant", "expected_period"),
    [("2027-01-20T13:00Z", "Jan 18 to Jan 19"), ("2027-01-27T13:00Z", "Jan 18 to Jan 26")],
)
def test_after_a_change_of_day_the_summary_continues_from_the_previous_one(
    program, recipient, instant, expected_period
):
    run_summary_task("2027-01-18T13:00Z")
    program.weekly_summary_day = 3
    run_summary_task(instant)
    assert list_subjects(recipient)[1:] == [f"Your weekly summary: {expected_period}"]


def test_a_change_to_the_previous_day_repeats_no_date(program, recipient):
    run_summary_task("2027-01-18T13:00Z")
    program.weekly_summary_day = 0
    for instant in ["2027-01-18T14:00Z", "2027-01-24T13:00Z"]:
        run_summary_task(instant)
    assert list_subjects(recipient)[1:] == ["Your weekly summary: Jan 18 to Jan 23"]


def test_the_first_summary_after_months_without_one_covers_one_week(recipient):
    for instant in ["2027-01-18T13:00Z", "2027-05-17T13:00Z"]:
        run_summary_task(instant)
    assert list_subjects(recipient)[-1] == "Your weekly summary: May 10 to May 16"


def test_a_program_with_summaries_off_sends_none(program, recipient):
    program.weekly_summary_enabled = False
    run_summary_task("2027-01-18T13:00Z")
    assert list_mail(recipient) == []


@pytest.mark.parametrize(
    "columns", [{"status": "removed"}, {"status": "pending"}, {"fellowship_end": date(2026, 12, 31)}]
)
def test_only_current_fellows_receive_a_summary(program, columns):
    fellow = create_member(program, "fellow", "Elena Petrova", **columns)
    enable_notifications(fellow, "weekly_summary")
    run_summary_task("2027-01-18T13:00Z")
    assert list_mail(fellow) == []
