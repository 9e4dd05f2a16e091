import gzip

import pytest

from plana.app import create_app

PAGE = "<title>Plana</title>"
SCRIPT = b"startApp();" * 100
SCRIPT_URL = "/app/assets/main.0123abcd.js"


@pytest.fixture(scope="module")
def website(settings, tmp_path_factory):
    """A client of an application whose website has one page and one script."""
    directory = tmp_path_factory.mktemp("release") / "web"
    (directory / "assets").mkdir(parents=True)
    (directory / "index.html").write_text(PAGE)
    (directory / "assets" / "main.0123abcd.js").write_bytes(SCRIPT)
    (directory / "assets" / "main.0123abcd.js.gz").write_bytes(gzip.compress(SCRIPT))
    (directory.parent / "private.txt").write_text("private")
    return create_app(settings.model_copy(update={"website_directory": directory})).test_client()


@pytest.mark.parametrize("path", ["/", "/app"])
def test_root_leads_to_the_website(website, path):
    assert website.get(path, follow_redirects=True).request.path == "/app/"


@pytest.mark.parametrize("path", ["/app/", "/app/cases", "/app/cases/0123.abcd"])
def test_every_screen_path_returns_the_page(website, path):
    assert website.get(path).text == PAGE


def test_page_is_revalidated_on_every_load(website):
    assert website.get("/app/").headers["Cache-Control"] == "no-cache"


def test_asset_is_cached_indefinitely(website):
    assert website.get(SCRIPT_URL).headers["Cache-Control"] == "max-age=315360000, public, immutable"


def test_asset_is_served_compressed(website):
    response = website.get(SCRIPT_URL, headers={"Accept-Encoding": "gzip"})
    assert (response.content_encoding, gzip.decompress(response.data)) == ("gzip", SCRIPT)


@pytest.mark.parametrize("path", ["missing.js", "..%2F..%2Fprivate.txt", "%00"])
def test_path_that_is_not_an_asset_answers_404(website, path):
    assert website.get(f"/app/assets/{path}").status_code == 404


@pytest.mark.parametrize("path", ["/app/", SCRIPT_URL, "/me", "/missing"])
def test_response_has_the_security_headers(website, path):
    headers = website.get(path).headers
    assert headers["Content-Security-Policy"].startswith("default-src 'self';")
    assert headers["Strict-Transport-Security"] == "max-age=31536000"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Referrer-Policy"] == "no-referrer"


def test_page_allows_neither_inline_scripts_nor_framing(website):
    policy = website.get("/app/").content_security_policy
    assert (policy.default_src, policy.script_src, policy.frame_ancestors) == ("'self'", None, "'none'")
