import datetime as dt
from enum import StrEnum

from quarterbell.core.schemas import ApiModel


class Exchange(StrEnum):
    NYSE = "NYSE"
    NASDAQ = "NASDAQ"


class HolidayType(StrEnum):
    CLOSED = "closed"
    EARLY_CLOSE = "early_close"


class Holiday(ApiModel):
    exchange: Exchange
    date: dt.date
    name: str
    type: HolidayType
    # HH:MM in exchange time, for an early close.
    close_time: str | None
