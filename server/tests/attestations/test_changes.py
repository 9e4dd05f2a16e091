import pytest
from sqlalchemy import update

from plana.core.database import db
from plana.directory.programs import Location
from tests.attestations.support import EDITED_AT, edit_record, get_document, log_case, sign_log
from tests.factories import build_activity, build_record
from tests.responses import list_values


def list_changes(fellow, log_id, collection_name="cases", field="role"):
    """Return `field` of the changed records, as signed and as they are now."""
    changes = fellow.client.get(f"/signed-logs/{log_id}").json["changes"]
    return tuple(list_values(changes[version][collection_name], field) for version in ("signed", "current"))


def test_edit_does_not_change_the_signed_document(log_id, case, fellow):
    signed_document = get_document(fellow, log_id).json
    edit_record(fellow, "cases", case, role="assisting")
    assert get_document(fellow, log_id).json == signed_document


def test_edited_case_is_listed_in_both_versions(log_id, case, fellow):
    edit_record(fellow, "cases", case, role="assisting")
    assert list_changes(fellow, log_id) == (["primary"], ["assisting"])


def test_added_case_is_listed_as_current_only(log_id, fellow):
    log_case(fellow, role="assisting")
    assert list_changes(fellow, log_id) == ([], ["assisting"])


@pytest.mark.parametrize("fields", [{"deletedAt": EDITED_AT}, {"surgeryDate": "2026-08-01"}])
def test_case_that_left_the_period_is_listed_as_signed_only(log_id, case, fellow, fields):
    edit_record(fellow, "cases", case, **fields)
    assert list_changes(fellow, log_id) == (["primary"], [])


def test_case_after_the_period_is_not_a_change(log_id, fellow):
    log_case(fellow, surgeryDate="2026-08-01")
    assert list_changes(fellow, log_id) == ([], [])


def test_edit_of_an_unsigned_field_is_not_a_change(log_id, case, fellow):
    edit_record(fellow, "cases", case, privateNote="Steadier now", diagnosis="PDR", patientCode="ZQ-18")
    assert list_changes(fellow, log_id) == ([], [])


def test_renamed_location_is_not_a_change(log_id, fellow):
    db.session.execute(update(Location).values(name="North campus"))
    db.session.commit()
    assert list_changes(fellow, log_id) == ([], [])


def test_new_credit_of_a_custom_procedure_changes_its_cases(fellow, director):
    procedure = build_record(name="Retinal graft", category="other")
    fellow.push(procedures=[procedure])
    log_case(fellow, procedureId=procedure["id"])
    log_id = sign_log(fellow, director)
    edit_record(fellow, "procedures", procedure, requirementKeys=["vitrectomy"])
    assert list_changes(fellow, log_id) == (["primary"], ["primary"])


def test_added_activity_is_a_change(log_id, fellow):
    fellow.push(activities=[build_activity()])
    assert list_changes(fellow, log_id, "activities", "type") == ([], ["injection"])
