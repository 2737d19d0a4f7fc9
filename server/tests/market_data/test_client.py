from datetime import date, timedelta

import httpx
import pytest
from structlog.testing import capture_logs

from quarterbell.market_data.client import open_provider
from quarterbell.market_data.provider import ProviderError
from tests.fake_provider import FAULTS, FakeProvider

QUOTE = {"c": 308.82, "h": 311.4, "pc": 304.99, "t": 1_779_480_000}


class BudgetExhaustedError(Exception):
    pass


@pytest.fixture
def provider(runtime):
    return FakeProvider(runtime)


def get_quote(provider, *replies):
    """Request a quote, with one of `replies` for each attempt."""
    remaining_replies = iter(replies)
    provider.replies["/quote"] = lambda query: next(remaining_replies)(query)
    with provider.open_client() as client:
        return client.get_quote("AAPL")


def test_key_is_sent_only_in_a_header(provider):
    get_quote(provider, lambda _: QUOTE)

    [request] = provider.requests
    assert request.headers["X-Finnhub-Token"] == "test-api-key"
    assert "test-api-key" not in str(request.url)


@pytest.mark.parametrize("fault", ["429", "502", "timeout", "html", "truncated", "empty body"])
def test_transient_fault_is_retried(provider, fault):
    assert get_quote(provider, FAULTS[fault], lambda _: QUOTE).price == 308.82


def test_retries_back_off_and_stop_after_four_attempts(provider):
    with pytest.raises(ProviderError, match="502"):
        get_quote(provider, *[FAULTS["502"]] * 4)

    assert [int(duration) for duration in provider.sleep_durations] == [1, 2, 4]


@pytest.mark.parametrize(
    ("header", "value", "expected"),
    [
        ("Retry-After", "20", 20),
        ("Retry-After", "9999", 60),
        ("X-Ratelimit-Reset", "1799679630", 30),
    ],
)
def test_retry_waits_for_the_rate_limit_reset(provider, header, value, expected):
    get_quote(provider, lambda _: httpx.Response(429, headers={header: value}), lambda _: QUOTE)

    assert provider.sleep_durations == [expected]


def test_refusal_is_not_retried(provider):
    with pytest.raises(ProviderError, match="403"):
        get_quote(provider, FAULTS["403"])

    assert len(provider.requests) == 1


def test_unknown_symbol_has_no_quote(provider):
    assert get_quote(provider, lambda _: {"c": 0, "dp": None, "pc": 0, "t": 0}) is None


def test_request_budget_is_shared_between_clients(provider, runtime):
    def fail_on_wait(_seconds):
        raise BudgetExhaustedError

    runtime.settings.market_data_requests_per_minute = 1
    get_quote(provider, lambda _: QUOTE)

    with open_provider(runtime, sleep=fail_on_wait) as client, pytest.raises(BudgetExhaustedError):
        client.get_quote("AAPL")


def test_invalid_row_is_logged_and_skipped(provider):
    provider.replies["/stock/dividend"] = [
        {"date": "2027-02-01", "amount": 0.2},
        {"amount": "x"},
        7,
    ]

    with provider.open_client() as client, capture_logs() as logs:
        dividends = client.list_dividends("AAPL", date(2027, 1, 1), date(2027, 3, 1))

    assert [dividend.amount for dividend in dividends] == [0.2]
    assert [log["event"] for log in logs] == ["provider_row_skipped"] * 2


def test_capped_filing_range_is_bisected(provider):
    start = date(2026, 1, 1)
    rows = [
        {
            "accessNumber": str(index),
            "form": "8-K",
            "filedDate": str(start + timedelta(days=index)),
            "reportUrl": "https://filings.example/8k",
        }
        for index in range(300)
    ]
    provider.replies["/stock/filings"] = lambda query: [
        row for row in rows if query["from"] <= row["filedDate"] <= query["to"]
    ][-250:]

    with provider.open_client() as client:
        assert len(client.list_filings("JPM", start, date(2026, 12, 31))) == 300
