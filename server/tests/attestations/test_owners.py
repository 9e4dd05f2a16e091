"""Who can use a signed log, also after leaving the program or deleting an account."""

import csv
from datetime import date

import pytest

from plana.core.database import db
from plana.directory.memberships import Membership
from tests.attestations.support import (
    enable_link,
    get_document,
    get_own_logs,
    get_signed_log,
    get_verification,
    list_waiting_names,
    log_case,
    post_request,
    post_signature,
    request_sign_off,
    revoke_signature,
    set_link,
    sign_log,
)
from tests.enrollment.members.support import change_role, remove_member
from tests.factories import create_graduate
from tests.privacy.support import delete_account, download_archive
from tests.responses import get_error, pick_fields


def read_csv_rows(actor, file_name):
    return list(csv.DictReader(download_archive(actor).read(file_name).decode("utf-8-sig").splitlines()))


def count_signed_cases(fellow, log_id):
    return len(get_document(fellow, log_id).json["records"]["cases"])


def test_graduate_gets_a_signed_log(program, director):
    graduate = create_graduate(program)
    log_case(graduate, surgeryDate="2026-06-30")
    assert count_signed_cases(graduate, sign_log(graduate, director, startDate="2024-07-01", endDate="2026-06-30")) == 1


def test_removed_fellow_gets_a_signed_log(case, fellow, director):
    remove_member(director, fellow)
    assert count_signed_cases(fellow, sign_log(fellow, director)) == 1


def test_fellow_who_became_faculty_gets_a_signed_log(case, fellow, director):
    assert change_role(director, fellow, "attending").status_code < 300
    assert count_signed_cases(fellow, sign_log(fellow, director)) == 1


def test_fellow_gets_a_signed_log_from_an_earlier_program(case, fellow, director, other_program):
    fellow.membership.is_current, fellow.membership.status = False, "removed"
    db.session.flush()
    dates = {"fellowship_start": date(2026, 9, 1), "fellowship_end": date(2028, 8, 31)}
    db.session.add(Membership(user=fellow.user, program=other_program, role="fellow", status="active", **dates))
    db.session.commit()
    assert count_signed_cases(fellow, sign_log(fellow, director)) == 1


def test_director_cannot_sign_their_own_log(case, fellow, director):
    change_role(director, fellow, "director")
    response = post_signature(fellow, request_sign_off(fellow), digest="0" * 64)
    assert response.json["message"] == "Another director has to sign your own log."


def test_own_request_is_not_on_a_directors_today(request_id, fellow, director):
    change_role(director, fellow, "director")
    assert list_waiting_names(fellow) == []


def test_only_director_cannot_request_sign_off(case, fellow, director):
    change_role(director, fellow, "director")
    remove_member(fellow, director)
    assert get_error(post_request(fellow)) == (409, "no_signer")


def test_director_cannot_revoke_the_signature_on_their_own_log(log_id, fellow, director):
    change_role(director, fellow, "director")
    message = revoke_signature(fellow, log_id).json["message"]
    assert message == "Another director has to revoke the signature on your own log."


@pytest.mark.parametrize("suffix", ["", "/document"])
def test_another_fellow_cannot_read_a_signed_log(log_id, other_fellow, suffix):
    assert other_fellow.client.get(f"/signed-logs/{log_id}{suffix}").status_code == 404


def test_another_fellow_lists_no_request_or_signed_log(log_id, fellow, other_fellow):
    request_sign_off(fellow)
    assert get_own_logs(other_fellow) == {"requests": [], "signedLogs": []}


def test_another_fellow_cannot_enable_the_link(log_id, other_fellow):
    assert set_link(other_fellow, log_id, is_enabled=True).status_code == 404


@pytest.mark.parametrize(("name", "expected_count"), [("coordinator", 1), ("other_director", 0)])
def test_staff_list_the_requests_and_signed_logs_of_their_program_only(log_id, scenario, fellow, name, expected_count):
    request_sign_off(fellow)
    lists = getattr(scenario, name).client.get(f"/program/signed-logs?fellowId={fellow.user.id}").json
    assert (len(lists["requests"]), len(lists["signedLogs"])) == (expected_count, expected_count)


def test_erasing_the_fellow_ends_the_link(log_id, fellow, client):
    code = enable_link(fellow, log_id)
    delete_account(fellow)
    assert get_verification(client, code).status_code == 404


def test_erasing_the_signer_keeps_their_name_on_the_log(log_id, fellow, director):
    delete_account(director)
    assert director.client.get("/me").json["code"] == "account_deleted"
    assert pick_fields(get_signed_log(fellow, log_id), "signerName", "status") == ("Ada Okafor", "valid")


def test_data_copy_has_the_signed_cases(log_id, fellow):
    [row] = read_csv_rows(fellow, "signed_cases.csv")
    assert pick_fields(row, "date", "procedure", "location") == ("2026-07-14", "PPV", "Other location")


def test_data_copy_has_a_column_for_each_signed_total(log_id, fellow):
    assert read_csv_rows(fellow, "attestations.csv")[0]["Vitrectomy, primary"] == "1"


def test_data_copy_of_the_signer_has_nothing_about_the_fellow(log_id, director):
    assert list(read_csv_rows(director, "signatures.csv")[0]) == ["signer_name", "program_name", "signed_at"]
