import json
from datetime import date
from decimal import Decimal

import pytest

from quarterbell.accounts.models import Account
from quarterbell.core.publisher import LIVE_CHANNEL
from quarterbell.earnings.models import EarningsEvent
from quarterbell.sync.context import SyncError
from quarterbell.votes.models import Vote, VoteChoice
from tests.factories import create_company, create_event, store_row
from tests.fake_provider import FAULTS, load_rows, record_statements
from tests.fake_provider import build_earnings_row as build_row

OTHER_ROW = build_row(date(2027, 1, 28), symbol="AAPL")


def create_vote(runtime, event):
    now = runtime.clock()
    account = store_row(runtime, Account(email="voter@example.com", created_at=now))
    vote = Vote(user_id=account.id, event_id=event.id, choice=VoteChoice.BEAT, created_at=now)
    store_row(runtime, vote)


def load_event(runtime, symbol="CROX"):
    [event] = [event for event in load_rows(runtime, EarningsEvent) if event.symbol == symbol]
    return event


def test_each_date_from_one_year_back_to_90_days_ahead_is_one_request(provider):
    provider.earnings_rows = [OTHER_ROW]

    provider.sync("earnings")

    ranges = sorted((item.url.params["from"], item.url.params["to"]) for item in provider.requests)
    assert len(ranges) == 365 + 1 + 90
    assert (ranges[0], ranges[-1]) == (("2026-01-11",) * 2, ("2027-04-11",) * 2)


def test_only_covered_companies_are_stored(provider, runtime):
    create_company(runtime, "GONE", indexes=[])
    provider.earnings_rows = [build_row(symbol=symbol) for symbol in ("CROX", "GONE", "TRTN PR A")]

    provider.sync("earnings")

    assert [event.id for event in load_rows(runtime, EarningsEvent)] == ["CROX-2027-02-04"]


def test_moved_report_keeps_its_votes(provider, runtime):
    create_vote(runtime, create_event(runtime))
    provider.earnings_rows = [build_row(date(2027, 2, 9))]

    provider.sync("earnings")

    [vote], event = load_rows(runtime, Vote), load_event(runtime)
    assert (vote.event_id, event.date) == (event.id, date(2027, 2, 9))


def test_complete_sync_cancels_an_unlisted_future_event(provider, runtime):
    create_event(runtime)
    provider.earnings_rows = [OTHER_ROW]

    provider.sync("earnings")

    assert load_event(runtime).status == "cancelled"


@pytest.mark.parametrize(
    "fault",
    [
        FAULTS["502"],
        lambda _: {"earningsCalendar": [build_row(date(2026, 6, 1), symbol="X")] * 1500},
    ],
    ids=["failed", "capped"],
)
def test_one_incomplete_date_prevents_cancellation(provider, runtime, fault):
    create_event(runtime)
    provider.earnings_rows = [OTHER_ROW]
    provider.replies["/calendar/earnings"] = lambda query: (
        fault(query) if query["from"] == "2026-06-01" else provider.build_calendar_reply(query)
    )

    with pytest.raises(SyncError, match="2026-06-01"):
        provider.sync("earnings")

    assert load_event(runtime).status == "scheduled"


@pytest.mark.parametrize(
    "fault", [*FAULTS.values(), lambda _: {"earningsCalendar": []}], ids=[*FAULTS, "no rows"]
)
def test_provider_fault_cancels_and_deletes_nothing(provider, runtime, fault):
    create_event(runtime)
    create_event(runtime, date=date(2025, 2, 4), year=2024)
    provider.replies["/calendar/earnings"] = fault

    with pytest.raises(SyncError):
        provider.sync("earnings")

    assert [event.status for event in load_rows(runtime, EarningsEvent)] == ["scheduled"] * 2


@pytest.mark.parametrize(
    "fields", [{"epsEstimate": "n/a"}, {"epsActual": 1e30}, {"quarter": 7}, {"year": None}]
)
def test_invalid_row_is_skipped_and_its_event_is_kept(provider, runtime, fields):
    create_event(runtime)
    provider.earnings_rows = [build_row(**fields), OTHER_ROW]

    provider.sync("earnings")

    assert [event.status for event in load_rows(runtime, EarningsEvent)] == ["scheduled"] * 2


def test_unchanged_calendar_writes_no_event(provider, runtime):
    provider.earnings_rows = [build_row(epsEstimate=1.2049), build_row(date(2026, 5, 7), quarter=1)]
    provider.sync("earnings")

    with record_statements(runtime) as statements:
        result = provider.sync("earnings")

    assert result.changed_count == 0
    assert not [text for text in statements if text.startswith(("INSERT", "UPDATE earnings"))]


def test_pruning_spares_events_that_have_votes(provider, runtime):
    create_vote(runtime, create_event(runtime, date=date(2025, 10, 30)))
    create_event(runtime, date=date(2026, 1, 10))
    provider.earnings_rows = [OTHER_ROW]

    provider.sync("earnings")

    assert load_event(runtime).id == "CROX-2025-10-30"


@pytest.mark.parametrize(("uses_eps", "expected"), [(False, None), (True, Decimal("8909.54"))])
def test_substitute_share_class_supplies_the_report(provider, runtime, uses_eps, expected):
    create_company(runtime, "BRK.B", substitute_symbol="BRK.A", uses_substitute_eps=uses_eps)
    provider.earnings_rows = [
        build_row(date(2027, 1, 8), symbol="BRK.A", epsActual=8909.54, revenueActual=95e9)
    ]

    provider.sync("actuals")

    event = load_event(runtime, "BRK.B")
    assert (event.status, event.revenue_actual, event.eps_actual) == ("reported", 95e9, expected)


def test_poll_covers_the_dates_since_the_previous_trading_day(provider):
    provider.sync("actuals")

    days = sorted(request.url.params["from"] for request in provider.requests)
    assert days == ["2027-01-08", "2027-01-09", "2027-01-10", "2027-01-11"]


def test_new_actual_is_published(provider, runtime):
    create_event(runtime, date=date(2027, 1, 11))
    provider.earnings_rows = [build_row(date(2027, 1, 11), epsActual=1.35)]

    with runtime.redis.pubsub() as subscription:
        subscription.subscribe(runtime.build_redis_key(LIVE_CHANNEL))
        subscription.get_message(timeout=1)
        provider.sync("actuals")
        update = json.loads(subscription.get_message(timeout=1)["data"])

    [item] = update["data"]["items"]
    assert (update["topic"], item["id"], item["outcome"]) == ("earnings", "CROX-2027-01-11", "beat")


def test_new_actual_replaces_the_cached_calendar(provider, runtime, client):
    create_event(runtime, date=date(2027, 1, 11))
    client.get("/calendar")
    provider.earnings_rows = [build_row(date(2027, 1, 11), epsActual=1.35)]

    provider.sync("actuals")

    assert client.get("/calendar").json()["items"][0]["outcome"] == "beat"
