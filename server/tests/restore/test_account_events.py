"""Privacy requests and password changes after the backup."""

from tests.auth.support import FELLOW_EMAIL, log_in
from tests.clock import advance_clock
from tests.core.mail.support import get_latest_mail
from tests.enrollment.accounts.support import NEW_PASSWORD
from tests.factories import PASSWORD, create_user
from tests.privacy.support import delete_account, request_deletion, run_worker_after
from tests.responses import get_error
from tests.restore.support import Backup, sign_in_again


def get_overview(actor):
    return sign_in_again(actor).client.get("/privacy").json


def change_password(actor):
    actor.client.put("/me/password", json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})


def test_deletion_request_keeps_its_due_date(time_machine, scenario):
    time_machine.move_to("2027-01-14T12:00:00Z")
    fellow = scenario.fellow
    backup = Backup()
    request_deletion(fellow)
    with advance_clock(days=2):
        backup.restore()
    assert get_overview(fellow)["deletionRequest"]["dueAt"].startswith("2027-02-13")


def test_deletion_request_is_fulfilled(backup, fellow):
    request_deletion(fellow)
    backup.restore()
    run_worker_after(days=7)
    assert get_error(fellow.client.get("/me")) == (401, "account_deleted")


def test_canceled_deletion_stays_canceled(fellow):
    request_deletion(fellow)
    backup = Backup()
    fellow.client.delete("/privacy/deletion")
    backup.restore()
    assert get_overview(fellow)["deletionRequest"] is None


def test_events_are_replayed_in_their_order(backup, fellow):
    for _ in range(3):
        request_deletion(fellow)
        fellow.client.delete("/privacy/deletion")
    backup.restore()
    assert get_overview(fellow)["deletionRequest"] is None


def test_request_for_a_data_copy_is_kept(backup, fellow):
    fellow.client.post("/privacy/export")
    backup.restore()
    assert get_overview(fellow)["exportRequest"]["status"] == "received"


def test_erased_user_cannot_sign_in(client, backup, fellow):
    delete_account(fellow)
    backup.restore()
    assert log_in(client).status_code == 401


def test_device_of_a_user_erased_after_the_backup_is_told_to_clear_its_log(backup, fellow):
    delete_account(fellow)
    backup.restore()
    assert get_error(fellow.client.get("/me")) == (401, "account_deleted")


def test_device_of_a_user_erased_before_the_backup_is_told_to_clear_its_log(fellow):
    delete_account(fellow)
    Backup().restore()
    assert get_error(fellow.client.get("/me")) == (401, "account_deleted")


def test_device_of_an_erased_user_whom_the_backup_lacks_is_told_to_clear_its_log(backup):
    user = create_user()
    delete_account(user)
    backup.restore()
    assert get_error(user.client.get("/me")) == (401, "account_deleted")


def test_replaced_password_does_not_work_again(client, backup, fellow):
    change_password(fellow)
    backup.restore()
    assert log_in(client).status_code == 401


def test_user_whose_new_password_is_lost_is_asked_to_choose_another(backup, fellow):
    change_password(fellow)
    backup.restore()
    assert get_latest_mail(FELLOW_EMAIL).subject == "Choose a new Plana password"
