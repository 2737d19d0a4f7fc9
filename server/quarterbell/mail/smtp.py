"""Sends email through the server that `SMTP_URL` names."""

import asyncio
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid, parseaddr
from http import HTTPStatus
from urllib.parse import unquote, urlsplit

import aiosmtplib
import structlog

from quarterbell.core.errors import ApiError
from quarterbell.core.runtime import Runtime
from quarterbell.mail.content import MailContent

logger = structlog.get_logger()

SMTP_TIMEOUT_SECONDS = 10


class MailFailedError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "mail_failed"


def send_mail(runtime: Runtime, recipient: str, content: MailContent) -> None:
    """Return once the SMTP server has accepted the message, or raise `MailFailedError`."""
    message = _build_message(runtime, recipient, content)
    try:
        asyncio.run(_submit_message(runtime.settings.smtp_url, recipient, message))
    except (aiosmtplib.SMTPException, OSError) as error:
        # SMTP replies quote the recipient, so neither the log nor the traceback includes them.
        logger.warning("mail_failed", error_type=type(error).__name__)
        raise MailFailedError("The SMTP server did not accept the message") from None


def _build_message(runtime: Runtime, recipient: str, content: MailContent) -> EmailMessage:
    _, sender = parseaddr(runtime.settings.mail_from)
    username, _, domain = recipient.rpartition("@")
    message = EmailMessage()
    message["From"] = runtime.settings.mail_from
    message["To"] = Address(username=username, domain=domain)
    message["Subject"] = content.subject
    message["Date"] = runtime.clock()
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(content.render_text())
    message.add_alternative(content.render_html(), subtype="html")
    return message


async def _submit_message(smtp_url: str, recipient: str, message: EmailMessage) -> None:
    url = urlsplit(smtp_url)
    # Credentials are never sent in cleartext. Without them, STARTTLS is used when offered.
    requires_start_tls = url.scheme == "smtp" and url.username is not None
    async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=url.hostname,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=url.scheme == "smtps",
            start_tls=requires_start_tls or None,
        )
