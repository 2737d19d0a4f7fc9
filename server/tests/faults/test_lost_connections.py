"""Ends the test database's connections, as a PostgreSQL restart does."""

import psycopg
import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from dev.server.purchases import PURCHASE_OVERRIDES
from quarterbell.dividends.models import Dividend
from quarterbell.votes.models import Vote, VoteTally
from tests.account_support import cast_vote, create_user, get_error
from tests.factories import create_company, create_event
from tests.fake_provider import FakeProvider, load_rows

DIVIDENDS = [{"date": "2027-02-08", "amount": 0.26}]
FAVORITE_EDITS = {"additions": [{"symbol": "CROX", "addedAt": "2027-01-01T00:00:00Z"}]}
PURCHASE = {"store": "apple", "proof": '{"transactionId": "1", "expiresAt": "2027-02-10T15:00Z"}'}


@pytest.fixture
def ana(runtime, app):
    app.dependency_overrides.update(PURCHASE_OVERRIDES)
    create_company(runtime)
    return create_user(runtime)


def terminate_connections(runtime):
    with psycopg.connect(runtime.settings.database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND usename = current_user "
            "AND pid <> pg_backend_pid()"
        )


def terminate_connections_before_commit(runtime):
    event.listen(runtime.engine, "commit", lambda _: terminate_connections(runtime), once=True)


def test_acknowledged_vote_is_read_over_a_new_connection(runtime, client, ana):
    earnings_event = create_event(runtime)
    cast_vote(client, ana, earnings_event, "beat")

    terminate_connections(runtime)

    assert client.get(f"/tallies/{earnings_event.id}", headers=ana.headers).json()["beat"] == 1


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "/votes/CROX-2027-02-04", {"choice": "beat"}),
        ("PUT", "/favorites", FAVORITE_EDITS),
        ("POST", "/subscriptions", PURCHASE),
    ],
)
def test_write_whose_commit_fails_is_not_acknowledged(runtime, client, ana, method, path, body):
    create_event(runtime)
    terminate_connections_before_commit(runtime)

    response = client.request(method, path, json=body, headers=ana.headers)

    assert get_error(response) == (503, "service_unavailable")


def test_vote_that_is_resent_after_a_failed_commit_counts_once(runtime, client, ana):
    earnings_event = create_event(runtime)
    terminate_connections_before_commit(runtime)
    cast_vote(client, ana, earnings_event, "beat")

    cast_vote(client, ana, earnings_event, "beat")

    [tally] = load_rows(runtime, VoteTally)
    assert (tally.beat, len(load_rows(runtime, Vote))) == (1, 1)


@pytest.fixture
def interrupted_provider(runtime):
    """A provider whose sync has just lost its connections while it waited for a reply."""

    def reply_after_termination(_query):
        terminate_connections(runtime)
        return DIVIDENDS

    create_company(runtime)
    provider = FakeProvider(runtime)
    provider.replies["/stock/dividend"] = reply_after_termination
    with pytest.raises(OperationalError):
        provider.sync("dividends")
    return provider


def test_sync_that_lost_its_lock_writes_nothing(runtime, interrupted_provider):
    assert load_rows(runtime, Dividend) == []


def test_next_sync_recovers(interrupted_provider):
    interrupted_provider.replies["/stock/dividend"] = DIVIDENDS

    assert interrupted_provider.sync("dividends").changed_count == 1
