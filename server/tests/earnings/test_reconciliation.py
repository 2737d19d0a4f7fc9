from datetime import UTC, date, datetime
from decimal import Decimal
from itertools import permutations

import pytest

from quarterbell.earnings.deduplication import deduplicate_rows
from quarterbell.earnings.reconciliation import Listing, reconcile_events
from quarterbell.earnings.rules import get_outcome
from quarterbell.earnings.sync import list_dates
from quarterbell.market_data.records import EarningsRow
from tests.fake_provider import build_earnings_row as build_row

NOW = datetime(2027, 1, 11, 15, tzinfo=UTC)
ALL_DATES = set(list_dates(date(2026, 1, 11), date(2027, 4, 11)))
FEB_4, FEB_9, JAN_7 = date(2027, 2, 4), date(2027, 2, 9), date(2027, 1, 7)


def apply_rows(events, *rows, now=NOW, loaded_dates=ALL_DATES, is_complete=True):
    """Apply one sync to `events`, and return them followed by the new events."""
    reports = deduplicate_rows(map(EarningsRow.model_validate, rows), now.date())
    return events + reconcile_events(events, reports, Listing(now, loaded_dates, is_complete))


def test_moved_report_keeps_its_id_and_records_the_move():
    [event] = apply_rows(apply_rows([], build_row(FEB_4)), build_row(FEB_9))

    assert (event.id, event.date) == ("CROX-2027-02-04", FEB_9)
    assert (event.previous_date, event.moved_at) == (FEB_4, NOW)


def test_superseded_date_that_is_still_listed_adds_no_event():
    [event] = apply_rows(apply_rows([], build_row(FEB_4)), build_row(FEB_4), build_row(FEB_9))

    assert event.date == FEB_9


def test_event_does_not_move_while_its_own_date_is_not_loaded():
    events = apply_rows([], build_row(FEB_9))

    [event] = apply_rows(events, build_row(FEB_4), loaded_dates={FEB_4}, is_complete=False)

    assert event.date == FEB_9


def test_early_result_moves_the_event_although_its_date_is_not_loaded():
    events = apply_rows([], build_row(FEB_9))

    [event] = apply_rows(
        events, build_row(JAN_7, epsActual=1.3), loaded_dates={JAN_7}, is_complete=False
    )

    assert (event.date, event.status) == (JAN_7, "reported")


@pytest.mark.parametrize(
    "rows",
    list(
        permutations(
            [
                build_row(year=2027, hour=""),
                build_row(year=2026, hour="bmo", epsEstimate=None, revenueEstimate=None),
            ]
        )
    ),
)
def test_duplicate_rows_merge_in_any_order(rows):
    [event] = apply_rows([], *rows)

    assert (event.year, event.session, event.eps_estimate) == (2027, "bmo", Decimal("1.20"))


@pytest.mark.parametrize(
    "rows",
    list(permutations([build_row(JAN_7), build_row(JAN_7, epsEstimate=1.1, epsActual=1.15)])),
)
def test_duplicate_row_with_actuals_takes_precedence(rows):
    [event] = apply_rows([], *rows)

    assert (event.eps_estimate, event.eps_actual) == (Decimal("1.10"), Decimal("1.15"))


def test_reported_event_never_moves():
    [event] = apply_rows(apply_rows([], build_row(JAN_7, epsActual=1.3)), build_row(FEB_4))

    assert (event.date, event.status, event.eps_actual) == (JAN_7, "reported", Decimal("1.30"))


@pytest.mark.parametrize("actual", [1.3, None])
def test_repeated_fiscal_period_leaves_the_event_of_last_year_alone(actual):
    events = apply_rows([], build_row(date(2026, 2, 5), year=2025, epsActual=actual))

    events = apply_rows(events, build_row(FEB_4, year=2025))

    assert [event.date for event in events] == [date(2026, 2, 5), FEB_4]


def test_relabelled_row_on_the_same_date_updates_the_event():
    [event] = apply_rows(apply_rows([], build_row(quarter=4)), build_row(quarter=3))

    assert (event.quarter, event.status) == (3, "scheduled")


def test_moved_report_is_matched_although_its_fiscal_year_was_relabelled():
    [event] = apply_rows(apply_rows([], build_row(FEB_4)), build_row(FEB_9, year=2027))

    assert (event.id, event.date) == ("CROX-2027-02-04", FEB_9)


def test_event_that_moves_onto_another_event_replaces_it():
    events = apply_rows([], build_row(FEB_4), build_row(FEB_9, year=2027, quarter=1))

    events = apply_rows(events, build_row(FEB_9), is_complete=False)

    assert [event.id for event in events if event.status == "scheduled"] == ["CROX-2027-02-04"]


def test_new_report_on_the_first_date_of_a_moved_event_gets_another_id():
    events = apply_rows(apply_rows([], build_row(FEB_4)), build_row(FEB_9))

    events = apply_rows(events, build_row(FEB_9), build_row(FEB_4, quarter=3))

    assert [event.id for event in events] == ["CROX-2027-02-04", "CROX-2027-02-04-2"]


def test_unlisted_future_event_is_cancelled():
    [event] = apply_rows(apply_rows([], build_row()))

    assert event.status == "cancelled"


@pytest.mark.parametrize("day", [FEB_4, FEB_9])
def test_cancelled_event_returns_with_its_id(day):
    [event] = apply_rows(apply_rows(apply_rows([], build_row(FEB_4))), build_row(day))

    assert (event.id, event.date, event.status) == ("CROX-2027-02-04", day, "scheduled")


@pytest.mark.parametrize("is_listed", [True, False])
@pytest.mark.parametrize(("day_of_month", "expected"), [(21, "scheduled"), (22, "cancelled")])
def test_event_without_results_is_cancelled_after_14_days(is_listed, day_of_month, expected):
    events = apply_rows([], build_row(JAN_7))
    rows = [build_row(JAN_7)] if is_listed else []

    [event] = apply_rows(events, *rows, now=NOW.replace(day=day_of_month))

    assert event.status == expected


def test_estimate_is_fixed_once_the_event_is_reported():
    events = apply_rows([], build_row(JAN_7, epsEstimate=0.5, epsActual=0.55))

    [event] = apply_rows(events, build_row(JAN_7, epsEstimate=0.62, epsActual=0.55))

    assert (event.eps_estimate, get_outcome(event)) == (Decimal("0.50"), "beat")


def test_eps_is_rounded_to_cents_before_the_comparison():
    [event] = apply_rows([], build_row(JAN_7, epsEstimate=0.8704, epsActual=0.87))

    assert get_outcome(event) == "in_line"


def test_zero_is_stored_as_a_value():
    [event] = apply_rows([], build_row(JAN_7, epsEstimate=0, epsActual=0, revenueEstimate=0))

    assert (event.status, event.eps_estimate, event.revenue_estimate) == ("reported", 0, 0)


@pytest.mark.parametrize("hour", ["", "dmh", None])
def test_other_hour_values_are_the_unknown_session(hour):
    [event] = apply_rows([], build_row(hour=hour))

    assert event.session == "unknown"
