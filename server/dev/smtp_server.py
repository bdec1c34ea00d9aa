"""A local SMTP server that keeps what it receives, for tests and benchmarks."""

import email.policy
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from dev.processes import LOOPBACK_ADDRESS, find_free_port


class SmtpServer:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.latest_message_by_recipient: dict[str, EmailMessage] = {}
        # This many deliveries get a reply that quotes the recipient, as greylisting servers send.
        self.pending_deferral_count = 0

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        [recipient] = envelope.rcpt_tos
        if self.pending_deferral_count:
            self.pending_deferral_count -= 1
            return f"451 <{recipient}> greylisted"
        self.latest_message_by_recipient[recipient] = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.SMTP
        )
        return "250 OK"


@contextmanager
def run_smtp_server() -> Iterator[SmtpServer]:
    server = SmtpServer()
    controller = Controller(
        server, LOOPBACK_ADDRESS, server.port, ready_timeout=60, server_hostname="localhost"
    )
    controller.start()
    try:
        yield server
    finally:
        controller.stop()
