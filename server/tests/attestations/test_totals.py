import pytest

from plana.attestations.totals import get_requirement_keys
from plana.logbook.cases.models import StepKey
from tests.attestations.support import get_review, get_signed_log, log_case, sign_log
from tests.factories import PASSWORD, get_procedure_id
from tests.responses import pick_fields
from tests.vectors import load_vectors

VECTORS = load_vectors("step_credits")


def test_each_step_has_the_shared_credits():
    assert {key: sorted(get_requirement_keys([], [key])) for key in StepKey} == VECTORS["creditsByStep"]


@pytest.mark.parametrize("vector", VECTORS["operations"])
def test_operation_has_the_shared_credits(vector):
    assert sorted(get_requirement_keys(vector["procedureKeys"], vector["stepKeys"])) == vector["expected"]


def test_combined_operation_counts_once_in_each_total(fellow, director):
    log_case(fellow, procedureId=get_procedure_id("PPV + SB"), stepKeys=["scleral_buckle", "lensectomy"])
    log_case(fellow, role="assisting", stepKeys=["erm_peel", "ilm_peel"])
    totals = get_signed_log(fellow, sign_log(fellow, director, caseCount=2))["totals"]
    assert [pick_fields(total, "label", "primary", "assisting") for total in totals] == [
        ("All cases", 1, 1),
        ("Vitrectomy", 1, 1),
        ("Scleral buckle", 1, 0),
        ("Retinal detachment repair", 1, 0),
        ("Macular surgery", 0, 1),
        ("Lens surgery", 1, 0),
    ]


def test_totals_in_a_signature_request_are_ignored(request_id, director):
    totals = [{"label": "All cases", "primary": 900, "assisting": 0}]
    body = {"digest": get_review(director, request_id).json["digest"], "password": PASSWORD, "totals": totals}
    response = director.client.post(f"/program/sign-off-requests/{request_id}/signature", json=body)
    assert response.json["totals"][0]["primary"] == 1
