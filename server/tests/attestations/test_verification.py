import re

import pytest
from sqlalchemy import select

from plana.attestations.models import Attestation
from plana.core.database import db
from tests.attestations.support import enable_link, get_verification, revoke_signature, set_link, sign_log
from tests.restore.support import Backup, sign_in_again


@pytest.fixture
def code(fellow, log_id):
    return enable_link(fellow, log_id)


def test_link_is_off_after_signing(log_id, client):
    assert get_verification(client, db.session.scalar(select(Attestation.verification_code))).status_code == 404


def test_code_has_25_characters_in_groups(code):
    assert re.fullmatch("[2-9A-Z]{5}(-[2-9A-Z]{5}){4}", code)


def test_link_shows_only_names_period_totals_and_status(code, client):
    assert set(get_verification(client, code).json) == {
        "fellowName",
        "programName",
        "signerName",
        "signedDate",
        "startDate",
        "endDate",
        "totals",
        "status",
        "statusDate",
    }


def test_code_can_be_typed_in_lowercase_with_spaces(code, client):
    assert get_verification(client, code.lower().replace("-", " ")).json["status"] == "valid"


def test_disabled_link_answers_like_an_unknown_code(code, log_id, fellow, client):
    set_link(fellow, log_id, is_enabled=False)
    response = get_verification(client, code)
    assert (response.status_code, response.json) == (404, get_verification(client, "A" * 25).json)


def test_link_keeps_its_code_when_it_is_enabled_again(code, log_id, fellow):
    set_link(fellow, log_id, is_enabled=False)
    assert enable_link(fellow, log_id) == code


def test_staff_do_not_get_the_link(code, log_id, director):
    assert director.client.get(f"/program/signed-logs/{log_id}/document").json["signedLog"]["verificationUrl"] is None


def test_link_reports_a_revocation(code, log_id, director, client):
    revoke_signature(director, log_id)
    assert get_verification(client, code).json["status"] == "revoked"


def test_link_reports_a_later_signature(code, fellow, director, client):
    sign_log(fellow, director)
    assert get_verification(client, code).json["status"] == "superseded"


def test_restore_keeps_an_enabled_link(code, client):
    Backup().restore()
    assert get_verification(client, code).json["status"] == "valid"


def test_restore_keeps_a_disabled_link_off(code, log_id, fellow, client):
    backup = Backup()
    set_link(fellow, log_id, is_enabled=False)
    backup.restore()
    assert get_verification(client, code).status_code == 404


def test_restore_keeps_a_revocation(code, log_id, director, client):
    backup = Backup()
    revoke_signature(director, log_id)
    backup.restore()
    assert get_verification(client, code).json["status"] == "revoked"


def test_restore_keeps_a_signature_superseded(code, fellow, director, client):
    backup = Backup()
    sign_log(fellow, director)
    backup.restore()
    assert get_verification(client, code).json["status"] == "superseded"


def test_link_that_was_enabled_after_the_backup_keeps_its_code(log_id, fellow):
    backup = Backup()
    code = enable_link(fellow, log_id)
    backup.restore()
    assert enable_link(sign_in_again(fellow), log_id) == code
