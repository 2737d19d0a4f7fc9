"""The provider's records, parsed from its wire format."""

import datetime as dt
from dataclasses import dataclass
from typing import Annotated

from pydantic import Field, field_validator

from quarterbell.earnings.models import ReportSession
from quarterbell.market_data.fields import (
    NONE_IF_INVALID,
    CalendarDate,
    Eps,
    HttpsUrl,
    Label,
    OptionalLabel,
    PositiveAmount,
    Revenue,
    Symbol,
    UnixTime,
    WireModel,
)
from quarterbell.ratings.models import RatingAction


class Constituent(WireModel):
    symbol: Symbol
    name: OptionalLabel = None


@dataclass(frozen=True)
class IndexMembers:
    constituents: list[Constituent]
    # False when a row was skipped, so that an absent company may still be a member.
    is_complete: bool


class ProviderProfile(WireModel):
    ticker: Symbol
    name: OptionalLabel = None
    exchange: OptionalLabel = None
    currency: OptionalLabel = None
    industry: OptionalLabel = Field(None, alias="finnhubIndustry")
    logo: Annotated[HttpsUrl | None, NONE_IF_INVALID] = None
    market_capitalization: Annotated[PositiveAmount | None, NONE_IF_INVALID] = None


class EarningsRow(WireModel):
    symbol: Symbol
    date: dt.date
    session: ReportSession = Field(ReportSession.UNKNOWN, alias="hour")
    year: int = Field(ge=1900, le=2200)
    quarter: int = Field(ge=1, le=4)
    eps_estimate: Eps | None = None
    eps_actual: Eps | None = None
    revenue_estimate: Revenue | None = None
    revenue_actual: Revenue | None = None

    @field_validator("session", mode="before")
    @classmethod
    def _parse_session(cls, hour: object) -> object:
        return hour if hour in ("bmo", "amc") else ReportSession.UNKNOWN

    @property
    def has_actuals(self) -> bool:
        return self.eps_actual is not None or self.revenue_actual is not None

    @property
    def has_estimates(self) -> bool:
        return self.eps_estimate is not None or self.revenue_estimate is not None


@dataclass(frozen=True)
class EarningsDay:
    rows: list[EarningsRow]
    # The symbols of the rows that were skipped as invalid.
    skipped_symbols: set[str]
    is_truncated: bool


class ProviderQuote(WireModel):
    price: PositiveAmount = Field(alias="c")
    high: Annotated[PositiveAmount | None, NONE_IF_INVALID] = Field(None, alias="h")
    previous_close: Annotated[PositiveAmount | None, NONE_IF_INVALID] = Field(None, alias="pc")
    traded_at: UnixTime = Field(alias="t")


class ProviderCandle(WireModel):
    time: UnixTime
    close: PositiveAmount
    high: PositiveAmount


class ProviderDividend(WireModel):
    ex_date: dt.date = Field(alias="date")
    pay_date: Annotated[dt.date | None, NONE_IF_INVALID] = None
    amount: PositiveAmount


class ProviderFiling(WireModel):
    access_number: Label
    form: Label
    filed_date: CalendarDate
    report_url: HttpsUrl


class FilingPeriod(WireModel):
    access_number: Label
    end_date: CalendarDate


class ProviderRating(WireModel):
    firm: Label = Field(alias="company")
    from_grade: OptionalLabel = None
    to_grade: Label
    action: RatingAction
    grade_time: UnixTime
