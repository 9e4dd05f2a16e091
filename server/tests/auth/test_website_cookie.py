import pytest

from tests.auth.support import log_in


@pytest.fixture
def browser(client, fellow):
    log_in(client, client="web")
    return client


def get_refresh_cookie(browser):
    return browser.get_cookie("refresh_token_cookie", path="/auth")


def build_csrf_header(browser):
    return {"X-CSRF-TOKEN": browser.get_cookie("csrf_refresh_token").value}


def test_response_body_omits_the_refresh_token(client, fellow):
    assert log_in(client, client="web").json["refreshToken"] is None


def test_phone_receives_no_cookie(client, fellow):
    assert "Set-Cookie" not in log_in(client).headers


def test_cookie_is_hidden_from_scripts_and_other_sites(browser):
    cookie = get_refresh_cookie(browser)
    assert (cookie.http_only, cookie.same_site) == (True, "Strict")


def test_refresh_with_the_csrf_header_rotates_the_cookie(browser):
    previous_value = get_refresh_cookie(browser).value
    assert browser.post("/auth/refresh", headers=build_csrf_header(browser)).status_code == 200
    assert get_refresh_cookie(browser).value != previous_value


@pytest.mark.parametrize("path", ["/auth/refresh", "/auth/logout"])
@pytest.mark.parametrize("headers", [{}, {"X-CSRF-TOKEN": "incorrect"}])
def test_cookie_is_refused_without_its_csrf_header(browser, path, headers):
    assert browser.post(path, headers=headers).status_code == 401


def test_logout_removes_the_cookie(browser):
    browser.post("/auth/logout", headers=build_csrf_header(browser))
    assert get_refresh_cookie(browser) is None
