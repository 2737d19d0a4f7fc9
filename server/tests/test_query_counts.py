"""No read runs a query per row."""

from datetime import date, timedelta
from decimal import Decimal

import pytest

from quarterbell.core.response_cache import invalidate_cached_responses
from quarterbell.dividends.models import Dividend
from quarterbell.earnings.models import EventStatus
from quarterbell.filings.models import Filing, FilingForm
from quarterbell.quotes.models import Quote
from quarterbell.ratings.models import RatingAction, RatingChange
from tests.account_support import cast_vote, create_user
from tests.factories import create_company, create_event, create_price_history, store_row
from tests.fake_provider import record_statements
from tests.transcripts.factories import create_transcript

SYMBOLS = ("AAA", "BBB", "CCC", "DDD")
PATHS = (
    "/calendar",
    "/calendar/days",
    "/calendar/beat-rate",
    "/companies",
    f"/companies?symbols={','.join(SYMBOLS)}",
    "/companies?search=inc",
    "/companies/AAA",
    "/companies/AAA/candles",
    "/quotes",
    "/filings?symbol=AAA",
    "/ratings",
    "/ratings?search=inc",
    "/ratings/weekly-counts",
    "/transcripts?symbol=AAA",
    "/tallies/AAA-2027-02-04",
    "/votes",
    "/votes/record",
    "/favorites",
    f"/favorites/calendar.ics?symbols={','.join(SYMBOLS)}",
    "/alerts",
)


@pytest.fixture
def ana(runtime):
    return create_user(runtime)


def add_followed_company(runtime, client, user, symbol):
    """Add a company with a row in each table, and another row to each of AAA's lists."""
    now = runtime.clock()
    past_date = date(2026, 10, 1) - timedelta(days=SYMBOLS.index(symbol))
    create_company(runtime, symbol)
    create_price_history(runtime, {"2027-01-08": 100}, symbol)
    create_event(runtime, "AAA", past_date, status=EventStatus.REPORTED, eps_actual=Decimal(1))
    create_transcript(runtime, symbol, symbol="AAA")
    rating = {"firm": "Harbor", "to_grade": "Buy", "action": RatingAction.UPGRADE}
    filing = {"form": FilingForm.CURRENT_REPORT, "is_amendment": False, "report_url": "https://a"}
    store_row(runtime, Quote(symbol=symbol, price=100, updated_at=now))
    store_row(runtime, Dividend(symbol=symbol, ex_date=date(2027, 2, 8), amount=0.26))
    store_row(runtime, RatingChange(id=symbol, symbol=symbol, grade_time=now, **rating))
    store_row(runtime, Filing(symbol="AAA", access_number=symbol, filed_date=past_date, **filing))
    cast_vote(client, user, create_event(runtime, symbol), "beat")
    favorite = {"symbol": symbol, "addedAt": now.isoformat()}
    client.put("/favorites", json={"additions": [favorite]}, headers=user.headers)
    client.put("/alerts", json={"additions": [symbol]}, headers=user.headers)


def count_queries_by_path(runtime, client, user):
    invalidate_cached_responses(runtime)
    query_counts = {}
    for path in PATHS:
        with record_statements(runtime) as statements:
            client.get(path, headers=user.headers).raise_for_status()
        query_counts[path] = len(statements)
    return query_counts


def test_query_counts_do_not_depend_on_row_counts(runtime, client, ana):
    add_followed_company(runtime, client, ana, SYMBOLS[0])
    expected = count_queries_by_path(runtime, client, ana)

    for symbol in SYMBOLS[1:]:
        add_followed_company(runtime, client, ana, symbol)

    assert count_queries_by_path(runtime, client, ana) == expected
