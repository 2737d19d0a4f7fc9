import pytest

from tests.factories import create_company
from tests.fake_provider import FAULTS, FakeProvider

PERIODS = {"data": [{"accessNumber": "1", "endDate": "2026-11-30 00:00:00"}]}


def build_row(access_number="1", form="10-Q", filed_date="2027-01-07", **overrides):
    return {
        "accessNumber": access_number,
        "form": form,
        "filedDate": f"{filed_date} 00:00:00",
        "reportUrl": "https://filings.example/report.htm",
    } | overrides


@pytest.fixture
def provider(runtime):
    create_company(runtime)
    provider = FakeProvider(runtime)
    provider.replies |= {"/stock/filings": [build_row()], "/stock/financials-reported": PERIODS}
    return provider


def list_filings(client, query=""):
    return client.get(f"/filings?symbol=crox&{query}").json()["items"]


def test_filing_has_the_period_of_its_financial_report(provider, client):
    provider.sync("filings")

    assert list_filings(client) == [
        {
            "accessNumber": "1",
            "symbol": "CROX",
            "form": "10-Q",
            "isAmendment": False,
            "filedDate": "2027-01-07",
            "periodEndDate": "2026-11-30",
            "reportUrl": "https://filings.example/report.htm",
        }
    ]


def test_form_filter_includes_marked_amendments(provider, client):
    forms = {"2": "8-K", "3": "8-K/A", "4": "10-K"}
    provider.replies["/stock/filings"] = [build_row(*item) for item in forms.items()]

    provider.sync("filings")

    filings = list_filings(client, "form=8-K")
    assert [(item["accessNumber"], item["isAmendment"]) for item in filings] == [
        ("3", True),
        ("2", False),
    ]


@pytest.mark.parametrize("row", [build_row(form="4"), build_row(reportUrl="http://a.example/")])
def test_other_forms_and_insecure_urls_are_skipped(provider, client, row):
    provider.replies["/stock/filings"] = [row]

    provider.sync("filings")

    assert list_filings(client) == []


def test_repeated_sync_changes_nothing_and_requests_no_periods(provider):
    provider.sync("filings")

    assert provider.sync("filings").changed_count == 0
    assert provider.count_requests("/stock/financials-reported") == 1


@pytest.mark.parametrize("reply", [{"data": []}, FAULTS["502"]], ids=["late", "failed"])
def test_missing_period_is_added_by_a_later_sync(provider, client, reply):
    provider.replies["/stock/financials-reported"] = reply
    provider.sync("filings")
    provider.replies["/stock/financials-reported"] = PERIODS

    provider.sync("filings")

    assert list_filings(client)[0]["periodEndDate"] == "2026-11-30"


def test_share_classes_store_the_same_filing(provider, runtime):
    create_company(runtime, "CROX.B")

    assert provider.sync("filings").changed_count == 2


def test_filings_older_than_one_year_are_pruned(provider, clock, client):
    provider.sync("filings")
    clock.advance(days=365)

    provider.sync("filings")

    assert list_filings(client) == []


def test_pages_run_from_newest_to_oldest(provider, client):
    provider.replies["/stock/filings"] = [build_row("9", filed_date="2026-06-01"), build_row("1")]
    provider.sync("filings")

    cursor = client.get("/filings?symbol=CROX&limit=1").json()["nextCursor"]

    assert [item["accessNumber"] for item in list_filings(client, f"cursor={cursor}")] == ["9"]


def test_unknown_symbol_is_not_found(client):
    assert client.get("/filings?symbol=NONE").json()["code"] == "company_not_found"
