from datetime import date
from decimal import Decimal

import pytest

from quarterbell.dividends.models import Dividend
from quarterbell.earnings.models import EventStatus
from tests.factories import create_company, create_event, create_price_history, store_row
from tests.fake_provider import record_statements

REPORTED = {"status": EventStatus.REPORTED, "eps_actual": Decimal("1.35")}


def list_symbols(client, **parameters):
    return [item["symbol"] for item in client.get("/companies", params=parameters).json()["items"]]


@pytest.mark.parametrize("spelling", ["MOG.A", "MOG-A", "MOG/A", "mog a", "MOGA", "NYSE:MOG.A"])
def test_any_spelling_opens_the_company(client, runtime, spelling):
    create_company(runtime, "MOG.A")

    assert client.get(f"/companies/{spelling.replace('/', '%2F')}").json()["symbol"] == "MOG.A"


@pytest.mark.parametrize("spelling", ["MOG-A", "MOG/A", "mog a", "MOGA", "NYSE:MOG.A"])
def test_search_accepts_any_spelling(client, runtime, spelling):
    create_company(runtime, "MOG.A", name="Moog Inc")

    assert list_symbols(client, search=spelling) == ["MOG.A"]


def test_exact_symbol_takes_precedence_over_a_compact_spelling(client, runtime):
    create_company(runtime, "BF.B")
    create_company(runtime, "BFB")

    assert [client.get(f"/companies/{name}").json()["symbol"] for name in ("bf-b", "bfb")] == [
        "BF.B",
        "BFB",
    ]


@pytest.mark.parametrize("spelling", ["NONE", "%00", "-", "A" * 5000])
def test_unknown_symbol_is_not_found(client, spelling):
    response = client.get(f"/companies/{spelling}")

    assert (response.status_code, response.json()["code"]) == (404, "company_not_found")


def test_search_pages_rank_exact_symbol_then_symbol_prefix_then_name(client, runtime):
    create_company(runtime, "AMZN", name="Amazon", market_cap=2_000_000)
    create_company(runtime, "OMF", name="OneMain", market_cap=8_000)
    create_company(runtime, "ONB", name="Old National", market_cap=9_000)
    create_company(runtime, "ON", name="Semiconductor Components", market_cap=1_000)
    create_company(runtime, "AAPL", name="Apple")

    first_page = client.get("/companies?search=on&limit=2").json()

    assert [item["symbol"] for item in first_page["items"]] == ["ON", "ONB"]
    assert list_symbols(client, search="on", cursor=first_page["nextCursor"]) == ["OMF", "AMZN"]


@pytest.mark.parametrize(
    ("name", "search"),
    [("McDonald's", "mcdonalds"), ("Estée Lauder", "ESTEE"), ("Coca-Cola", "cóca cola")],
)
def test_search_ignores_case_accents_and_punctuation(client, runtime, name, search):
    create_company(runtime, "X", name=name)

    assert list_symbols(client, search=search) == ["X"]


@pytest.mark.parametrize("search", ["%", "_", "C%X", "CR_X"])
def test_search_has_no_wildcards(client, runtime, search):
    create_company(runtime, "CROX")

    assert list_symbols(client, search=search) == []


def test_uncovered_company_is_listed_only_by_symbol(client, runtime):
    create_company(runtime, "GONE", indexes=[])

    assert list_symbols(client) == []
    assert client.get("/companies?symbols=GONE").json()["items"][0]["isCovered"] is False


@pytest.mark.parametrize(("market_cap", "expected"), [(10_000, "large"), (None, None)])
def test_overview_has_the_cap_class(client, runtime, market_cap, expected):
    create_company(runtime, market_cap=market_cap)

    assert client.get("/companies/CROX").json()["capClass"] == expected


def test_overview_has_the_next_and_the_last_report(client, runtime):
    create_company(runtime)
    create_event(runtime, date=date(2026, 7, 30), **REPORTED)
    create_event(runtime, date=date(2026, 10, 29), **REPORTED)
    create_event(runtime, date=date(2027, 1, 8))
    create_event(runtime, date=date(2027, 1, 20), status=EventStatus.CANCELLED)
    create_event(runtime, date=date(2027, 2, 4))
    create_event(runtime, date=date(2027, 4, 8))

    [company] = client.get("/companies").json()["items"]

    assert company["lastReport"]["date"] == "2026-10-29"
    assert company["nextReport"]["date"] == "2027-02-04"


def test_overview_has_the_next_dividend(client, runtime):
    create_company(runtime)
    for ex_date in (date(2027, 1, 8), date(2027, 1, 11), date(2027, 4, 9)):
        store_row(runtime, Dividend(symbol="CROX", ex_date=ex_date, amount=0.26))

    dividend = client.get("/companies/CROX").json()["nextDividend"]

    assert dividend == {"exDate": "2027-01-11", "payDate": None, "amount": 0.26}


def test_detail_lists_reports_newest_first_with_reactions_and_the_typical_move(client, runtime):
    create_company(runtime)
    create_event(runtime, date=date(2026, 7, 30), **REPORTED)
    create_event(runtime, date=date(2026, 10, 29), **REPORTED)
    create_event(runtime, date=date(2027, 2, 4))
    create_price_history(
        runtime, {"2026-07-30": 100, "2026-07-31": 104, "2026-10-29": 50, "2026-10-30": 46}
    )

    company = client.get("/companies/CROX").json()

    assert [report["priceReactionPercent"] for report in company["reports"]] == [None, -8, 4]
    assert company["typicalMovePercent"] == 6


def test_reaction_is_withheld_until_the_close(client, runtime):
    create_company(runtime)
    create_event(runtime, date=date(2027, 1, 8), **REPORTED)
    create_price_history(runtime, {"2027-01-08": 50, "2027-01-11": 46})

    assert client.get("/companies/CROX").json()["reports"][0]["priceReactionPercent"] is None


def test_query_count_does_not_depend_on_the_row_count(client, runtime):
    for symbol in "ABCDE":
        create_company(runtime, symbol)
        create_event(runtime, symbol)

    with record_statements(runtime) as single_row_statements:
        client.get("/companies?symbols=A")
    with record_statements(runtime) as statements:
        client.get("/companies")

    assert len(statements) == len(single_row_statements)
