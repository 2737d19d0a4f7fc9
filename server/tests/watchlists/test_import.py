import pytest

from tests.account_support import get_error
from tests.factories import create_company

SYMBOLS = ["A", "AAPL", "AIR", "ALL", "BALL", "BRK.B", "CASH", "CROX", "MOG.A", "MSFT", "ON", "T"]


@pytest.fixture(autouse=True)
def companies(runtime):
    for symbol in SYMBOLS:
        create_company(runtime, symbol)


def upload_watchlist(client, content):
    return client.post("/favorites/import", files={"file": ("watchlist.csv", content)})


def test_the_preview_lists_companies_and_skipped_rows(client):
    response = upload_watchlist(client, "Symbol,Quantity\nMSFT,1\nZZZZ,2\nAAPL,3\nMSFT,4\n")

    assert response.json() == {
        "symbols": ["AAPL", "MSFT"],
        "companies": [
            {"symbol": "AAPL", "name": "AAPL Inc"},
            {"symbol": "MSFT", "name": "MSFT Inc"},
        ],
        "skippedRows": [{"line": 3, "text": "ZZZZ", "reason": "not_covered"}],
    }


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("AAPL, CROX", id="commas"),
        pytest.param("AAPL and crox", id="mixed-case"),
        pytest.param("Symbols: AAPL, CROX", id="label"),
        pytest.param("Aapl crox", id="typed"),
        pytest.param("$AAPL\r\n$CROX\r\n", id="cashtags"),
        pytest.param("1. AAPL Apple Inc\n2. CROX Crocs", id="numbered-with-names"),
        pytest.param("Stocks to hold ALL year\nAAPL\nCROX", id="list-with-title"),
        pytest.param("AAPL,\nNONE,CROX\n", id="ragged-list"),
        pytest.param("###ALL ON,NASDAQ:AAPL,NASDAQ:CROX,TSX:T", id="sections-and-venues"),
        pytest.param("\ufeffSymbol,Grade\nAAPL,A\nCROX,A\n", id="byte-order-mark"),
        pytest.param("Price;Ticker\n1,50;AAPL\n2,50;CROX\n", id="semicolons"),
        pytest.param("Note\tTicker Symbol\nALL, ON\tAAPL\n\tCROX\n", id="tabs"),
        pytest.param(
            "Holdings, ALL\n\nName,Symbol\nApple,AAPL\nCrocs,CROX\n\nAs of Friday, all in USD",
            id="title-and-footer",
        ),
        pytest.param('Symbol,Note\nAAPL,"buy\nON,dips"\nCROX,\n', id="multiline-note"),
        pytest.param("Symbol,Grade\nAAPL,A\n\nGrade,Symbol\nA,CROX\n", id="two-tables"),
        pytest.param("10,AAPL,A\n5,CROX,A\n", id="no-header"),
        pytest.param("Anzahl;Kürzel\n10;AAPL\n5;CROX\n", id="unknown-header"),
        pytest.param("Symbol,Name\rAAPL,Café\rCROX,Crocs".encode("cp1252"), id="legacy-encoding"),
    ],
)
def test_a_layout_yields_its_symbols_and_nothing_else(client, content):
    assert upload_watchlist(client, content).json()["symbols"] == ["AAPL", "CROX"]


@pytest.mark.parametrize("header", ["", "Symbol\n"])
@pytest.mark.parametrize("spelling", ["MOG-A", "MOG/A", "mog a", "MOGA", "NYSE:MOG.A", "MOG.A.US"])
def test_a_share_class_spelling_resolves_to_the_dot_form(client, header, spelling):
    assert upload_watchlist(client, header + spelling).json()["symbols"] == ["MOG.A"]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("CORE**,Sweep,", "cash"),
        ("CASH,US dollars,", "cash"),
        ("CASH,,", "cash"),
        ("ABCD,Index tracker,ETF", "fund"),
        ("ABCDX,Growth,", "fund"),
        ("-AAPL270219C200,,", "option"),
        ("AAPL 02/19/2027 220.00 P,,", "option"),
        ("AAPL,Call,Option", "option"),
        ("AIR.PA,Airbus,", "foreign_listing"),
        ("TSX:T,Telus,", "foreign_listing"),
        ("BAL.L,London listing,", "foreign_listing"),
        ("^GSPC,,", "not_a_stock"),
        ("BTC-USD,,", "not_a_stock"),
        ("912345AB6,Treasury note,", "not_a_stock"),
        ("Account total,,", "not_a_symbol"),
    ],
)
def test_a_skipped_row_states_its_reason(client, row, expected):
    preview = upload_watchlist(client, f"Symbol,Description,Asset Type\nCROX,,\n{row}\n").json()

    assert preview["symbols"] == ["CROX"]
    assert [row["reason"] for row in preview["skippedRows"]] == [expected]


def test_share_classes_with_a_space_do_not_turn_a_list_into_a_table(client):
    response = upload_watchlist(client, "AAPL, BRK B\nCROX, MOG A")

    assert response.json()["symbols"] == ["AAPL", "BRK.B", "CROX", "MOG.A"]


def test_the_stock_whose_symbol_is_cash_is_imported(client):
    content = "Symbol,Description,Type\nCASH,Pathward Financial,Cash\n"

    assert upload_watchlist(client, content).json()["symbols"] == ["CASH"]


def test_a_company_that_left_the_indexes_is_skipped(client, runtime):
    create_company(runtime, "GONE", indexes=[])

    assert upload_watchlist(client, "GONE CROX").json()["skippedRows"][0]["reason"] == "not_covered"


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(" \n", "empty_file", id="blank"),
        pytest.param(b"PK\x03\x04\x00\x00", "unreadable_file", id="workbook"),
        pytest.param("AAPL".encode("utf-16"), "unreadable_file", id="utf-16"),
        pytest.param("x" * 200_000, "unreadable_file", id="huge-field"),
        pytest.param("A\n" * 20_001, "too_many_rows", id="many-lines"),
        pytest.param(
            "Posted,Amount\n2027-01-04,12.50\n2027-01-05,8.00\n", "no_symbols", id="numbers"
        ),
        pytest.param("Symbol,Quantity\n", "no_symbols", id="header-only"),
        pytest.param("AIR.PA\nZZZZ\n", "no_covered_symbols", id="uncovered"),
    ],
)
def test_a_file_without_symbols_names_the_cause(client, content, expected):
    assert get_error(upload_watchlist(client, content)) == (422, expected)


def test_a_file_over_1_mb_is_refused(client):
    response = upload_watchlist(client, b"AAPL\n" * 220_000)

    assert (response.status_code, response.json()["message"]) == (413, "Upload exceeds 1 MB")
