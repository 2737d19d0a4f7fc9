from datetime import date, datetime

from sqlalchemy import ARRAY, Date, Double, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from quarterbell.core.database import Base


class Quote(Base):
    __tablename__ = "quotes"

    symbol: Mapped[str] = mapped_column(ForeignKey("companies.symbol"), primary_key=True)
    price: Mapped[float]
    change_amount: Mapped[float | None]
    change_pct: Mapped[float | None]
    ma50: Mapped[float | None]
    rsi14: Mapped[float | None]
    high52: Mapped[float | None]
    # The time of the trade that set `price`.
    updated_at: Mapped[datetime]


class PriceHistory(Base):
    """Split-adjusted daily prices as parallel arrays, which are read and replaced as a whole."""

    __tablename__ = "price_histories"

    symbol: Mapped[str] = mapped_column(ForeignKey("companies.symbol"), primary_key=True)
    dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    closes: Mapped[list[float]] = mapped_column(ARRAY(Double))
    highs: Mapped[list[float]] = mapped_column(ARRAY(Double))
