from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from quarterbell.accounts.models import Account
from quarterbell.core.database import Base


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Subscription(Base):
    """The latest verified state of a purchase. See `Purchase` for the fields."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    # The row outlives its account, so that a proof signed before a refund stays worthless.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Account.id, ondelete="SET NULL"), index=True
    )
    expires_at: Mapped[datetime]
    grace_expires_at: Mapped[datetime | None]
    period_started_at: Mapped[datetime]
    issued_at: Mapped[datetime]
