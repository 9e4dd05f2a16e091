from tests.enrollment.members.support import send_invitation
from tests.feedback.attendings.support import get_directory
from tests.privacy.support import delete_account
from tests.responses import list_values


def test_erasure_removes_the_attending_whom_an_open_invitation_added(director, unaffiliated):
    send_invitation(director, "attending", unaffiliated.user.email)
    delete_account(unaffiliated)
    assert list_values(get_directory(director)["faculty"], "name") == ["Ada Okafor"]
