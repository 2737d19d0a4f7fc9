from datetime import date, datetime
from functools import partial

import pytest

from quarterbell.core.clock import EXCHANGE_TIME_ZONE
from quarterbell.earnings.models import EventStatus
from quarterbell.votes.models import Vote, VoteTally
from tests.account_support import (
    cast_vote,
    count_rows,
    create_user,
    create_users,
    get_error,
    run_concurrently,
    update_event,
)
from tests.factories import create_company, create_event, store_row


@pytest.fixture(autouse=True)
def company(runtime):
    return create_company(runtime)


@pytest.fixture
def event(runtime):
    return create_event(runtime)


@pytest.fixture
def ana(runtime):
    return create_user(runtime)


def set_exchange_time(clock, text):
    clock.now = datetime.fromisoformat(text).replace(tzinfo=EXCHANGE_TIME_ZONE)


def get_split(client, event, device=None):
    tally = client.get(f"/tallies/{event.id}", headers=device.headers if device else {}).json()
    return tally["beat"], tally["miss"], tally["beatPercent"]


def assert_tally_matches_votes(runtime, event):
    with runtime.sessions() as session:
        tally = session.get_one(VoteTally, event.id)
    assert [tally.beat, tally.miss] == [
        count_rows(runtime, Vote, Vote.event_id == event.id, Vote.choice == choice)
        for choice in ("beat", "miss")
    ]


def test_a_vote_returns_the_split(client, ana, event):
    assert cast_vote(client, ana, event, "beat").json() == {
        "eventId": event.id,
        "beat": 1,
        "miss": 0,
        "beatPercent": 100,
        "choice": "beat",
        "isClosed": False,
    }


def test_a_changed_vote_moves_between_the_counts(client, ana, event):
    cast_vote(client, ana, event, "beat")
    cast_vote(client, ana, event, "miss")

    assert get_split(client, event, ana) == (0, 1, 0)


def test_a_repeated_vote_counts_once(client, ana, event):
    cast_vote(client, ana, event, "beat")
    cast_vote(client, ana, event, "beat")

    assert get_split(client, event, ana) == (1, 0, 100)


def test_the_split_is_withheld_from_guests_and_users_who_have_not_voted(
    client, runtime, ana, event
):
    ben = create_user(runtime, "ben@example.com")
    cast_vote(client, ana, event, "beat")

    assert get_split(client, event) == get_split(client, event, ben) == (None, None, None)


def test_everyone_sees_the_final_split_after_the_cutoff(client, clock, ana, event):
    cast_vote(client, ana, event, "beat")
    set_exchange_time(clock, "2027-02-04 16:05")

    tally = client.get(f"/tallies/{event.id}").json()

    assert (tally["isClosed"], tally["beat"], tally["choice"]) == (True, 1, None)


def test_a_closed_event_without_votes_has_no_percentage(client, clock, event):
    set_exchange_time(clock, "2027-02-04 16:05")

    assert get_split(client, event) == (0, 0, None)


@pytest.mark.parametrize(("beat", "miss", "expected"), [(1, 7, 13), (29, 171, 15), (2, 1, 67)])
def test_the_percentage_rounds_half_up(client, runtime, ana, event, beat, miss, expected):
    store_row(runtime, VoteTally(event_id=event.id, beat=beat - 1, miss=miss))

    assert cast_vote(client, ana, event, "beat").json()["beatPercent"] == expected


@pytest.mark.parametrize(
    ("session", "cutoff"),
    [
        ("bmo", "2027-02-04 09:30"),
        ("unknown", "2027-02-04 09:30"),
        ("amc", "2027-02-04 16:00"),
        ("amc", "2026-11-27 13:00"),
        ("amc", "2027-02-06 16:00"),
    ],
)
def test_voting_closes_exactly_at_the_cutoff(client, runtime, clock, ana, session, cutoff):
    event = create_event(runtime, date=date.fromisoformat(cutoff[:10]), session=session)
    set_exchange_time(clock, cutoff)

    clock.advance(seconds=-1)
    assert cast_vote(client, ana, event, "beat").status_code == 200
    clock.advance(seconds=1)
    assert get_error(cast_vote(client, ana, event, "miss")) == (409, "voting_closed")


@pytest.mark.parametrize("status", [EventStatus.REPORTED, EventStatus.CANCELLED])
def test_only_a_scheduled_event_accepts_votes(client, runtime, ana, event, status):
    update_event(runtime, event, status=status)

    assert get_error(cast_vote(client, ana, event, "beat")) == (409, "voting_closed")


@pytest.mark.parametrize(("event_id", "expected"), [("NONE-2027-01-01", 404), ("a%00b", 422)])
def test_an_unknown_event_id_is_refused(client, ana, event_id, expected):
    vote = client.put(f"/votes/{event_id}", json={"choice": "beat"}, headers=ana.headers)

    assert vote.status_code == client.get(f"/tallies/{event_id}").status_code == expected


def test_a_vote_is_stored_while_redis_is_down(client_without_redis, ana, event):
    cast_vote(client_without_redis, ana, event, "miss")

    assert get_split(client_without_redis, event, ana) == (0, 1, 0)


def test_200_concurrent_voters_leave_an_exact_tally(client, runtime, event):
    votes = list(
        zip(create_users(runtime, 200), ["beat", "beat", "beat", "miss"] * 50, strict=True)
    )

    run_concurrently(lambda vote: cast_vote(client, vote[0], event, vote[1]), votes)

    assert get_split(client, event, votes[0][0]) == (150, 50, 75)
    assert_tally_matches_votes(runtime, event)


def test_concurrent_changes_by_one_user_count_once(client, runtime, ana, event):
    run_concurrently(lambda choice: cast_vote(client, ana, event, choice), ["beat", "miss"] * 15)

    assert count_rows(runtime, Vote) == 1
    assert_tally_matches_votes(runtime, event)


def test_tallies_stay_exact_under_concurrent_changes_and_deletions(client, runtime, event):
    events = [event, create_event(runtime, date=date(2027, 5, 4))]
    users = create_users(runtime, 20)
    requests = []
    for index, user in enumerate(users):
        for event in events:
            cast_vote(client, user, event, "beat")
            requests.append(partial(cast_vote, client, user, event, "miss"))
        if index % 2:
            requests.append(partial(client.delete, "/account", headers=user.headers))

    responses = run_concurrently(lambda send_request: send_request(), requests)

    assert {response.status_code for response in responses} <= {200, 204, 401}
    for event in events:
        assert get_split(client, event, users[0]) == (0, 10, 0)
        assert_tally_matches_votes(runtime, event)
