import pytest

from quarterbell.companies.models import Company
from quarterbell.sync.context import SyncError
from tests.factories import create_company
from tests.fake_provider import FAULTS, FakeProvider, load_rows

PROFILE = {
    "ticker": "CROX",
    "name": "Crocs Inc",
    "exchange": "NASDAQ NMS - GLOBAL MARKET",
    "currency": "USD",
    "finnhubIndustry": "Footwear",
    "logo": "",
    "marketCapitalization": 4500.5,
}


@pytest.fixture
def provider(runtime):
    runtime.settings.market_data_indexes = "^GSPC"
    provider = FakeProvider(runtime)
    provider.replies["/index/constituents"] = {"constituents": ["CROX"]}
    provider.replies["/stock/profile2"] = {}
    return provider


def load_indexes(runtime):
    return {company.symbol: company.indexes for company in load_rows(runtime, Company)}


def test_constituent_is_stored_with_its_profile(provider, runtime):
    provider.replies["/stock/profile2"] = PROFILE

    provider.sync("companies")

    [company] = load_rows(runtime, Company)
    assert (company.name, company.exchange, company.market_cap) == ("Crocs Inc", "NASDAQ", 4500.5)
    assert (company.industry, company.logo_url, company.indexes) == ("Footwear", None, ["^GSPC"])


def test_repeated_sync_changes_nothing(provider):
    provider.replies["/stock/profile2"] = PROFILE
    provider.sync("companies")

    assert provider.sync("companies").changed_count == 0


@pytest.mark.parametrize("reply", [{}, FAULTS["502"]], ids=["unknown", "failed"])
def test_missing_profile_keeps_the_stored_values(provider, runtime, reply):
    create_company(runtime, market_cap=5_000)
    provider.replies["/stock/profile2"] = reply

    provider.sync("companies")

    assert load_rows(runtime, Company)[0].market_cap == 5_000


def test_market_cap_in_another_currency_is_unknown(provider, runtime):
    provider.replies["/stock/profile2"] = PROFILE | {"ticker": "2330.TW", "currency": "TWD"}

    provider.sync("companies")

    [company] = load_rows(runtime, Company)
    assert (company.market_cap, company.substitute_symbol) == (None, None)


@pytest.mark.parametrize(("other_price", "expected"), [(750_000, False), (505, True)])
def test_substitute_eps_applies_only_when_the_prices_are_close(
    provider, runtime, other_price, expected
):
    prices = {"BRK.B": 500, "BRK.A": other_price}
    provider.replies = {
        "/index/constituents": {"constituents": ["BRK-B"]},
        "/stock/profile2": PROFILE | {"ticker": "BRK.A", "marketCapitalization": 1_080_000},
        "/quote": lambda query: {"c": prices[query["symbol"]], "t": 1_799_000_000},
    }

    provider.sync("companies")

    [company] = load_rows(runtime, Company)
    assert (company.symbol, company.market_cap) == ("BRK.B", 1_080_000)
    assert (company.substitute_symbol, company.uses_substitute_eps) == ("BRK.A", expected)


def test_membership_changes_only_in_the_loaded_indexes(provider, runtime):
    create_company(runtime, "GONE", indexes=["^GSPC"])
    create_company(runtime, "MID", indexes=["^MID"])

    provider.sync("companies")

    assert load_indexes(runtime) == {"CROX": ["^GSPC"], "GONE": [], "MID": ["^MID"]}


@pytest.mark.parametrize("reply", [{"constituents": []}, *FAULTS.values()], ids=["none", *FAULTS])
def test_failed_index_keeps_its_members(provider, runtime, reply):
    create_company(runtime, "AAPL")
    provider.replies["/index/constituents"] = reply

    with pytest.raises(SyncError):
        provider.sync("companies")

    assert load_indexes(runtime) == {"AAPL": ["^GSPC"]}


def test_index_with_an_invalid_symbol_loses_no_member(provider, runtime):
    create_company(runtime, "AAPL")
    provider.replies["/index/constituents"] = {"constituents": ["CROX", None]}

    provider.sync("companies")

    assert load_indexes(runtime) == {"AAPL": ["^GSPC"], "CROX": ["^GSPC"]}


def test_truncated_index_loses_no_member(provider, runtime):
    for number in range(30):
        create_company(runtime, f"A{number}")

    provider.sync("companies")

    assert all(load_indexes(runtime).values())
