"""An SMTP server on the loopback interface that keeps its messages in memory."""

import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from dev.ports import LOOPBACK_HOST, find_free_port


@dataclass(frozen=True)
class ReceivedMail:
    to: str
    subject: str
    text: str
    code: str | None


@dataclass
class MailSink:
    port: int = field(default_factory=find_free_port)
    messages: list[ReceivedMail] = field(default_factory=list)
    on_receive: Callable[[ReceivedMail], None] | None = None

    @contextmanager
    def accept_mail(self) -> Iterator[None]:
        controller = Controller(self, hostname=LOOPBACK_HOST, port=self.port)
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = message.get_content()
        code_match = re.search(r"\b\d{6}\b", text)
        mail = ReceivedMail(
            to=envelope.rcpt_tos[0],
            subject=str(message["Subject"]),
            text=text,
            code=code_match[0] if code_match else None,
        )
        self.messages.append(mail)
        if self.on_receive:
            self.on_receive(mail)
        return "250 OK"
