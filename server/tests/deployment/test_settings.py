import pytest
from pydantic import ValidationError

from plana.app import create_app

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///unused",
    "SECRET_KEY": "s" * 32,
    "PUBLIC_URL": "https://plana.example.org",
}


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in VALID_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", VALID_ENVIRONMENT)
def test_server_refuses_to_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)
    with pytest.raises(ValidationError, match=name.lower()):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "s" * 31),
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///plana"),
        ("PUBLIC_URL", "plana.example.org"),
        ("PUBLIC_URL", "https://plana.example.org/app"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_server_refuses_to_start_with_an_invalid_setting(monkeypatch, name, value):
    monkeypatch.setenv(name, value)
    with pytest.raises(ValidationError, match=name.lower()):
        create_app()


def test_startup_error_does_not_print_the_secret(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")
    with pytest.raises(ValidationError) as error:
        create_app()
    assert "short-secret" not in str(error.value)


def test_https_public_url_makes_the_refresh_cookie_secure():
    assert create_app().config["JWT_COOKIE_SECURE"] is True
