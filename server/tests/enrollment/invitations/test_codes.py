import re

import pytest
from sqlalchemy import update

from plana.core.database import db
from plana.core.dates import get_now
from plana.directory.invitations import Invitation
from plana.enrollment.invitations.service import InvitationError, check_invitation
from tests.clock import advance_clock
from tests.concurrency import run_concurrently
from tests.core.mail.support import read_code
from tests.enrollment.members.support import INVITEE_EMAIL, get_account, post_invitation, redeem_code, send_invitation
from tests.factories import create_user
from tests.responses import get_error


def expire_invitations():
    db.session.execute(update(Invitation).values(expires_at=get_now()))


def test_code_has_eight_unambiguous_characters(director):
    assert re.fullmatch("[2-9A-HJ-NP-Z]{8}", send_invitation(director))


def test_code_admits_a_fellow_with_the_invited_dates(director, unaffiliated):
    redeem_code(unaffiliated, send_invitation(director))
    membership = get_account(unaffiliated)["membership"]
    expected = {"role": "fellow", "status": "active", "fellowshipStart": "2026-07-01", "fellowshipEnd": "2028-06-30"}
    assert membership.items() >= expected.items()


def test_code_ignores_case_and_spaces(director, unaffiliated):
    code = send_invitation(director).lower()
    assert redeem_code(unaffiliated, f" {code[:4]} {code[4:]}\n").status_code == 200


def test_invited_address_ignores_case_and_spaces(director, unaffiliated):
    code = send_invitation(director, email="  Sam.Doe@Example.ORG ")
    assert redeem_code(unaffiliated, code).status_code == 200


def test_unknown_code_is_refused(unaffiliated):
    assert get_error(redeem_code(unaffiliated, "ABCD2345")) == (422, "invitation_unknown")


def test_used_code_is_refused(director, unaffiliated):
    code = send_invitation(director)
    redeem_code(unaffiliated, code)
    expected = {"code": "invitation_used", "message": "This code has already been used.", "field": "code"}
    assert redeem_code(unaffiliated, code).json == expected


def test_expired_code_is_refused(director, unaffiliated):
    code = send_invitation(director)
    expire_invitations()
    assert get_error(redeem_code(unaffiliated, code)) == (422, "invitation_expired")


def test_code_expires_after_14_days(director):
    code = send_invitation(director)
    with advance_clock(days=13, hours=23):
        assert check_invitation(code, INVITEE_EMAIL).role == "fellow"
    with advance_clock(days=14), pytest.raises(InvitationError, match="expired"):
        check_invitation(code, INVITEE_EMAIL)


def test_forwarded_code_is_refused(director):
    response = redeem_code(create_user("Kim Lee"), send_invitation(director))
    assert get_error(response) == (422, "invitation_wrong_email")


def test_forwarded_code_still_works_for_the_invited_address(director, unaffiliated):
    code = send_invitation(director)
    redeem_code(create_user("Kim Lee"), code)
    assert redeem_code(unaffiliated, code).status_code == 200


def test_revoked_code_is_refused(director, unaffiliated):
    director.client.delete(f"/program/invitations/{post_invitation(director).json['id']}")
    assert get_error(redeem_code(unaffiliated, read_code(INVITEE_EMAIL))) == (422, "invitation_revoked")


def test_resend_renews_an_expired_invitation(director, unaffiliated):
    invitation_id = post_invitation(director).json["id"]
    expire_invitations()
    director.client.post(f"/program/invitations/{invitation_id}/resend")
    assert redeem_code(unaffiliated, read_code(INVITEE_EMAIL)).status_code == 200


def test_resend_invalidates_the_previous_code(director, unaffiliated):
    invitation_id = post_invitation(director).json["id"]
    previous_code = read_code(INVITEE_EMAIL)
    director.client.post(f"/program/invitations/{invitation_id}/resend")
    assert get_error(redeem_code(unaffiliated, previous_code)) == (422, "invitation_unknown")


def test_concurrent_redemptions_use_the_code_once(director, unaffiliated):
    code = send_invitation(director)
    responses = run_concurrently(*[lambda: redeem_code(unaffiliated, code)] * 2)
    assert sorted(response.status_code for response in responses) == [200, 422]


def test_eleventh_wrong_code_is_rate_limited(unaffiliated):
    statuses = [redeem_code(unaffiliated, "ABCD2345").status_code for _ in range(11)]
    assert statuses == [422] * 10 + [429]
