import datetime as dt
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from quarterbell.core.database import Base


class ReportSession(StrEnum):
    BEFORE_OPEN = "bmo"
    AFTER_CLOSE = "amc"
    UNKNOWN = "unknown"


class EventStatus(StrEnum):
    SCHEDULED = "scheduled"
    REPORTED = "reported"
    CANCELLED = "cancelled"


class EarningsEvent(Base):
    __tablename__ = "earnings_events"
    __table_args__ = (Index(None, "symbol", "date"),)

    # The symbol and the first announced date. It does not change when the date moves.
    id: Mapped[str] = mapped_column(primary_key=True)
    symbol: Mapped[str] = mapped_column(ForeignKey("companies.symbol"))
    date: Mapped[dt.date] = mapped_column(index=True)
    previous_date: Mapped[dt.date | None]
    moved_at: Mapped[dt.datetime | None]
    session: Mapped[ReportSession]
    year: Mapped[int]
    quarter: Mapped[int]
    eps_estimate: Mapped[Decimal | None] = mapped_column(Numeric(12, 2))
    eps_actual: Mapped[Decimal | None] = mapped_column(Numeric(12, 2))
    revenue_estimate: Mapped[int | None] = mapped_column(BigInteger)
    revenue_actual: Mapped[int | None] = mapped_column(BigInteger)
    status: Mapped[EventStatus]
