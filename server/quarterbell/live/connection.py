"""The outgoing queue of one WebSocket, which keeps a slow client from delaying the others."""

import asyncio

from quarterbell.accounts.auth import Caller
from quarterbell.core.schemas import ApiModel
from quarterbell.live.schemas import CloseCode

MAX_QUEUED_MESSAGES = 256


def encode_message(message: ApiModel) -> str:
    return message.model_dump_json(by_alias=True)


class Connection:
    def __init__(self, caller: Caller | None) -> None:
        self.user_id = caller.user_id if caller else None
        self.session_id = caller.session_id if caller else None
        # Maps each subscribed topic to the latest text that `send_if_changed` queued for it.
        self.topics: dict[str, str | None] = {}
        # A close code is the last item.
        self.outbox: asyncio.Queue[str | CloseCode] = asyncio.Queue()
        self._is_closing = False

    def send(self, text: str) -> None:
        if self.outbox.qsize() >= MAX_QUEUED_MESSAGES:
            self.close(CloseCode.TRY_AGAIN_LATER)
        if not self._is_closing:
            self.outbox.put_nowait(text)

    def send_if_changed(self, topic: str, text: str) -> None:
        if topic in self.topics and self.topics[topic] != text:
            self.topics[topic] = text
            self.send(text)

    def close(self, code: CloseCode) -> None:
        if not self._is_closing:
            self._is_closing = True
            self.outbox.put_nowait(code)
