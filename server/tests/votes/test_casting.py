from contextlib import closing
from datetime import date

from fastapi.testclient import TestClient

from quarterbell.accounts.auth import authenticate_token
from quarterbell.core.runtime import create_runtime
from quarterbell.main import create_app
from quarterbell.votes.casting import Ballot, cast_votes
from quarterbell.votes.models import VoteChoice
from tests.account_support import cast_vote, create_user, create_users, get_error, run_concurrently
from tests.factories import create_company, create_event


def build_ballot(runtime, device, event_id, choice=VoteChoice.BEAT):
    return Ballot(authenticate_token(runtime, device.token).session_id, event_id, choice)


def test_a_refused_ballot_does_not_affect_the_rest_of_its_batch(runtime):
    create_company(runtime)
    open_event, closed_event = create_event(runtime), create_event(runtime, date=date(2027, 1, 4))
    ana = create_user(runtime)
    event_ids = [closed_event.id, open_event.id, "NONE-2027-01-01"]

    closed, accepted, unknown = cast_votes(
        runtime, [build_ballot(runtime, ana, event_id) for event_id in event_ids]
    )

    assert (closed.code, accepted.beat, unknown.code) == ("voting_closed", 1, "event_not_found")


def test_a_batch_subtracts_only_the_votes_that_it_replaces(runtime):
    create_company(runtime)
    first, second = create_event(runtime), create_event(runtime, date=date(2027, 5, 4))
    ana, ben = create_users(runtime, 2)
    cast_votes(
        runtime, [build_ballot(runtime, ana, first.id), build_ballot(runtime, ben, second.id)]
    )

    tallies = cast_votes(
        runtime, [build_ballot(runtime, ana, second.id), build_ballot(runtime, ben, first.id)]
    )

    assert [tally.beat for tally in tallies] == [2, 2]


def test_two_processes_with_opposite_orders_keep_exact_tallies(runtime):
    create_company(runtime)
    events = [create_event(runtime, date=date(2027, 2, day)) for day in (1, 2, 3)]
    users = create_users(runtime, 10)
    ballots = [build_ballot(runtime, user, event.id) for user in users for event in events]

    batches = run_concurrently(
        lambda batch: cast_votes(runtime, batch), [ballots, ballots[::-1]] * 3
    )

    assert {tally.beat for tallies in batches for tally in tallies} == {10}


def test_a_signed_out_device_cannot_vote(client, runtime):
    create_company(runtime)
    ana = create_user(runtime)
    client.post("/auth/sign-out", headers=ana.headers)

    assert get_error(cast_vote(client, ana, create_event(runtime), "beat")) == (401, "unauthorized")


def test_a_database_outage_fails_each_vote_with_503(runtime, clock, closed_port):
    create_company(runtime)
    ana, event = create_user(runtime), create_event(runtime)
    settings = runtime.settings.model_copy(
        update={"database_url": f"postgresql://127.0.0.1:{closed_port}/none"}
    )

    with (
        closing(create_runtime(settings, clock)) as offline,
        TestClient(create_app(offline)) as client,
    ):
        errors = [get_error(cast_vote(client, ana, event, "beat")) for _ in range(2)]

    assert errors == [(503, "service_unavailable")] * 2
