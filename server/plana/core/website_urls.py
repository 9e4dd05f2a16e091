from plana.core.settings import get_settings


def build_website_url(screen_path: str) -> str:
    """Return the absolute URL of `screen_path`, which has no leading slash."""
    return f"{get_settings().public_url}/app/{screen_path}"
