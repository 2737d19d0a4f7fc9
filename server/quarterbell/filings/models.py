from datetime import date
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from quarterbell.core.database import Base


class FilingForm(StrEnum):
    ANNUAL_REPORT = "10-K"
    QUARTERLY_REPORT = "10-Q"
    CURRENT_REPORT = "8-K"


class Filing(Base):
    __tablename__ = "filings"

    # The share classes of one issuer have the same access numbers.
    symbol: Mapped[str] = mapped_column(ForeignKey("companies.symbol"), primary_key=True)
    access_number: Mapped[str] = mapped_column(primary_key=True)
    form: Mapped[FilingForm]
    is_amendment: Mapped[bool]
    filed_date: Mapped[date]
    period_end_date: Mapped[date | None]
    report_url: Mapped[str]
