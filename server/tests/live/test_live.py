from contextlib import ExitStack
from decimal import Decimal

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from quarterbell.core.publisher import LIVE_CHANNEL, publish_live_update
from quarterbell.earnings.models import EventStatus
from quarterbell.earnings.rules import build_calendar_item
from quarterbell.live.schemas import LiveEarnings
from quarterbell.main import create_app
from tests.account_support import cast_vote, create_device, create_user, update_event
from tests.factories import create_company, create_event


@pytest.fixture
def company(runtime):
    return create_company(runtime)


@pytest.fixture
def event(runtime, company):
    return create_event(runtime)


@pytest.fixture
def ana(runtime):
    return create_user(runtime)


@pytest.fixture
def connect(runtime):
    """Open a socket to a second API instance, so each update has to cross Redis."""
    with TestClient(create_app(runtime)) as other_client, ExitStack() as sockets:

        def connect(device=None):
            socket = sockets.enter_context(other_client.websocket_connect("/live"))
            socket.send_json({"type": "hello", "token": device.token if device else None})
            assert socket.receive_json() == {"type": "ready"}
            return socket

        yield connect


@pytest.fixture
def publish_earnings(runtime, company, event):
    message = LiveEarnings(items=[build_calendar_item(event, company)])
    return lambda: publish_live_update(runtime, "earnings", message)


def subscribe(socket, topic):
    socket.send_json({"type": "subscribe", "topic": topic})
    return socket.receive_json()


def receive_tally(socket):
    while (message := socket.receive_json())["type"] != "tally":
        pass
    return message["tally"]


def watch_tally(socket, event):
    """Subscribe and return the initial tally."""
    subscribe(socket, f"tally:{event.id}")
    return receive_tally(socket)


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_a_result_reaches_every_subscriber(connect, publish_earnings, event):
    sockets = [connect() for _ in range(3)]
    for socket in sockets:
        subscribe(socket, "earnings")

    publish_earnings()

    assert [socket.receive_json()["items"][0]["id"] for socket in sockets] == [event.id] * 3


def test_a_voter_receives_the_votes_of_others(client, runtime, connect, ana, event):
    cast_vote(client, ana, event, "beat")
    socket = connect(ana)
    watch_tally(socket, event)

    cast_vote(client, create_user(runtime, "ben@example.com"), event, "miss")

    tally = receive_tally(socket)
    assert (tally["beatPercent"], tally["choice"]) == (50, "beat")


def test_a_vote_reveals_the_split_to_the_voter_only(client, runtime, connect, ana, event):
    ana_socket, ben_socket = connect(ana), connect(create_user(runtime, "ben@example.com"))
    watch_tally(ana_socket, event)
    assert watch_tally(ben_socket, event)["beat"] is None

    cast_vote(client, ana, event, "beat")

    assert receive_tally(ana_socket)["beat"] == 1
    # Messages are ordered, so a tally for Ben would precede this reply.
    assert subscribe(ben_socket, "earnings")["type"] == "subscribed"


def test_a_result_reveals_the_split_to_a_guest(
    client, runtime, connect, publish_earnings, ana, event
):
    cast_vote(client, ana, event, "beat")
    socket = connect()
    assert watch_tally(socket, event)["beat"] is None

    update_event(runtime, event, status=EventStatus.REPORTED, eps_actual=Decimal("1.35"))
    publish_earnings()

    tally = receive_tally(socket)
    assert (tally["isClosed"], tally["beat"]) == (True, 1)


def test_an_account_deletion_updates_the_tally(client, runtime, connect, ana, event):
    ben = create_user(runtime, "ben@example.com")
    cast_vote(client, ana, event, "beat")
    cast_vote(client, ben, event, "miss")
    socket = connect(ana)
    watch_tally(socket, event)

    client.delete("/account", headers=ben.headers)

    assert receive_tally(socket)["miss"] == 0


def test_an_unsubscribed_topic_is_no_longer_delivered(connect, publish_earnings):
    socket, witness_socket = connect(), connect()
    subscribe(socket, "earnings")
    subscribe(witness_socket, "earnings")
    socket.send_json({"type": "unsubscribe", "topic": "earnings"})
    socket.receive_json()

    publish_earnings()
    witness_socket.receive_json()

    assert subscribe(socket, "earnings")["type"] == "subscribed"


@pytest.mark.parametrize(
    ("path", "body", "change"),
    [
        (
            "/favorites",
            {"additions": [{"symbol": "CROX", "addedAt": "2027-01-01T00:00:00Z"}]},
            "favorites",
        ),
        ("/alerts", {"additions": ["CROX"]}, "alerts"),
        ("/votes/CROX-2027-02-04", {"choice": "beat"}, "votes"),
    ],
)
def test_an_account_change_reaches_only_its_user(
    client, runtime, connect, ana, event, path, body, change
):
    tablet_socket = connect(create_device(runtime, ana.user_id))
    ben_socket = connect(create_user(runtime, "ben@example.com"))

    client.put(path, json=body, headers=ana.headers)

    assert tablet_socket.receive_json() == {"type": "account", "change": change}
    assert subscribe(ben_socket, "earnings")["type"] == "subscribed"


def test_sign_out_closes_only_that_device(client, runtime, connect, ana):
    phone_socket, tablet_socket = connect(ana), connect(create_device(runtime, ana.user_id))

    client.post("/auth/sign-out", headers=ana.headers)

    assert phone_socket.receive_json()["change"] == "session_revoked"
    assert receive_close_code(phone_socket) == 4401
    assert subscribe(tablet_socket, "earnings")["type"] == "subscribed"


def test_the_account_topic_of_another_user_is_refused(connect, ana):
    assert subscribe(connect(), f"account:{ana.user_id}")["code"] == "invalid_message"


def test_a_binary_frame_is_refused(connect):
    socket = connect()

    socket.send_bytes(b"\xff")

    assert socket.receive_json()["code"] == "invalid_message"


def test_a_connection_has_at_most_50_subscriptions(connect):
    socket = connect()

    replies = [subscribe(socket, f"tally:EVENT-{index}") for index in range(51)]

    assert (replies[49]["type"], replies[50]["code"]) == ("subscribed", "subscription_limit")


@pytest.mark.parametrize(
    ("first_message", "expected"),
    [
        ({"type": "hello", "token": "invalid"}, 4401),
        ({"type": "subscribe", "topic": "earnings"}, 1008),
    ],
)
def test_an_invalid_first_message_closes_the_socket(client, first_message, expected):
    with client.websocket_connect("/live") as socket:
        socket.send_json(first_message)

        assert receive_close_code(socket) == expected


def test_a_socket_is_told_to_retry_while_redis_is_down(client_without_redis):
    with client_without_redis.websocket_connect("/live") as socket:
        socket.send_json({"type": "hello"})

        assert receive_close_code(socket) == 1013


def test_updates_resume_after_the_redis_connection_drops(runtime, connect, publish_earnings):
    socket = connect()
    relay_name = runtime.build_redis_key(LIVE_CHANNEL)
    (relay,) = (client for client in runtime.redis.client_list() if client["name"] == relay_name)

    runtime.redis.client_kill_filter(_id=relay["id"])
    assert receive_close_code(socket) == 1013
    socket = connect()
    subscribe(socket, "earnings")
    publish_earnings()

    assert socket.receive_json()["type"] == "earnings"
