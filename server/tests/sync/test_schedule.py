from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from celery.schedules import crontab

from quarterbell.core.task_queue import URGENT_QUEUE
from quarterbell.sync import tasks
from quarterbell.sync.lock import hold_sync_lock
from quarterbell.sync.models import SyncSuccess
from quarterbell.sync.resources import RESOURCES
from tests.fake_provider import load_rows


@pytest.fixture(autouse=True)
def _use_test_runtime(runtime, monkeypatch):
    monkeypatch.setattr(tasks, "get_process_runtime", lambda: runtime)


def list_entries(resource_name):
    return [entry for entry in tasks.BEAT_SCHEDULE.values() if entry["args"][0] == resource_name]


def list_utc_run_times(runtime, resource_name, day):
    """Step Celery's own scheduler through `day` in five-minute intervals."""
    start = datetime.fromisoformat(day).replace(tzinfo=UTC)
    run_times = []
    for entry in list_entries(resource_name):
        template = entry["schedule"]
        schedule = crontab(template.minute, template.hour, app=runtime.task_queue)
        last_run = start.astimezone(runtime.task_queue.timezone)
        for step in range(1, 24 * 12):
            with time_machine.travel(now := start + timedelta(minutes=5 * step), tick=False):
                if schedule.is_due(last_run).is_due:
                    last_run = schedule.now()
                    run_times.append(f"{now:%H:%M}")
    return sorted(run_times)


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        ("2027-03-12", ["14:45", "17:45", "21:15"]),
        ("2027-03-15", ["13:45", "16:45", "20:15"]),
        ("2027-11-05", ["13:45", "16:45", "20:15"]),
        ("2027-11-08", ["14:45", "17:45", "21:15"]),
    ],
)
def test_quote_refreshes_follow_daylight_saving_time(runtime, day, expected):
    assert list_utc_run_times(runtime, "quotes", day) == expected


@pytest.mark.parametrize("resource_name", ["quotes", "filings", "ratings"])
@pytest.mark.parametrize(
    ("day", "expected_count"), [("2027-01-18", 0), ("2027-01-16", 0), ("2026-11-27", 1)]
)
def test_market_syncs_run_only_on_trading_days(runtime, clock, resource_name, day, expected_count):
    clock.now = datetime.fromisoformat(f"{day}T17:45Z")

    tasks.sync_resource(*list_entries(resource_name)[0]["args"])

    assert len(load_rows(runtime, SyncSuccess)) == expected_count


def test_task_skips_a_sync_that_is_already_running(runtime):
    with hold_sync_lock(runtime, "dividends"):
        tasks.sync_resource("dividends")

    assert load_rows(runtime, SyncSuccess) == []


def test_schedule_names_only_registered_resources():
    assert {entry["args"][0] for entry in tasks.BEAT_SCHEDULE.values()} <= set(RESOURCES)


def test_only_the_actuals_poll_is_urgent():
    entries = tasks.BEAT_SCHEDULE.values()

    urgent_entries = [entry for entry in entries if entry["options"]["queue"] == URGENT_QUEUE]

    assert urgent_entries == list_entries("actuals")
