from enum import StrEnum

from pydantic import Field

from quarterbell.core.schemas import ApiModel


class SkipReason(StrEnum):
    CASH = "cash"
    FUND = "fund"
    OPTION = "option"
    # A bond, index, currency, future or cryptocurrency.
    NOT_A_STOCK = "not_a_stock"
    FOREIGN_LISTING = "foreign_listing"
    NOT_COVERED = "not_covered"
    NOT_A_SYMBOL = "not_a_symbol"


class SkippedRow(ApiModel):
    line: int = Field(description="One-based line number in the file.")
    text: str
    reason: SkipReason


class ImportedCompany(ApiModel):
    symbol: str
    name: str


class WatchlistImport(ApiModel):
    symbols: list[str] = Field(description="Covered companies, sorted, without duplicates.")
    companies: list[ImportedCompany] = Field(description="The same symbols with company names.")
    skipped_rows: list[SkippedRow]
