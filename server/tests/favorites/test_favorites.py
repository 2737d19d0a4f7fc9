import pytest

from quarterbell.favorites.models import Favorite
from tests.account_support import (
    count_rows,
    create_device,
    create_user,
    get_error,
    run_concurrently,
)
from tests.factories import create_company


@pytest.fixture
def ana(runtime):
    for symbol in ("AAPL", "CAKE", "CROX", "MOG.A"):
        create_company(runtime, symbol)
    return create_user(runtime)


def build_addition(symbol, day=1):
    return {"symbol": symbol, "addedAt": f"2027-01-{day:02d}T00:00:00Z"}


def edit_favorites(client, device, additions=(), removals=()):
    body = {"additions": additions, "removals": removals}
    return client.put("/favorites", json=body, headers=device.headers)


def list_symbols(client, device):
    items = client.get("/favorites", headers=device.headers).json()["items"]
    return {item["symbol"] for item in items}


def fill_favorites(client, runtime, device, count):
    symbols = [create_company(runtime, f"S{index}").symbol for index in range(count)]
    edit_favorites(client, device, [build_addition(symbol, day=9) for symbol in symbols])


def test_an_addition_is_stored_under_the_dot_form(client, ana):
    response = edit_favorites(client, ana, [build_addition("mog-a")])

    assert response.json() == {
        "items": [build_addition("MOG.A") | {"name": "MOG.A Inc"}],
        "rejected": [],
    }


def test_late_edits_of_an_offline_device_keep_those_of_another(client, runtime, ana):
    tablet = create_device(runtime, ana.user_id)
    edit_favorites(client, ana, [build_addition("AAPL"), build_addition("CAKE")])
    edit_favorites(client, ana, [build_addition("CROX", day=5)], removals=["AAPL"])

    edit_favorites(client, tablet, [build_addition("MOG.A", day=2)], removals=["CAKE"])

    assert list_symbols(client, ana) == {"CROX", "MOG.A"}


def test_a_duplicate_keeps_the_earliest_time(client, ana):
    for day in (5, 2, 8):
        response = edit_favorites(
            client, ana, [build_addition("CROX", day), build_addition("crox", 9)]
        )

    assert [item["addedAt"] for item in response.json()["items"]] == ["2027-01-02T00:00:00Z"]


def test_a_future_time_is_replaced_by_the_current_one(client, ana):
    response = edit_favorites(
        client, ana, [{"symbol": "CROX", "addedAt": "9999-12-31T23:59:59-12:00"}]
    )

    assert response.json()["items"][0]["addedAt"] == "2027-01-11T15:00:00Z"


def test_an_unknown_symbol_is_reported_without_failing_the_rest(client, ana):
    response = edit_favorites(client, ana, [build_addition("NONE"), build_addition("CROX")])

    assert response.json()["rejected"] == [{"symbol": "NONE", "reason": "unknown_symbol"}]
    assert list_symbols(client, ana) == {"CROX"}


def test_a_merge_over_200_keeps_the_account_then_the_earliest(client, runtime, ana):
    fill_favorites(client, runtime, ana, 199)

    merged = edit_favorites(
        client, ana, [build_addition("AAPL", 2), build_addition("CROX", 1), build_addition("S0", 3)]
    ).json()

    assert merged["rejected"] == [{"symbol": "AAPL", "reason": "limit_reached"}]
    assert len(merged["items"]) == 200


def test_a_removal_frees_space_in_the_same_request(client, runtime, ana):
    fill_favorites(client, runtime, ana, 200)

    edit_favorites(client, ana, [build_addition("CROX")], removals=["S0"])

    assert "CROX" in list_symbols(client, ana)


def test_concurrent_additions_respect_the_limit(client, runtime, ana):
    fill_favorites(client, runtime, ana, 199)

    run_concurrently(
        lambda symbol: edit_favorites(client, ana, [build_addition(symbol)]),
        ["AAPL", "CAKE", "CROX", "MOG.A"],
    )

    assert count_rows(runtime, Favorite) == 200


def test_a_user_can_neither_read_nor_remove_the_favorites_of_another(client, runtime, ana):
    ben = create_user(runtime, "ben@example.com")
    edit_favorites(client, ana, [build_addition("CROX")])

    edit_favorites(client, ben, [build_addition("CAKE")], removals=["CROX"])

    assert (list_symbols(client, ana), list_symbols(client, ben)) == ({"CROX"}, {"CAKE"})


@pytest.mark.parametrize(
    "addition",
    [
        build_addition("CR\x00OX"),
        {"symbol": "CROX", "addedAt": "0001-01-01T00:00:00+14:00"},
        {"symbol": "CROX", "addedAt": "2027-01-01T00:00:00"},
    ],
)
def test_a_malformed_addition_is_refused(client, ana, addition):
    assert get_error(edit_favorites(client, ana, [addition])) == (422, "invalid_request")
