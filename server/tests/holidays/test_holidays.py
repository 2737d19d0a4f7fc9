from datetime import date

import pytest

from quarterbell.holidays.trading_days import get_previous_trading_day, is_trading_day
from quarterbell.market_data.history import get_history_start


@pytest.mark.parametrize("exchange", ["NYSE", "NASDAQ"])
def test_2026_has_ten_closures_and_two_early_closes(client, exchange):
    holidays = [
        holiday
        for holiday in client.get("/holidays").json()["items"]
        if holiday["exchange"] == exchange and holiday["date"].startswith("2026")
    ]

    early_closes = {item["date"]: item["closeTime"] for item in holidays if item["closeTime"]}
    assert sum(holiday["type"] == "closed" for holiday in holidays) == 10
    assert early_closes == {"2026-11-27": "13:00", "2026-12-24": "13:00"}


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        (date(2027, 12, 24), False),
        (date(2027, 12, 31), True),
        (date(2028, 7, 3), True),
        (date(2028, 7, 4), False),
        (date(2027, 1, 16), False),
    ],
)
def test_trading_days_exclude_weekends_and_closures(day, expected):
    assert is_trading_day(day) is expected


def test_previous_trading_day_skips_a_long_weekend():
    assert get_previous_trading_day(date(2027, 1, 19)) == date(2027, 1, 15)


def test_history_that_ends_on_a_leap_day_starts_on_february_28():
    assert get_history_start(date(2028, 2, 29)) == date(2027, 2, 28)
