from tests.core.mail.support import get_latest_mail, list_mail
from tests.enrollment.program_requests.support import NEW_PROGRAM, request_program
from tests.factories import create_user
from tests.responses import list_field, list_items


def approve_request(admin, request_id, **fields):
    return admin.client.post(f"/admin/program-requests/{request_id}/approve", json=NEW_PROGRAM | fields)


def list_subjects(actor):
    return [mail.subject for mail in list_mail(actor)]


def test_admin_sees_who_asked(admin, unaffiliated):
    request_program(unaffiliated)
    assert list_field(admin, "/admin/program-requests", "user") == [
        {"displayName": "Sam Doe", "email": "sam.doe@example.org"}
    ]


def test_user_does_not_see_the_request_of_another(unaffiliated):
    request_program(unaffiliated)
    assert list_items(create_user("Kim Lee"), "/program-requests") == []


def test_request_mails_nothing_to_the_named_director(unaffiliated):
    request_program(unaffiliated)
    assert get_latest_mail("imani.cole@example.org") is None


def test_second_request_replaces_the_first(admin, unaffiliated):
    request_program(unaffiliated)
    request_program(unaffiliated, name="Summit Vitreoretinal")
    assert list_field(admin, "/admin/program-requests", "name") == ["Summit Vitreoretinal"]


def test_request_for_a_listed_program_is_refused(program, unaffiliated):
    assert (
        unaffiliated.client.post("/program-requests", json=NEW_PROGRAM | {"name": program.name}).json["field"] == "name"
    )


def test_approval_invites_the_director(admin, unaffiliated):
    approve_request(admin, request_program(unaffiliated))
    assert get_latest_mail("imani.cole@example.org").subject == "You’re invited to Summit Retina"


def test_approval_mails_the_requester(admin, unaffiliated):
    approve_request(admin, request_program(unaffiliated))
    assert list_subjects(unaffiliated) == ["Summit Retina is now on Plana"]


def test_requesting_director_gets_only_the_invitation(admin, unaffiliated):
    approve_request(admin, request_program(unaffiliated), directorEmail=unaffiliated.user.email)
    assert list_subjects(unaffiliated) == ["You’re invited to Summit Retina"]


def test_refused_approval_keeps_the_request(admin, program, unaffiliated):
    approve_request(admin, request_program(unaffiliated), name=program.name)
    assert list_field(admin, "/admin/program-requests", "name") == ["Summit Retina"]


def test_decline_mails_the_requester(admin, unaffiliated):
    admin.client.post(f"/admin/program-requests/{request_program(unaffiliated)}/decline")
    assert list_subjects(unaffiliated) == ["We couldn’t add your program"]


def test_canceled_request_cannot_be_approved(admin, unaffiliated):
    request_id = request_program(unaffiliated)
    unaffiliated.client.delete("/program-requests")
    assert approve_request(admin, request_id).status_code == 404
