import pytest

from tests.account_support import create_device, create_user
from tests.factories import create_company


@pytest.fixture
def ana(runtime):
    for symbol in ("CAKE", "CROX", "MOG.A"):
        create_company(runtime, symbol)
    return create_user(runtime)


def edit_alerts(client, device, **edits):
    return client.put("/alerts", json=edits, headers=device.headers).json()


def get_alerts(client, device):
    return client.get("/alerts", headers=device.headers).json()


def test_a_new_account_has_only_the_date_change_email_on(client, ana):
    assert get_alerts(client, ana) == {
        "symbols": [],
        "settings": {"alertAllFavorites": False, "eveningReminder": False, "dateChangeEmail": True},
        "rejected": [],
    }


def test_the_edits_of_two_devices_merge(client, runtime, ana):
    edit_alerts(client, ana, additions=["CAKE", "CROX"])

    edit_alerts(
        client, create_device(runtime, ana.user_id), additions=["mog-a", "MOG.A"], removals=["CAKE"]
    )

    assert get_alerts(client, ana)["symbols"] == ["CROX", "MOG.A"]


def test_an_omitted_setting_keeps_its_value(client, ana):
    edit_alerts(client, ana, settings={"eveningReminder": True})

    state = edit_alerts(client, ana, settings={"dateChangeEmail": False})

    assert state["settings"] == {
        "alertAllFavorites": False,
        "eveningReminder": True,
        "dateChangeEmail": False,
    }


def test_an_unknown_symbol_is_reported_without_failing_the_rest(client, ana):
    state = edit_alerts(client, ana, additions=["NONE", "CROX"])

    assert state["symbols"] == ["CROX"]
    assert state["rejected"] == [{"symbol": "NONE", "reason": "unknown_symbol"}]


def test_a_user_can_neither_read_nor_change_the_alerts_of_another(client, runtime, ana):
    ana_state = edit_alerts(client, ana, additions=["CROX", "CAKE"])
    ben = create_user(runtime, "ben@example.com")

    ben_state = edit_alerts(client, ben, removals=["CROX"], settings={"eveningReminder": True})

    assert ben_state["symbols"] == []
    assert get_alerts(client, ana) == ana_state
