from tests.auth.support import FELLOW_EMAIL, get_account, log_in
from tests.enrollment.accounts.support import NEW_PASSWORD


def create_admin(app, email="Admin@example.org", password=NEW_PASSWORD):
    arguments = ["accounts", "create-admin", "--email", email, "--name", "Alex Kim"]
    return app.test_cli_runner().invoke(args=arguments, input=f"{password}\n{password}\n")


def test_created_admin_can_sign_in_and_administer(app, client):
    create_admin(app)
    access_token = log_in(client, "admin@example.org", NEW_PASSWORD).json["accessToken"]
    assert get_account(client, access_token).json["permissions"] == ["administer_app"]


def test_existing_account_is_refused(app, fellow):
    result = create_admin(app, FELLOW_EMAIL)
    assert (result.exit_code, result.stderr) == (1, "Error: This email already has an account.\n")


def test_short_password_is_refused(app):
    result = create_admin(app, password="short")
    assert (result.exit_code, result.stderr) == (1, "Error: Use at least 10 characters.\n")
