from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AwareDatetime, Field, StringConstraints

from quarterbell.core.schemas import NO_NUL_PATTERN, ApiModel

MAX_EDIT_COUNT = 2000

SymbolSpelling = Annotated[
    str, StringConstraints(min_length=1, max_length=40, pattern=NO_NUL_PATTERN)
]


class FavoriteAddition(ApiModel):
    symbol: SymbolSpelling
    added_at: AwareDatetime = Field(ge=datetime(1970, 1, 1, tzinfo=UTC))


class FavoriteEdits(ApiModel):
    """Removals apply first, so they free space for the additions."""

    additions: list[FavoriteAddition] = Field(default_factory=list, max_length=MAX_EDIT_COUNT)
    removals: list[SymbolSpelling] = Field(default_factory=list, max_length=MAX_EDIT_COUNT)


class FavoriteItem(ApiModel):
    symbol: str
    name: str
    added_at: datetime


class RejectionReason(StrEnum):
    LIMIT_REACHED = "limit_reached"
    UNKNOWN_SYMBOL = "unknown_symbol"


class RejectedSymbol(ApiModel):
    symbol: str
    reason: RejectionReason


class FavoriteList(ApiModel):
    items: list[FavoriteItem] = Field(description="Earliest `addedAt` first.")
    rejected: list[RejectedSymbol] = Field(
        description="This request's additions that were not stored."
    )
