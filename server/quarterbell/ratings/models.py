import datetime as dt
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, validates

from quarterbell.companies.search_key import build_search_key
from quarterbell.core.database import Base


class RatingAction(StrEnum):
    UPGRADE = "up"
    DOWNGRADE = "down"
    INITIATE = "init"
    MAINTAIN = "main"
    REITERATE = "reit"


class RatingChange(Base):
    __tablename__ = "rating_changes"
    __table_args__ = (Index(None, "grade_time", "id"),)

    # A digest of the row, because the provider sends no id.
    id: Mapped[str] = mapped_column(primary_key=True)
    symbol: Mapped[str] = mapped_column(ForeignKey("companies.symbol"), index=True)
    firm: Mapped[str]
    firm_search_key: Mapped[str]
    from_grade: Mapped[str | None]
    to_grade: Mapped[str]
    action: Mapped[RatingAction]
    grade_time: Mapped[dt.datetime]

    @validates("firm")
    def _update_firm_search_key(self, _field: str, firm: str) -> str:
        self.firm_search_key = build_search_key(firm)
        return firm
