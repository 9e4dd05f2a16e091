import re
from functools import partial

import pytest

from plana.core.database import db
from tests.attestations.support import (
    EDITED_AT,
    edit_record,
    get_document,
    get_own_logs,
    get_review,
    get_signed_log,
    list_waiting_names,
    log_case,
    post_signature,
    request_sign_off,
    revoke_signature,
    sign_log,
)
from tests.concurrency import run_concurrently
from tests.factories import build_activity, create_member
from tests.notifications.support import enable_notifications, list_notifications
from tests.responses import get_error, list_values, pick_fields


def list_statuses(fellow):
    return list_values(get_own_logs(fellow)["signedLogs"], "status")


def test_signature_stores_the_reviewed_records(request_id, fellow, director):
    reviewed_records = get_review(director, request_id).json["snapshot"]["records"]
    log_id = post_signature(director, request_id).json["id"]
    assert get_document(fellow, log_id).json["records"] == reviewed_records


def test_signed_log_names_the_people_and_the_period(log_id, fellow):
    names = ["fellowName", "programName", "signerName", "startDate", "endDate", "status"]
    assert pick_fields(get_signed_log(fellow, log_id), *names) == (
        "Maya Raman",
        "Lakeside Retina Fellowship",
        "Ada Okafor",
        "2026-07-01",
        "2026-07-31",
        "valid",
    )


def test_signer_has_the_confirmed_name_after_a_profile_edit(request_id, director):
    director.user.display_name = "Someone Else"
    db.session.commit()
    assert post_signature(director, request_id).json["signerName"] == "Ada Okafor"


def test_signed_date_is_in_the_time_zone_of_the_program(time_machine, scenario):
    time_machine.move_to("2026-08-02T03:00:00Z")
    log_case(scenario.fellow)
    assert get_signed_log(scenario.fellow, sign_log(scenario.fellow, scenario.director))["signedDate"] == "2026-08-01"


def test_snapshot_has_only_the_fellows_undeleted_cases_of_the_period(fellow, other_fellow, director):
    for surgery_date in ("2026-07-01", "2026-07-31", "2026-08-01"):
        log_case(fellow, surgeryDate=surgery_date)
    edit_record(fellow, "cases", log_case(fellow), deletedAt=EDITED_AT)
    log_case(other_fellow)
    document = get_document(fellow, sign_log(fellow, director, caseCount=2)).json
    assert list_values(document["records"]["cases"], "surgeryDate") == ["2026-07-31", "2026-07-01"]


def test_snapshot_has_no_diagnosis_patient_code_eye_or_private_detail(log_id, fellow):
    assert re.findall("hemorrhage|ZQ-17|left|Tremor|lens_touch", get_document(fellow, log_id).text) == []


@pytest.mark.parametrize(("activity_type", "expected_title"), [("publication", "Wet AMD"), ("injection", None)])
def test_snapshot_has_the_title_of_a_scholarly_activity_only(case, fellow, director, activity_type, expected_title):
    fellow.push(activities=[build_activity(type=activity_type, title="Wet AMD")])
    document = get_document(fellow, sign_log(fellow, director, activityCount=1)).json
    assert list_values(document["records"]["activities"], "title") == [expected_title]


def test_wrong_password_signs_nothing(request_id, fellow, director):
    assert post_signature(director, request_id, password="not the password").json["field"] == "password"
    assert list_statuses(fellow) == []


@pytest.mark.parametrize(
    "fields", [{"role": "assisting"}, {"stepKeys": ["sf6"]}, {"attendingName": "Dr Do"}, {"deletedAt": EDITED_AT}]
)
def test_case_that_changes_after_the_review_prevents_signing(request_id, case, fellow, director, fields):
    digest = get_review(director, request_id).json["digest"]
    edit_record(fellow, "cases", case, **fields)
    assert get_error(post_signature(director, request_id, digest)) == (409, "log_changed")


def test_name_that_changes_after_the_review_prevents_signing(request_id, fellow, director):
    digest = get_review(director, request_id).json["digest"]
    fellow.user.display_name = "Someone Else"
    db.session.commit()
    assert get_error(post_signature(director, request_id, digest)) == (409, "log_changed")


def test_private_edit_after_the_review_does_not_prevent_signing(request_id, case, fellow, director):
    digest = get_review(director, request_id).json["digest"]
    edit_record(fellow, "cases", case, privateNote="Steadier now", diagnosis="PDR")
    assert post_signature(director, request_id, digest).status_code == 200


def test_case_that_syncs_after_the_request_is_in_the_review(request_id, fellow, director):
    log_case(fellow)
    review = get_review(director, request_id).json
    assert (review["request"]["caseCount"], len(review["snapshot"]["records"]["cases"])) == (1, 2)


def test_two_directors_who_sign_at_once_store_one_signature(request_id, program, fellow, director):
    directors = [director, create_member(program, "director", "Irene Castillo")]
    digest = get_review(director, request_id).json["digest"]
    responses = run_concurrently(*(partial(post_signature, signer, request_id, digest) for signer in directors))
    assert (sorted(response.status_code for response in responses), list_statuses(fellow)) == ([200, 404], ["valid"])


def test_signed_request_leaves_today(log_id, director):
    assert list_waiting_names(director) == []


def test_new_signature_supersedes_one_with_an_overlapping_period(log_id, fellow, director):
    sign_log(fellow, director, endDate="2026-08-31")
    assert list_statuses(fellow) == ["valid", "superseded"]


def test_review_lists_the_signature_that_it_would_supersede(log_id, fellow, director):
    assert list_values(get_review(director, request_sign_off(fellow)).json["overlappingLogs"], "id") == [log_id]


def test_signatures_of_adjacent_periods_are_both_valid(log_id, fellow, director):
    log_case(fellow, surgeryDate="2026-08-01")
    sign_log(fellow, director, startDate="2026-08-01", endDate="2026-08-31")
    assert list_statuses(fellow) == ["valid", "valid"]


def test_signature_does_not_supersede_that_of_another_fellow(log_id, fellow, other_fellow, director):
    log_case(other_fellow)
    sign_log(other_fellow, director)
    assert list_statuses(fellow) == ["valid"]


def test_revoked_signature_stays_revoked_after_a_new_one(log_id, fellow, director):
    revoke_signature(director, log_id)
    sign_log(fellow, director)
    assert list_statuses(fellow) == ["valid", "revoked"]


def test_fellow_reads_the_reason_of_a_revocation(log_id, fellow, director):
    revoke_signature(director, log_id)
    assert get_signed_log(fellow, log_id)["revocationReason"] == "Signed in error."


def test_wrong_password_revokes_nothing(log_id, fellow, director):
    revoke_signature(director, log_id, password="not the password")
    assert list_statuses(fellow) == ["valid"]


def test_second_revocation_is_refused(log_id, director):
    revoke_signature(director, log_id)
    assert get_error(revoke_signature(director, log_id)) == (409, "already_revoked")


def test_signature_notifies_the_fellow(request_id, fellow, director):
    enable_notifications(fellow, "program_update")
    post_signature(director, request_id)
    assert list_values(list_notifications(fellow), "title") == ["Your log is signed"]


def test_revocation_notifies_the_fellow(log_id, fellow, director):
    enable_notifications(fellow, "program_update")
    revoke_signature(director, log_id)
    assert list_values(list_notifications(fellow), "title") == ["A signature was revoked"]
