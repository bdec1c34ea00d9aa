"""Sends mail over SMTP."""

import asyncio
from email.message import EmailMessage

import aiosmtplib

from tsela.settings import ProductionSettings

SMTP_TIMEOUT_SECONDS = 15


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        self._settings = settings

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.mail_from
        message["To"] = recipient
        message["Subject"] = subject
        message.set_content(body)
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        asyncio.run(
            aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        )
