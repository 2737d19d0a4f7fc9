import datetime as dt
from enum import StrEnum

from quarterbell.companies.cap_classes import CapClass
from quarterbell.core.schemas import ApiModel
from quarterbell.earnings.models import EventStatus, ReportSession


class Outcome(StrEnum):
    BEAT = "beat"
    MISS = "miss"
    IN_LINE = "in_line"


class SortOrder(StrEnum):
    ASCENDING = "asc"
    DESCENDING = "desc"


class CalendarItem(ApiModel):
    id: str
    symbol: str
    name: str
    logo_url: str | None
    market_cap: float | None
    cap_class: CapClass | None
    date: dt.date
    session: ReportSession
    quarter: int
    year: int
    eps_estimate: float | None
    eps_actual: float | None
    revenue_estimate: int | None
    revenue_actual: int | None
    status: EventStatus
    outcome: Outcome | None
    surprise_percent: float | None
    surprise_amount: float | None
    voting_closes_at: dt.datetime
    previous_date: dt.date | None


class CalendarDay(ApiModel):
    date: dt.date
    count: int


class BeatRate(ApiModel):
    beat_count: int
    miss_count: int
    in_line_count: int
    beat_percent: int | None
