"""Signed-in users and a local SMTP server for the tests of account features."""

import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from uuid import UUID

from aiosmtpd.controller import Controller
from sqlalchemy import func, select, update

from quarterbell.accounts.auth import issue_token
from quarterbell.accounts.models import Account
from quarterbell.earnings.models import EarningsEvent
from tests.factories import store_row


@dataclass(frozen=True)
class Device:
    user_id: UUID
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def create_device(runtime, user_id):
    with runtime.sessions.begin() as session:
        return Device(user_id, issue_token(runtime, session, user_id))


def create_user(runtime, email="ana@example.com"):
    """Store an account and return its first signed-in device."""
    account = store_row(runtime, Account(email=email, created_at=runtime.clock()))
    return create_device(runtime, account.id)


def create_users(runtime, user_count):
    return [create_user(runtime, f"user{index}@example.com") for index in range(user_count)]


def cast_vote(client, device, event, choice):
    return client.put(f"/votes/{event.id}", json={"choice": choice}, headers=device.headers)


def update_event(runtime, event, **fields):
    with runtime.sessions.begin() as session:
        session.execute(update(EarningsEvent).where(EarningsEvent.id == event.id).values(**fields))


def count_rows(runtime, model, *conditions):
    with runtime.sessions() as session:
        return session.scalar(select(func.count()).select_from(model).where(*conditions))


def run_concurrently(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


def get_error(response):
    return response.status_code, response.json()["code"]


class Mailbox:
    def __init__(self):
        self.messages = []
        self.is_refusing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.is_refusing:
            return "451 Temporary failure"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def serve_mailbox(runtime):
    """Run an SMTP server and point `runtime` at it."""
    with socket.socket() as probe_socket:
        probe_socket.bind(("127.0.0.1", 0))
        port = probe_socket.getsockname()[1]
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=port)
    controller.start()
    runtime.settings.smtp_url = f"smtp://127.0.0.1:{port}"
    try:
        yield controller.handler
    finally:
        controller.stop()
