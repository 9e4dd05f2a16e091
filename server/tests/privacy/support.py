from base64 import b64decode
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

import time_machine

from plana.dates import get_now
from plana.privacy.processing import process_privacy_requests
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
}


def run_worker_after(**duration):
    with time_machine.travel(get_now() + timedelta(**duration)):
        process_privacy_requests()


def request_deletion(actor):
    return actor.client.post("/privacy/deletion", json={"password": PASSWORD})


def delete_account(actor):
    request_deletion(actor)
    run_worker_after(days=7)


def download_archive(actor):
    actor.client.post("/privacy/export")
    process_privacy_requests()
    return ZipFile(BytesIO(b64decode(actor.client.get("/privacy/export").json["content"])))
