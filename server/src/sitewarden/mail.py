from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from sitewarden.config import Settings

SMTP_TIMEOUT_SECONDS = 15


async def send_mail(settings: Settings, *, recipient: str, subject: str, text: str) -> None:
    """Sends one plain-text message. Raises `aiosmtplib.SMTPException` if delivery fails."""
    _, sender_address = parseaddr(settings.mail_from)
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = " ".join(subject.split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message.set_content(text)
    async with create_smtp_client(settings) as client:
        await client.send_message(message, recipients=[recipient])


def create_smtp_client(settings: Settings) -> aiosmtplib.SMTP:
    return aiosmtplib.SMTP(
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
