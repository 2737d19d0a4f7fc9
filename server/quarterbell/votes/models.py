from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from quarterbell.accounts.models import Account
from quarterbell.core.database import Base
from quarterbell.earnings.models import EarningsEvent


class VoteChoice(StrEnum):
    BEAT = "beat"
    MISS = "miss"


class Vote(Base):
    __tablename__ = "votes"

    # No cascade: a vote is deleted only together with the decrement of its tally.
    user_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id), primary_key=True)
    event_id: Mapped[str] = mapped_column(
        ForeignKey(EarningsEvent.id), primary_key=True, index=True
    )
    choice: Mapped[VoteChoice]
    created_at: Mapped[datetime]


class VoteTally(Base):
    __tablename__ = "vote_tallies"

    event_id: Mapped[str] = mapped_column(
        ForeignKey(EarningsEvent.id, ondelete="CASCADE"), primary_key=True
    )
    beat: Mapped[int]
    miss: Mapped[int]
