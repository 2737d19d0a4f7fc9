from datetime import date

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from quarterbell.core.database import Base


class Dividend(Base):
    """The total that a company pays per share for one ex-dividend date."""

    __tablename__ = "dividends"

    symbol: Mapped[str] = mapped_column(ForeignKey("companies.symbol"), primary_key=True)
    ex_date: Mapped[date] = mapped_column(primary_key=True)
    pay_date: Mapped[date | None]
    amount: Mapped[float]
