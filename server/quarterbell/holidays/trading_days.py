"""Trading days and hours, derived from the holiday table that the app also bundles."""

from datetime import date, datetime, time, timedelta
from pathlib import Path

from pydantic import TypeAdapter

from quarterbell.core.clock import EXCHANGE_TIME_ZONE
from quarterbell.holidays.schemas import Exchange, Holiday, HolidayType

REGULAR_OPEN_TIME = time(9, 30)
REGULAR_CLOSE_TIME = time(16, 0)
SATURDAY = 5

HOLIDAYS = TypeAdapter(list[Holiday]).validate_json(
    Path(__file__).with_name("holidays.json").read_bytes()
)
# Both exchanges observe the same schedule.
_HOLIDAYS_BY_DATE = {item.date: item for item in HOLIDAYS if item.exchange is Exchange.NYSE}


def is_trading_day(day: date) -> bool:
    holiday = _HOLIDAYS_BY_DATE.get(day)
    return day.weekday() < SATURDAY and (holiday is None or holiday.type is not HolidayType.CLOSED)


def get_previous_trading_day(day: date) -> date:
    day -= timedelta(days=1)
    while not is_trading_day(day):
        day -= timedelta(days=1)
    return day


def get_market_open(day: date) -> datetime:
    return datetime.combine(day, REGULAR_OPEN_TIME, EXCHANGE_TIME_ZONE)


def get_market_close(day: date) -> datetime:
    """Return the close on `day`. A weekend or closed date has the regular clock time."""
    holiday = _HOLIDAYS_BY_DATE.get(day)
    if holiday and holiday.close_time:
        return datetime.combine(day, time.fromisoformat(holiday.close_time), EXCHANGE_TIME_ZONE)
    return datetime.combine(day, REGULAR_CLOSE_TIME, EXCHANGE_TIME_ZONE)
