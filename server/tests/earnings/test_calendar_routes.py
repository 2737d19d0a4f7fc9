from base64 import urlsafe_b64encode
from datetime import date
from decimal import Decimal

import pytest

from quarterbell.earnings.models import EventStatus
from tests.factories import create_company, create_event


def create_report(runtime, symbol, day=date(2027, 2, 4), market_cap=5_000, actual=None, **fields):
    create_company(runtime, symbol, market_cap=market_cap)
    if actual:
        fields |= {"eps_actual": Decimal(actual), "status": EventStatus.REPORTED}
    create_event(runtime, symbol, day, **fields)


def list_symbols(client, **parameters):
    return [item["symbol"] for item in client.get("/calendar", params=parameters).json()["items"]]


def test_item_has_the_event_the_company_and_the_derived_fields(client, runtime):
    create_report(runtime, "CROX", date(2027, 1, 7), actual="1.35")

    assert client.get("/calendar").json()["items"] == [
        {
            "id": "CROX-2027-01-07",
            "symbol": "CROX",
            "name": "CROX Inc",
            "logoUrl": None,
            "marketCap": 5000,
            "capClass": "mid",
            "date": "2027-01-07",
            "session": "amc",
            "quarter": 4,
            "year": 2026,
            "epsEstimate": 1.2,
            "epsActual": 1.35,
            "revenueEstimate": 900_000_000,
            "revenueActual": None,
            "status": "reported",
            "outcome": "beat",
            "surprisePercent": 12.5,
            "surpriseAmount": 0.15,
            "votingClosesAt": "2027-01-07T21:00:00Z",
            "previousDate": None,
        }
    ]


@pytest.mark.parametrize(
    ("cap", "expected"),
    [("small", "A"), ("mid", "DCB"), ("large", "FE"), ("mega", "G")],
)
def test_cap_filter_includes_its_lower_bound_only(client, runtime, cap, expected):
    market_caps = (1_999.9, 2_000, 5_000, 9_999.9, 10_000, 199_999, 200_000, None)
    for symbol, market_cap in zip("ABCDEFGH", market_caps, strict=True):
        create_report(runtime, symbol, market_cap=market_cap)

    assert list_symbols(client, cap=cap) == list(expected)


def test_window_includes_both_bounds(client, runtime):
    for symbol, day in zip("ABCD", (3, 4, 5, 6), strict=True):
        create_report(runtime, symbol, date(2027, 2, day))

    assert list_symbols(client, **{"from": "2027-02-04", "to": "2027-02-05"}) == ["B", "C"]


@pytest.mark.parametrize(("order", "expected"), [("asc", "BACDE"), ("desc", "EBACD")])
def test_pages_follow_the_date_then_the_largest_market_cap(client, runtime, order, expected):
    for symbol, market_cap in {"A": 10.1, "B": 20.2, "C": 10.1, "D": None}.items():
        create_report(runtime, symbol, market_cap=market_cap)
    create_report(runtime, "E", date(2027, 2, 5))

    symbols, cursor = [], ""
    while cursor is not None:
        page = client.get("/calendar", params={"order": order, "limit": 1, "cursor": cursor}).json()
        symbols += [item["symbol"] for item in page["items"]]
        cursor = page["nextCursor"]

    assert symbols == list(expected)


def test_cancelled_event_is_not_listed(client, runtime):
    create_report(runtime, "CROX", status=EventStatus.CANCELLED)

    assert list_symbols(client) == []


def test_event_older_than_one_year_is_not_listed(client, runtime):
    create_report(runtime, "OLD", date(2026, 1, 10))
    create_report(runtime, "KEPT", date(2026, 1, 11))

    assert list_symbols(client) == ["KEPT"]


def test_search_covers_all_dates(client, runtime):
    create_report(runtime, "AAPL")
    create_report(runtime, "CROX", date(2026, 10, 29))
    create_event(runtime, "CROX", date(2027, 2, 4))

    assert list_symbols(client, search="cro") == ["CROX", "CROX"]


@pytest.mark.parametrize(("symbols", "expected"), [("mog-a,NONE", ["MOG.A"]), ("", [])])
def test_symbols_filter_lists_only_the_named_companies(client, runtime, symbols, expected):
    create_report(runtime, "AAPL")
    create_report(runtime, "MOG.A")

    assert list_symbols(client, symbols=symbols) == expected


def test_days_count_the_filtered_reports_including_weekends(client, runtime):
    create_report(runtime, "A", date(2027, 2, 4))
    create_report(runtime, "B", date(2027, 2, 4))
    create_report(runtime, "C", date(2027, 2, 5), market_cap=100)
    create_report(runtime, "D", date(2027, 2, 6))

    assert client.get("/calendar/days?cap=mid").json()["items"] == [
        {"date": "2027-02-04", "count": 2},
        {"date": "2027-02-06", "count": 1},
    ]


def test_beat_rate_covers_the_reports_in_the_window_that_have_an_outcome(client, runtime):
    for symbol, actual in {"A": "1.30", "B": "1.21", "C": "1.20", "D": "1.00", "E": None}.items():
        create_report(runtime, symbol, date(2027, 1, 7), actual=actual)
    create_report(runtime, "F", date(2027, 1, 7), actual="1.30", eps_estimate=None)
    create_report(runtime, "G", date(2026, 11, 5), actual="1.30")

    assert client.get("/calendar/beat-rate?from=2026-12-12").json() == {
        "beatCount": 2,
        "missCount": 1,
        "inLineCount": 1,
        "beatPercent": 50,
    }


def test_beat_rate_without_outcomes_has_no_percentage(client):
    assert client.get("/calendar/beat-rate").json()["beatPercent"] is None


@pytest.mark.parametrize(
    "query",
    [
        "from=2027-02-05&to=2027-02-04",
        "from=2027-02-30",
        "cap=huge",
        "limit=2001",
        "search=%00",
        "search=" + "a" * 101,
        "symbols=" + "A," * 201,
        "cursor=garbage",
        "cursor=" + urlsafe_b64encode(b'["2027-02-04", 1e999, "A"]').decode(),
        "cursor=" + urlsafe_b64encode(b'["2027-02-04", 1, "\\u0000"]').decode(),
    ],
)
def test_invalid_parameter_is_rejected(client, query):
    response = client.get(f"/calendar?{query}")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_extreme_dates_are_accepted(client, runtime):
    create_report(runtime, "CROX")

    assert list_symbols(client, **{"from": "0001-01-01", "to": "9999-12-31"}) == ["CROX"]
