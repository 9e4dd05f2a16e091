from base64 import b64decode
from io import BytesIO
from unittest.mock import patch
from zipfile import ZipFile

from plana.core.mail.delivery import send_due_mail
from plana.core.mail.models import QueuedMail
from plana.privacy.processing import process_privacy_requests
from tests.clock import advance_clock
from tests.factories import PASSWORD

# Every other table must be filled by the `populated_users` fixture and covered by erasure.
TABLES_WITHOUT_USER_DATA = {
    "announcements",
    "database_epoch",
    "locations",
    "programs",
    "requirements",
    "weekly_summary_runs",
    # Keyed hashes that expire within a day.
    "rate_limit_counters",
    # Expire after a day, and are encrypted with keys that only the devices hold.
    "stored_responses",
    # Random ids, and hashes of random values.
    "committed_events",
    "erased_subjects",
}


def run_worker_after(**duration):
    with advance_clock(**duration):
        process_privacy_requests()


def request_deletion(actor):
    return actor.client.post("/privacy/deletion", json={"password": PASSWORD})


def delete_account(actor):
    """Request the deletion, let the worker erase the account, and deliver the mail that confirms it."""
    request_deletion(actor)
    run_worker_after(days=7)
    with advance_clock(days=8), patch("plana.core.mail.delivery.send_message"):
        send_due_mail(QueuedMail.subject == "Your account has been deleted")


def download_archive(actor):
    actor.client.post("/privacy/export")
    process_privacy_requests()
    return ZipFile(BytesIO(b64decode(actor.client.get("/privacy/export").json["content"])))
