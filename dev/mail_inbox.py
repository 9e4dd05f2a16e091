"""Handlers for a local SMTP inbox: python -m aiosmtpd --class dev.mail_inbox.<handler>."""

import json
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


def parse_envelope(envelope: Envelope) -> dict[str, str]:
    message = message_from_bytes(envelope.content, policy=policy.default)
    return {
        "recipient": envelope.rcpt_tos[0],
        "subject": str(message["Subject"]),
        "text": message.get_body(["plain"]).get_content().replace("\r\n", "\n"),
        "html": message.get_body(["html"]).get_content(),
    }


class TextPrinter:
    """Prints the recipient and the plain-text part of each message, for a developer to read."""

    def format_message(self, message: dict[str, str]) -> str:
        return f"To: {message['recipient']}\n{message['text']}\n"

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd names its hooks)
        print(self.format_message(parse_envelope(envelope)), flush=True)
        return "250 OK"


class JsonPrinter(TextPrinter):
    """Prints each message as one line of JSON, for the browser tests."""

    def format_message(self, message: dict[str, str]) -> str:
        return json.dumps(message)
