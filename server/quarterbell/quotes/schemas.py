import datetime as dt

from pydantic import computed_field

from quarterbell.core.schemas import ApiModel
from quarterbell.quotes.technicals import calculate_change_percent


class CompanyQuote(ApiModel):
    symbol: str
    price: float
    change_amount: float | None
    change_pct: float | None
    ma50: float | None
    rsi14: float | None
    high52: float | None
    updated_at: dt.datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def distance_from_high_percent(self) -> float | None:
        """Zero at the 52-week high and negative below it."""
        return calculate_change_percent(self.high52, self.price) if self.high52 else None


class ScreenerRow(CompanyQuote):
    name: str
    market_cap: float | None
    next_report_date: dt.date | None


class Candle(ApiModel):
    date: dt.date
    close: float
