"""The JSON messages of the `/live` WebSocket."""

from enum import IntEnum
from typing import Annotated, Literal

from pydantic import Field

from quarterbell.accounts.changes import AccountChange
from quarterbell.core.schemas import ApiModel
from quarterbell.earnings.schemas import CalendarItem
from quarterbell.votes.schemas import EVENT_ID_PATTERN, Tally

EARNINGS_TOPIC = "earnings"
TALLY_TOPIC_PREFIX = "tally:"


class CloseCode(IntEnum):
    POLICY_VIOLATION = 1008
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401


class LiveHello(ApiModel):
    """The client's first message. A guest omits `token`."""

    type: Literal["hello"]
    token: str | None = Field(default=None, max_length=2000)


class LiveSubscription(ApiModel):
    type: Literal["subscribe", "unsubscribe"]
    topic: str = Field(pattern=f"^({EARNINGS_TOPIC}|{TALLY_TOPIC_PREFIX}{EVENT_ID_PATTERN})$")


class LiveReady(ApiModel):
    type: Literal["ready"] = "ready"


class LiveAcknowledgement(ApiModel):
    type: Literal["subscribed", "unsubscribed"]
    topic: str


class LiveEarnings(ApiModel):
    type: Literal["earnings"] = "earnings"
    items: list[CalendarItem]


class LiveTally(ApiModel):
    type: Literal["tally"] = "tally"
    tally: Tally


class LiveAccountChange(ApiModel):
    type: Literal["account"] = "account"
    change: AccountChange


class LiveError(ApiModel):
    type: Literal["error"] = "error"
    code: Literal["invalid_message", "subscription_limit"]
    message: str


class LiveProtocol(ApiModel):
    """Names the messages of each direction for client code generation."""

    client_message: LiveHello | LiveSubscription
    server_message: Annotated[
        LiveReady | LiveAcknowledgement | LiveEarnings | LiveTally | LiveAccountChange | LiveError,
        Field(discriminator="type"),
    ]
