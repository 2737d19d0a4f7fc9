from datetime import date, datetime
from decimal import Decimal

import pytest

from quarterbell.earnings.models import EarningsEvent, ReportSession
from quarterbell.earnings.rules import (
    calculate_whole_percent,
    get_outcome,
    get_surprise_amount,
    get_surprise_percent,
    get_voting_cutoff,
    round_to_hundredths,
)


def build_event(estimate, actual):
    return EarningsEvent(
        eps_estimate=estimate and Decimal(estimate), eps_actual=actual and Decimal(actual)
    )


@pytest.mark.parametrize(
    ("estimate", "actual", "expected"),
    [
        ("1.20", "1.35", "beat"),
        ("1.20", "1.19", "miss"),
        ("0.87", "0.87", "in_line"),
        ("0.00", "0.03", "beat"),
        ("-0.20", "-0.10", "beat"),
        (None, "0.10", None),
        ("0.10", None, None),
    ],
)
def test_outcome_compares_the_actual_with_the_estimate(estimate, actual, expected):
    assert get_outcome(build_event(estimate, actual)) == expected


@pytest.mark.parametrize(
    ("estimate", "actual", "expected"),
    [("1.20", "1.35", 12.5), ("-0.20", "-0.10", 50), ("0.05", "0.04", -20)],
)
def test_surprise_is_relative_to_the_absolute_estimate(estimate, actual, expected):
    assert get_surprise_percent(build_event(estimate, actual)) == expected


@pytest.mark.parametrize(("estimate", "expected"), [("0.00", "0.03"), ("-0.04", "0.07")])
def test_surprise_on_a_small_estimate_is_only_an_amount(estimate, expected):
    event = build_event(estimate, "0.03")

    assert (get_surprise_percent(event), get_surprise_amount(event)) == (None, Decimal(expected))


@pytest.mark.parametrize(
    ("value", "expected"),
    [("0.8704", "0.87"), ("0.125", "0.13"), ("-0.125", "-0.13"), ("-0.004", "0.00")],
)
def test_rounding_is_half_away_from_zero_without_negative_zero(value, expected):
    assert str(round_to_hundredths(Decimal(value))) == expected


@pytest.mark.parametrize(
    ("count", "total_count", "expected"), [(1, 8, 13), (29, 200, 15), (0, 0, None)]
)
def test_whole_percent_rounds_half_up(count, total_count, expected):
    assert calculate_whole_percent(count, total_count) == expected


@pytest.mark.parametrize(
    ("day", "session", "expected"),
    [
        ("2027-01-28", "bmo", "2027-01-28T14:30Z"),
        ("2027-01-28", "unknown", "2027-01-28T14:30Z"),
        ("2027-01-28", "amc", "2027-01-28T21:00Z"),
        pytest.param("2027-07-28", "amc", "2027-07-28T20:00Z", id="daylight saving"),
        pytest.param("2026-11-27", "amc", "2026-11-27T18:00Z", id="early close"),
        pytest.param("2027-01-18", "amc", "2027-01-18T21:00Z", id="holiday"),
        pytest.param("2027-01-16", "bmo", "2027-01-16T14:30Z", id="weekend"),
    ],
)
def test_voting_cutoff_is_the_open_or_close_in_exchange_time(day, session, expected):
    event = EarningsEvent(date=date.fromisoformat(day), session=ReportSession(session))

    assert get_voting_cutoff(event) == datetime.fromisoformat(expected)
