"""Tells a user's connected devices which part of the account to fetch again."""

from enum import StrEnum
from uuid import UUID

from quarterbell.core.publisher import publish_live_update
from quarterbell.core.runtime import Runtime
from quarterbell.core.schemas import ApiModel


class AccountChange(StrEnum):
    FAVORITES = "favorites"
    ALERTS = "alerts"
    VOTES = "votes"
    PREMIUM = "premium"
    SESSION_REVOKED = "session_revoked"


class AccountUpdate(ApiModel):
    change: AccountChange
    # Restricts the update to one device. None addresses all of them.
    session_id: UUID | None


def build_account_topic(user_id: UUID) -> str:
    return f"account:{user_id}"


def publish_account_change(
    runtime: Runtime, user_id: UUID, change: AccountChange, session_id: UUID | None = None
) -> None:
    update = AccountUpdate(change=change, session_id=session_id)
    publish_live_update(runtime, build_account_topic(user_id), update)
