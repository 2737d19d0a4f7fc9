"""Tells a user's connected devices which part of the account to fetch again."""

from collections.abc import Collection
from enum import StrEnum
from uuid import UUID

from quarterbell.core.publisher import publish_live_update
from quarterbell.core.runtime import Runtime
from quarterbell.core.schemas import ApiModel

ACCOUNTS_TOPIC = "accounts"


class AccountChange(StrEnum):
    FAVORITES = "favorites"
    ALERTS = "alerts"
    VOTES = "votes"
    PREMIUM = "premium"
    SESSION_REVOKED = "session_revoked"


class AccountUpdate(ApiModel):
    user_ids: list[UUID]
    change: AccountChange
    # Restricts the update to one device. None addresses all of them.
    session_id: UUID | None


def publish_account_change(
    runtime: Runtime,
    user_ids: Collection[UUID],
    change: AccountChange,
    session_id: UUID | None = None,
) -> None:
    update = AccountUpdate(user_ids=list(user_ids), change=change, session_id=session_id)
    publish_live_update(runtime, ACCOUNTS_TOPIC, update)
