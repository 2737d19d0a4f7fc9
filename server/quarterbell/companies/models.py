from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from quarterbell.core.database import Base


class Company(Base):
    __tablename__ = "companies"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    exchange: Mapped[str | None]
    # USD millions.
    market_cap: Mapped[float | None]
    industry: Mapped[str | None]
    logo_url: Mapped[str | None]
    # Symbols of the indexes that list the company. Empty means it is no longer covered.
    indexes: Mapped[list[str]] = mapped_column(ARRAY(Text))
