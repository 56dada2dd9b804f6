import smtplib
import ssl

from flask import current_app, render_template
from flask_mail import Connection, Mail, Message

from kasrat.config import SmtpSettings
from kasrat.gateways.sign_in_code import DeliveryError


class VerifiedSmtpConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify certificates."""

    def __init__(self, mail: Mail, settings: SmtpSettings) -> None:
        super().__init__(mail)
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        tls_context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.security == "tls":
            host = smtplib.SMTP_SSL(
                settings.host, settings.port, timeout=settings.timeout_seconds, context=tls_context
            )
        else:
            host = smtplib.SMTP(settings.host, settings.port, timeout=settings.timeout_seconds)
        if settings.security == "starttls":
            host.starttls(context=tls_context)
        if settings.username and settings.password:
            host.login(settings.username, settings.password.get_secret_value())
        return host


class SmtpEmailGateway:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def send_code(self, recipient: str, code: str) -> None:
        message = Message(
            subject=f"{code} is your Kasrat code",
            sender=self.settings.sender,
            recipients=[recipient],
            body=render_template("email/sign_in_code.txt", code=code),
            html=render_template("email/sign_in_code.html", code=code),
        )
        try:
            with VerifiedSmtpConnection(current_app.extensions["mail"], self.settings) as smtp:
                smtp.send(message)
        except OSError as error:
            raise DeliveryError(f"SMTP delivery failed with {type(error).__name__}") from error
