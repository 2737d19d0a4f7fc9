from quarterbell.companies.cap_classes import CapClass
from quarterbell.core.schemas import ApiModel
from quarterbell.dividends.schemas import UpcomingDividend
from quarterbell.earnings.schemas import CalendarItem
from quarterbell.quotes.schemas import CompanyQuote


class CompanyOverview(ApiModel):
    symbol: str
    name: str
    exchange: str | None
    # USD millions.
    market_cap: float | None
    cap_class: CapClass | None
    industry: str | None
    logo_url: str | None
    is_covered: bool
    next_report: CalendarItem | None
    last_report: CalendarItem | None
    next_dividend: UpcomingDividend | None


class CompanyReport(CalendarItem):
    price_reaction_percent: float | None


class CompanyDetail(CompanyOverview):
    quote: CompanyQuote | None
    reports: list[CompanyReport]
    typical_move_percent: float | None
