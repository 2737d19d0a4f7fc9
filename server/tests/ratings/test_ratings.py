from base64 import urlsafe_b64encode
from datetime import datetime

import pytest

from tests.factories import create_company
from tests.fake_provider import FakeProvider


def build_row(firm, day, action, from_grade="Hold"):
    return {
        "company": firm,
        "gradeTime": int(datetime.fromisoformat(f"{day}T00:00Z").timestamp()),
        "action": action,
        "fromGrade": from_grade,
        "toGrade": "Buy",
    }


ROWS_BY_SYMBOL = {
    "CROX": [
        build_row("Alder & Finch", "2027-01-11", "up"),
        build_row("Alder & Finch", "2027-01-11", "up"),
        build_row("Fenwick Row", "2027-01-04", "init", from_grade=""),
    ],
    "AAPL": [build_row("Kestrel Point", "2027-01-08", "down")],
}


@pytest.fixture(autouse=True)
def provider(runtime):
    create_company(runtime, "CROX", name="Crocs")
    create_company(runtime, "AAPL", name="Apple")
    provider = FakeProvider(runtime)
    provider.replies["/stock/upgrade-downgrade"] = lambda query: ROWS_BY_SYMBOL[query["symbol"]]
    provider.sync("ratings")
    return provider


def list_actions(client, query):
    return [item["action"] for item in client.get(f"/ratings?{query}").json()["items"]]


def test_item_has_the_company_name_the_utc_date_and_a_null_empty_grade(client):
    [item] = client.get("/ratings?action=init").json()["items"]

    assert (item["name"], item["date"], item["fromGrade"]) == ("Crocs", "2027-01-04", None)


def test_repeated_sync_adds_no_duplicates(provider):
    assert provider.sync("ratings").changed_count == 0


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("", ["up", "down", "init"]),
        ("symbol=crox", ["up", "init"]),
        ("symbols=AAPL", ["down"]),
        ("action=up", ["up"]),
        ("search=apple", ["down"]),
        ("search=alder+finch", ["up"]),
        ("search=%25", []),
    ],
)
def test_feed_is_filtered_and_newest_first(client, query, expected):
    assert list_actions(client, query) == expected


def test_cursor_continues_the_feed(client):
    cursor = client.get("/ratings?limit=1").json()["nextCursor"]

    assert list_actions(client, f"cursor={cursor}") == ["down", "init"]


def test_cursor_with_an_extreme_offset_is_not_a_server_error(client):
    cursor = urlsafe_b64encode(b'["0001-01-01T00:00:00+23:59", "a"]').decode()

    assert client.get(f"/ratings?cursor={cursor}").status_code < 500


def test_weekly_counts_start_on_monday(client):
    assert client.get("/ratings/weekly-counts").json() == {
        "weekStart": "2027-01-11",
        "upgradeCount": 1,
        "downgradeCount": 0,
    }


def test_ratings_older_than_one_year_are_pruned(provider, clock, client):
    clock.advance(days=365)

    provider.sync("ratings")

    assert list_actions(client, "") == ["up"]


def test_unknown_symbol_is_not_found(client):
    assert client.get("/ratings?symbol=NONE").json()["code"] == "company_not_found"
