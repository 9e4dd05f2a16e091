import socket

import pytest
from aiosmtpd.controller import Controller

from dev.mail_inbox import parse_envelope


class SmtpServer:
    """A real SMTP server. `recipient_replies` maps an address to the reply that refuses it."""

    def __init__(self, port):
        self.port = port
        self.controller = None
        self.messages = []
        self.recipient_replies = {}
        self.disconnects_on_quit = False

    def start(self, **options):
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, ready_timeout=60, **options)
        self.controller.start()

    def list_recipients(self):
        return [message["recipient"] for message in self.messages]

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 (aiosmtpd's hook name)
        envelope.rcpt_tos.append(address)
        return self.recipient_replies.get(address, "250 OK")

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(parse_envelope(envelope))
        return "250 OK"

    async def handle_QUIT(self, server, _session, _envelope):  # noqa: N802
        if self.disconnects_on_quit:
            server.transport.abort()
        return "221 Bye"


@pytest.fixture
def smtp_port(app, settings, monkeypatch):
    """A free local port to which the application sends its mail."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    monkeypatch.setattr(settings, "mail_server", "127.0.0.1")
    monkeypatch.setattr(settings, "mail_port", port)
    return port


@pytest.fixture
def stopped_smtp_server(smtp_port):
    server = SmtpServer(smtp_port)
    yield server
    if server.controller:
        server.controller.stop()


@pytest.fixture
def smtp_server(stopped_smtp_server):
    stopped_smtp_server.start()
    return stopped_smtp_server
