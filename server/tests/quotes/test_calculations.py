from datetime import date

import pytest

from quarterbell.earnings.models import EarningsEvent, EventStatus, ReportSession
from quarterbell.quotes.reactions import calculate_price_reaction
from quarterbell.quotes.schemas import Candle
from quarterbell.quotes.technicals import (
    calculate_change_percent,
    calculate_moving_average,
    calculate_rsi,
)

# Thursday, Friday, and the Tuesday after a closed Monday.
CANDLES = [
    Candle(date=date(2027, 1, 14), close=40),
    Candle(date=date(2027, 1, 15), close=50),
    Candle(date=date(2027, 1, 19), close=46),
]


@pytest.mark.parametrize(
    ("closes", "expected"),
    [
        ([100, 101] * 7 + [100, 107], 67.5),
        ([100] * 20, 50),
        (range(1, 16), 100),
        (range(15, 0, -1), 0),
        ([100] * 14, None),
    ],
)
def test_rsi_uses_wilder_smoothing(closes, expected):
    assert calculate_rsi(closes) == expected


@pytest.mark.parametrize(("close_count", "expected"), [(49, None), (50, 25.5), (60, 35.5)])
def test_moving_average_covers_the_last_50_closes(close_count, expected):
    assert calculate_moving_average(range(1, close_count + 1)) == expected


def test_change_is_never_negative_zero():
    assert str(calculate_change_percent(1000, 999.99)) == "0.0"


@pytest.mark.parametrize(
    ("day_of_month", "session", "expected"),
    [
        (15, "amc", -8),
        (15, "bmo", 25),
        (15, "unknown", 15),
        pytest.param(16, "amc", -8, id="weekend"),
        pytest.param(18, "bmo", -8, id="holiday"),
        pytest.param(19, "amc", None, id="no close after"),
        pytest.param(14, "bmo", None, id="no close before"),
    ],
)
def test_price_reaction_spans_the_report(day_of_month, session, expected):
    event = EarningsEvent(
        date=date(2027, 1, day_of_month),
        session=ReportSession(session),
        status=EventStatus.REPORTED,
    )

    assert calculate_price_reaction(event, CANDLES) == expected
