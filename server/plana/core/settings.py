"""Configuration, read from environment variables."""

from datetime import timedelta
from pathlib import Path

from flask import current_app
from pydantic import Field
from pydantic_core import from_json
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

MAX_REQUEST_BYTES = 2 * 1024 * 1024
DATABASE_CONNECT_TIMEOUT_SECONDS = 10
# Each of gunicorn's 4 threads needs one connection for its request and one for rate limits.
DATABASE_POOL_SIZE = 8
SHA256_PATTERN = "[0-9A-F]{2}(:[0-9A-F]{2}){31}"


class Settings(BaseSettings):
    """Each field is set by the environment variable of the same name. A field without a default is required."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg2)?://")
    secret_key: str = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    # The number of proxies in front of the API that append to X-Forwarded-For. At 0 that header is ignored.
    trusted_proxy_count: int = Field(0, ge=0)
    # A request that waits longer for one lock, or for one statement, is answered with 503. A request that
    # queues for a row behind another one waits for two locks, so its answer can take twice the lock timeout.
    lock_timeout_ms: int = Field(1000, gt=0)
    statement_timeout_ms: int = Field(10_000, gt=0)
    # plana.core.events.storage has the default.
    event_log_directory: Path | None = None
    website_directory: Path = Path(__file__).parents[3] / "dist" / "web"
    mail_server: str = "localhost"
    mail_port: int = 25
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = None
    mail_sender: str = "Plana <plana@localhost>"
    # The phone app's signing identities, which the /.well-known files publish. Fingerprints are comma-separated.
    apple_team_id: str | None = Field(None, pattern=r"^[0-9A-Z]{10}$")
    android_certificate_fingerprints: str | None = Field(None, pattern=rf"^{SHA256_PATTERN}(,{SHA256_PATTERN})*$")

    def build_flask_config(self) -> dict[str, object]:
        return {
            "PLANA_SETTINGS": self,
            "SECRET_KEY": self.secret_key,
            "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
            "SQLALCHEMY_DATABASE_URI": make_url(self.database_url).set(drivername="postgresql+psycopg2"),
            "SQLALCHEMY_ENGINE_OPTIONS": {
                "pool_pre_ping": True,
                "pool_size": DATABASE_POOL_SIZE,
                # Keeps diagnoses and patient codes out of logged SQL errors.
                "hide_parameters": True,
                "json_deserializer": from_json,
                "connect_args": {"connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS},
            },
            "JWT_TOKEN_LOCATION": ["headers", "cookies"],
            "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
            "JWT_REFRESH_TOKEN_EXPIRES": timedelta(days=90),
            "JWT_REFRESH_COOKIE_PATH": "/auth",
            "JWT_SESSION_COOKIE": False,
            "JWT_COOKIE_SAMESITE": "Strict",
            "JWT_COOKIE_SECURE": self.public_url.startswith("https://"),
            "MAIL_SERVER": self.mail_server,
            "MAIL_PORT": self.mail_port,
            "MAIL_USE_TLS": self.mail_use_tls,
            "MAIL_USERNAME": self.mail_username,
            "MAIL_PASSWORD": self.mail_password,
            "MAIL_DEFAULT_SENDER": self.mail_sender,
        }


def get_settings() -> Settings:
    settings: Settings = current_app.config["PLANA_SETTINGS"]
    return settings
