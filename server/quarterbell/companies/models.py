from sqlalchemy import ARRAY, Text, func
from sqlalchemy.orm import Mapped, mapped_column, validates

from quarterbell.companies.search_key import build_search_key
from quarterbell.core.database import Base


class Company(Base):
    __tablename__ = "companies"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    name_search_key: Mapped[str]
    exchange: Mapped[str | None]
    # USD millions.
    market_cap: Mapped[float | None]
    industry: Mapped[str | None]
    logo_url: Mapped[str | None]
    # Symbols of the indexes that list the company. Empty means it is no longer covered.
    indexes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The share class under which the provider lists the issuer, such as BRK.A for BRK.B.
    substitute_symbol: Mapped[str | None]
    uses_substitute_eps: Mapped[bool] = mapped_column(default=False)

    @validates("name")
    def _update_name_search_key(self, _field: str, name: str) -> str:
        self.name_search_key = build_search_key(name)
        return name


IS_COVERED = func.cardinality(Company.indexes) > 0
# Sorts the largest company first and an unknown market cap last.
SIZE_ORDER = -func.coalesce(Company.market_cap, 0.0)
