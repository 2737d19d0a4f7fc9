"""The injectable time source and the exchange time zone."""

from collections.abc import Callable
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

EXCHANGE_TIME_ZONE = ZoneInfo("America/New_York")

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_exchange_date(instant: datetime) -> date:
    return instant.astimezone(EXCHANGE_TIME_ZONE).date()
