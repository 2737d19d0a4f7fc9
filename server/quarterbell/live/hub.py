"""Routes published updates to the connections of this process."""

import asyncio
from uuid import UUID

import structlog
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import SQLAlchemyError

from quarterbell.accounts.changes import ACCOUNTS_TOPIC, AccountChange, AccountUpdate
from quarterbell.core.publisher import LiveUpdate
from quarterbell.core.runtime import Runtime
from quarterbell.live.connection import Connection, encode_message
from quarterbell.live.schemas import (
    EARNINGS_TOPIC,
    TALLY_TOPIC_PREFIX,
    CloseCode,
    LiveAccountChange,
    LiveEarnings,
    LiveTally,
)
from quarterbell.votes.tallies import load_tally_views
from quarterbell.votes.tally_writes import TALLIES_TOPIC, TalliesUpdate

logger = structlog.get_logger()

# The votes of one interval cost one database read and one message per viewer.
TALLY_INTERVAL_SECONDS = 0.25


def _build_account_topic(user_id: UUID) -> str:
    return f"account:{user_id}"


class Hub:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._connections: set[Connection] = set()
        self._subscribers: dict[str, set[Connection]] = {}
        self._stale_tally_topics: set[str] = set()
        self._has_stale_tallies = asyncio.Event()
        # Set while this process is subscribed to the Redis channel.
        self.is_receiving = asyncio.Event()

    def add_connection(self, connection: Connection) -> None:
        self._connections.add(connection)
        if connection.user_id:
            self._add_subscriber(connection, _build_account_topic(connection.user_id))

    def remove_connection(self, connection: Connection) -> None:
        self._connections.discard(connection)
        if connection.user_id:
            self._remove_subscriber(connection, _build_account_topic(connection.user_id))
        for topic in connection.topics:
            self._remove_subscriber(connection, topic)

    def close_connections(self) -> None:
        """Make all clients reconnect and refetch, because they may have missed updates."""
        for connection in self._connections:
            connection.close(CloseCode.TRY_AGAIN_LATER)

    def subscribe(self, connection: Connection, topic: str) -> None:
        connection.topics[topic] = None
        self._add_subscriber(connection, topic)
        if topic.startswith(TALLY_TOPIC_PREFIX):
            self._mark_tally_stale(topic)

    def unsubscribe(self, connection: Connection, topic: str) -> None:
        connection.topics.pop(topic, None)
        self._remove_subscriber(connection, topic)

    def dispatch_update(self, update: LiveUpdate) -> None:
        if update.topic == EARNINGS_TOPIC:
            self._send_earnings(LiveEarnings.model_validate(update.data))
        elif update.topic == TALLIES_TOPIC:
            for event_id in TalliesUpdate.model_validate(update.data).event_ids:
                self._mark_tally_stale(TALLY_TOPIC_PREFIX + event_id)
        elif update.topic == ACCOUNTS_TOPIC:
            self._send_account_change(AccountUpdate.model_validate(update.data))

    async def send_tallies_forever(self) -> None:
        while True:
            await self._has_stale_tallies.wait()
            self._has_stale_tallies.clear()
            topics, self._stale_tally_topics = self._stale_tally_topics, set()
            try:
                await self._send_tallies(topics)
            except SQLAlchemyError as error:
                logger.warning("live_tally_load_failed", error_type=type(error).__name__)
                for topic in topics:
                    self._mark_tally_stale(topic)
            await asyncio.sleep(TALLY_INTERVAL_SECONDS)

    def _add_subscriber(self, connection: Connection, topic: str) -> None:
        self._subscribers.setdefault(topic, set()).add(connection)

    def _remove_subscriber(self, connection: Connection, topic: str) -> None:
        subscribers = self._subscribers.get(topic, set())
        subscribers.discard(connection)
        if not subscribers:
            self._subscribers.pop(topic, None)

    def _mark_tally_stale(self, topic: str) -> None:
        if topic in self._subscribers:
            self._stale_tally_topics.add(topic)
            self._has_stale_tallies.set()

    def _send_earnings(self, message: LiveEarnings) -> None:
        text = encode_message(message)
        for connection in self._subscribers.get(EARNINGS_TOPIC, ()):
            connection.send(text)
        # A result or a moved date can close voting, which reveals the split.
        for item in message.items:
            self._mark_tally_stale(TALLY_TOPIC_PREFIX + item.id)

    def _send_account_change(self, update: AccountUpdate) -> None:
        text = encode_message(LiveAccountChange(change=update.change))
        for user_id in update.user_ids:
            for connection in self._subscribers.get(_build_account_topic(user_id), ()):
                if update.session_id in (None, connection.session_id):
                    connection.send(text)
                    if update.change is AccountChange.SESSION_REVOKED:
                        connection.close(CloseCode.UNAUTHORIZED)

    async def _send_tallies(self, topics: set[str]) -> None:
        viewers_by_event = {
            topic.removeprefix(TALLY_TOPIC_PREFIX): list(self._subscribers.get(topic, ()))
            for topic in topics
        }
        user_ids = {
            viewer.user_id
            for viewers in viewers_by_event.values()
            for viewer in viewers
            if viewer.user_id
        }
        views_by_event = await run_in_threadpool(
            load_tally_views, self._runtime, list(viewers_by_event), user_ids
        )
        for event_id, views in views_by_event.items():
            text_by_choice = {
                choice: encode_message(LiveTally(tally=tally))
                for choice, tally in views.tally_by_choice.items()
            }
            for viewer in viewers_by_event[event_id]:
                text = text_by_choice[views.choice_by_user.get(viewer.user_id)]
                viewer.send_if_changed(TALLY_TOPIC_PREFIX + event_id, text)
