import pytest
from pydantic import ValidationError

from plana.app import create_app
from plana.core.settings import Settings

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
UPLOAD_FINGERPRINT = ":".join(["1A"] * 32)
STORE_FINGERPRINT = ":".join(["2B"] * 32)


@pytest.fixture(scope="module")
def website(settings):
    changes = {
        "apple_team_id": "ABCDE12345",
        "android_certificate_fingerprints": f"{UPLOAD_FINGERPRINT},{STORE_FINGERPRINT}",
    }
    return create_app(Settings(**settings.model_dump() | changes)).test_client()


def test_apple_file_grants_links_and_passwords_to_the_app(website):
    assert website.get(APPLE_PATH).json == {
        "applinks": {"details": [{"appIDs": ["ABCDE12345.app.plana"], "components": [{"/": "/app/*"}]}]},
        "webcredentials": {"apps": ["ABCDE12345.app.plana"]},
    }


def test_android_file_grants_links_and_passwords_to_each_certificate(website):
    assert website.get(ANDROID_PATH).json == [
        {
            "relation": ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.plana",
                "sha256_cert_fingerprints": [UPLOAD_FINGERPRINT, STORE_FINGERPRINT],
            },
        }
    ]


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_file_answers_404_without_its_setting(settings, path):
    assert create_app(settings).test_client().get(path).status_code == 404


@pytest.mark.parametrize(
    ("name", "value"),
    [("apple_team_id", "ABCDE12345.app.plana"), ("android_certificate_fingerprints", ":".join(["1A"] * 20))],
)
def test_malformed_setting_is_refused_at_startup(settings, name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**settings.model_dump() | {name: value})
