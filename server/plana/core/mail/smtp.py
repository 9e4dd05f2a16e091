"""The SMTP connection."""

import smtplib
import ssl
from contextlib import suppress
from email import charset

from flask_mail import Connection

from plana.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20

# Flask-Mail registers UTF-8 without a transfer encoding, which lets a line exceed SMTP's limit of 998 bytes.
charset.add_charset("utf-8", header_enc=charset.SHORTEST, body_enc=charset.QP, output_charset="utf-8")


class SmtpConnection(Connection):
    """Adds what Flask-Mail's connection lacks: a timeout, and verification of the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.mail_server, settings.mail_port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password)
        return host

    def __exit__(self, *_exception_info: object) -> None:
        # A failed QUIT must not cause an accepted message to be sent again, or replace the error of a refused one.
        if self.host:
            with suppress(OSError):
                self.host.quit()
