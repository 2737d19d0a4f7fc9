import subprocess
import sys
from threading import Barrier

import pytest

from quarterbell.core.response_cache import GENERATION_KEY
from quarterbell.sync.context import CONCURRENT_REQUEST_COUNT, SyncError
from quarterbell.sync.lock import SyncInProgressError, hold_sync_lock
from quarterbell.sync.models import SyncSuccess
from tests.factories import create_company
from tests.fake_provider import FAULTS, FakeProvider, load_rows

DIVIDENDS = [{"date": "2027-02-08", "amount": 0.26}]
LOCK_HOLDER_SCRIPT = """
import sys
from quarterbell.core.runtime import get_process_runtime
from quarterbell.sync.lock import hold_sync_lock
with hold_sync_lock(get_process_runtime(), "dividends"):
    print("locked", flush=True)
    sys.stdin.read()
"""


@pytest.fixture
def provider(runtime):
    create_company(runtime)
    provider = FakeProvider(runtime)
    provider.replies["/stock/dividend"] = DIVIDENDS
    return provider


def test_second_sync_of_a_resource_is_refused(provider, runtime):
    with hold_sync_lock(runtime, "dividends"), pytest.raises(SyncInProgressError):
        provider.sync("dividends")


def test_actuals_poll_is_refused_during_an_earnings_sync(provider, runtime):
    with hold_sync_lock(runtime, "earnings"), pytest.raises(SyncInProgressError):
        provider.sync("actuals")


def test_other_resources_sync_at_the_same_time(provider, runtime):
    with hold_sync_lock(runtime, "earnings"):
        assert provider.sync("dividends").changed_count == 1


def test_lock_of_a_killed_process_is_released(provider, runtime, environment):
    with subprocess.Popen(
        [sys.executable, "-c", LOCK_HOLDER_SCRIPT], stdin=subprocess.PIPE, stdout=subprocess.PIPE
    ) as process:
        assert process.stdout.readline() == b"locked\n"
        process.kill()
    with runtime.engine.begin() as connection:
        # Blocks until PostgreSQL notices the closed connection.
        connection.exec_driver_sql("SET LOCAL lock_timeout = '5s'")
        connection.exec_driver_sql("SELECT pg_advisory_xact_lock(hashtext('sync:dividends'))")

    assert provider.sync("dividends").changed_count == 1


def test_one_failed_symbol_is_skipped(provider, runtime):
    create_company(runtime, "AAPL")
    provider.replies["/stock/dividend"] = lambda query: (
        FAULTS["403"](query) if query["symbol"] == "AAPL" else DIVIDENDS
    )

    result = provider.sync("dividends")

    assert (result.changed_count, result.skipped_count) == (1, 1)


@pytest.mark.parametrize("fault", FAULTS)
def test_failed_sync_records_no_success_and_the_next_one_recovers(provider, runtime, fault):
    provider.replies["/stock/dividend"] = FAULTS[fault]
    with pytest.raises(SyncError):
        provider.sync("dividends")
    assert load_rows(runtime, SyncSuccess) == []

    provider.replies["/stock/dividend"] = DIVIDENDS

    assert provider.sync("dividends").changed_count == 1


def test_outage_stops_the_sync_early(provider):
    provider.replies["/calendar/earnings"] = FAULTS["403"]

    with pytest.raises(SyncError, match="20 consecutive"):
        provider.sync("earnings")

    assert len(provider.requests) < 30


def test_requests_run_concurrently(provider, runtime):
    for number in range(CONCURRENT_REQUEST_COUNT - 1):
        create_company(runtime, f"A{number}")
    barrier = Barrier(CONCURRENT_REQUEST_COUNT, timeout=5)

    def reply_when_all_have_arrived(_query):
        barrier.wait()
        return DIVIDENDS

    provider.replies["/stock/dividend"] = reply_when_all_have_arrived

    assert provider.sync("dividends").changed_count == CONCURRENT_REQUEST_COUNT


def test_unchanged_data_keeps_the_response_cache(provider, runtime):
    provider.sync("dividends")
    generation = runtime.redis.get(runtime.build_redis_key(GENERATION_KEY))

    provider.sync("dividends")

    assert runtime.redis.get(runtime.build_redis_key(GENERATION_KEY)) == generation


def test_readiness_reports_the_last_success_of_each_resource(provider, client):
    provider.sync("dividends")

    syncs = client.get("/health/ready").json()["lastSuccessfulSyncs"]

    assert (syncs["dividends"], syncs["quotes"]) == ("2027-01-11T15:00:00Z", None)
