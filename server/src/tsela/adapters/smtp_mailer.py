"""Sends mail over SMTP."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from tsela.settings import ProductionSettings

SMTP_TIMEOUT_SECONDS = 15


class MailDeliveryError(Exception):
    """Omits the SMTP server's reply text, which can quote the recipient and would be logged."""


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        self._settings = settings

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.mail_from
        message["To"] = recipient
        message["Subject"] = subject
        # Gmail refuses a mail without these two headers, and not every relay adds them.
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        delivery = aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
        try:
            asyncio.run(delivery)
        except (aiosmtplib.SMTPException, OSError) as error:
            server = f"{settings.smtp_host}:{settings.smtp_port}"
            raise MailDeliveryError(f"{type(error).__name__} from SMTP server {server}") from None
