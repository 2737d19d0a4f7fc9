"""Keeps the latest messages that the SMTP stand-in received, and lists them over HTTP."""

import re
from collections import deque
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import BaseModel

MAX_MESSAGE_COUNT = 200
CODE_PATTERN = re.compile(r"\b\d{6}\b")


class InboxMessage(BaseModel):
    recipient: str
    subject: str
    code: str | None


class Inbox:
    def __init__(self) -> None:
        self.messages: deque[InboxMessage] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        subject = str(message["Subject"])
        match = CODE_PATTERN.search(subject)
        for recipient in envelope.rcpt_tos:
            self.messages.appendleft(
                InboxMessage(recipient=recipient, subject=subject, code=match[0] if match else None)
            )
            print(f"Mail to {recipient}: {subject}", flush=True)
        return "250 OK"


def create_inbox_app(inbox: Inbox) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.add_middleware(CORSMiddleware, allow_origins=["*"])

    @app.get("/messages")
    def list_messages() -> list[InboxMessage]:
        return list(inbox.messages)

    return app
