from datetime import UTC, date, datetime, time

import pytest

from quarterbell.earnings.sync import list_dates
from quarterbell.holidays.trading_days import is_trading_day
from tests.factories import create_company, create_event, create_price_history
from tests.fake_provider import FakeProvider

TRADING_DAYS = list(filter(is_trading_day, list_dates(date(2026, 1, 2), date(2027, 1, 8))))


@pytest.fixture
def provider(runtime):
    create_company(runtime)
    provider = FakeProvider(runtime)
    set_candles(provider, 100)
    set_quote(provider, 102, previous_close=100)
    return provider


def set_candles(provider, close, days=TRADING_DAYS, highs=None):
    provider.replies["/stock/candle"] = {
        "s": "ok",
        "t": [datetime.combine(day, time(4), UTC).timestamp() for day in days],
        "c": [close] * len(days),
        "h": [(highs or {}).get(day, close) for day in days],
    }


def set_quote(provider, price, previous_close):
    traded_at = provider.runtime.clock().timestamp()
    provider.replies["/quote"] = {"c": price, "h": price, "pc": previous_close, "t": traded_at}


def get_quote(client):
    return client.get("/companies/CROX").json()["quote"]


def test_screener_row_has_the_technicals_and_the_next_report(provider, runtime, client):
    create_event(runtime)
    set_candles(provider, 100, highs={date(2026, 1, 9): 300, date(2026, 1, 13): 120})

    provider.sync("quotes")

    assert client.get("/quotes").json()["items"] == [
        {
            "symbol": "CROX",
            "name": "CROX Inc",
            "marketCap": 5000,
            "price": 102,
            "changeAmount": 2,
            "changePct": 2,
            "ma50": 100.04,
            "rsi14": 100,
            "high52": 120,
            "distanceFromHighPercent": -15,
            "updatedAt": "2027-01-11T15:00:00Z",
            "nextReportDate": "2027-02-04",
        }
    ]


def test_short_history_has_no_average_or_rsi(provider, client):
    set_candles(provider, 100, TRADING_DAYS[-5:])

    provider.sync("quotes")

    assert (get_quote(client)["ma50"], get_quote(client)["rsi14"]) == (None, None)


def test_repeated_sync_changes_nothing(provider):
    provider.sync("quotes")

    assert provider.sync("quotes").changed_count == 0


def test_next_day_extends_the_history_without_a_candle_request(provider, clock, client):
    provider.sync("quotes")
    clock.advance(days=1)
    set_quote(provider, 103, previous_close=102)

    provider.sync("quotes")

    candles = client.get("/companies/CROX/candles").json()["items"]
    assert [candle["close"] for candle in candles[-3:]] == [100, 102, 103]
    assert provider.count_requests("/stock/candle") == 1


@pytest.mark.parametrize("previous_close", [100, 50], ids=["unadjusted", "adjusted"])
def test_split_reloads_the_candles(provider, clock, client, previous_close):
    provider.sync("quotes")
    clock.advance(hours=3)
    set_candles(provider, 50)
    set_quote(provider, 50, previous_close)

    provider.sync("quotes")

    quote = get_quote(client)
    assert (quote["changePct"], quote["ma50"], quote["high52"]) == (0, 50, 50)


def test_transient_empty_candles_keep_the_technicals(provider, clock, client):
    provider.sync("quotes")
    clock.advance(days=2)
    set_quote(provider, 105, previous_close=104)
    provider.replies["/stock/candle"] = {"s": "no_data"}

    provider.sync("quotes")

    assert (get_quote(client)["price"], get_quote(client)["ma50"]) == (105, 100.04)


def test_truncated_candles_keep_the_technicals(provider, clock, client):
    provider.sync("quotes")
    clock.advance(days=2)
    set_quote(provider, 105, previous_close=104)
    set_candles(provider, 100, TRADING_DAYS[-5:])

    provider.sync("quotes")

    assert get_quote(client)["ma50"] == 100.04


@pytest.mark.parametrize(
    "reply",
    [{"c": 0, "pc": 0, "t": 0}, {"c": 90, "pc": 91, "t": 1_799_000_000}],
    ids=["zero", "old"],
)
def test_unusable_quote_keeps_the_stored_one(provider, client, reply):
    provider.sync("quotes")
    provider.replies["/quote"] = reply

    provider.sync("quotes")

    assert get_quote(client)["price"] == 102


def test_candles_cover_one_year(runtime, client):
    create_company(runtime)
    create_price_history(runtime, {"2026-01-09": 90, "2026-01-12": 91})

    candles = client.get("/companies/CROX/candles").json()["items"]

    assert candles == [{"date": "2026-01-12", "close": 91}]


def test_candles_of_an_unknown_symbol_are_not_found(client):
    assert client.get("/companies/NONE/candles").json()["code"] == "company_not_found"
