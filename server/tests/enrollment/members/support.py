"""API calls that the tests of program administration share."""

from tests.core.mail.support import read_code

FELLOW_ASSIGNMENT = {"role": "fellow", "fellowshipStart": "2026-07-01", "fellowshipEnd": "2028-06-30"}
INVITEE_EMAIL = "sam.doe@example.org"


def build_assignment(role="fellow", **fields):
    """Return a body that is valid for any `role`, because the server ignores the fields of other roles."""
    return FELLOW_ASSIGNMENT | {"role": role, "facultyName": "Sam Doe"} | fields


def post_invitation(inviter, role="fellow", email=INVITEE_EMAIL, **fields):
    return inviter.client.post("/program/invitations", json=build_assignment(role, email=email, **fields))


def send_invitation(inviter, role="fellow", email=INVITEE_EMAIL, **fields):
    """Invite `email` and return the mailed code."""
    response = post_invitation(inviter, role, email, **fields)
    assert response.status_code == 200, response.text
    return read_code(response.json["email"])


def redeem_code(actor, code, **fields):
    return actor.client.post("/join", json={"code": code} | fields)


def request_to_join(actor, program, role="fellow"):
    return actor.client.post("/join", json={"programId": str(program.id), "role": role})


def change_role(staff, member, role, **fields):
    return staff.client.put(f"/program/members/{member.membership.id}", json=build_assignment(role, **fields))


def remove_member(staff, member):
    return staff.client.delete(f"/program/members/{member.membership.id}")


def get_account(actor):
    return actor.client.get("/me").json
