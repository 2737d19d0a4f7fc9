"""The sync task and its schedule. Times are in exchange time."""

import structlog
from celery import shared_task
from celery.schedules import crontab
from redis import RedisError
from sqlalchemy.exc import OperationalError

from quarterbell.core.runtime import get_process_runtime
from quarterbell.core.task_queue import BACKGROUND_QUEUE, URGENT_QUEUE
from quarterbell.holidays.trading_days import is_trading_day
from quarterbell.market_data.client import open_provider
from quarterbell.sync.lock import SyncInProgressError
from quarterbell.sync.resources import RESOURCES
from quarterbell.sync.runner import run_sync

logger = structlog.get_logger()

SYNC_TASK_NAME = "sync_resource"
# Redis redelivers the task of a lost machine after one hour, so the expiry has to be longer.
DEFAULT_EXPIRY_SECONDS = 6 * 3600
HOURLY_EXPIRY_SECONDS = 3600


@shared_task(
    name=SYNC_TASK_NAME,
    autoretry_for=(OperationalError, RedisError),
    max_retries=5,
    retry_backoff=10,
    retry_jitter=False,
)
def sync_resource(resource_name: str, trading_days_only: bool = False) -> None:
    runtime = get_process_runtime()
    if trading_days_only and not is_trading_day(runtime.get_today()):
        return
    try:
        with open_provider(runtime) as provider:
            run_sync(runtime, provider, RESOURCES[resource_name])
    except SyncInProgressError:
        logger.info("sync_already_running", resource=resource_name)


def build_beat_entry(
    resource_name: str,
    schedule: crontab,
    *,
    trading_days_only: bool = False,
    expiry_seconds: int = DEFAULT_EXPIRY_SECONDS,
    queue: str = BACKGROUND_QUEUE,
) -> dict[str, object]:
    return {
        "task": SYNC_TASK_NAME,
        "schedule": schedule,
        "args": (resource_name, trading_days_only),
        # The expiry discards the backlog that accumulates while no worker is running.
        "options": {"expires": expiry_seconds, "queue": queue},
    }


BEAT_SCHEDULE = {
    "sync-companies": build_beat_entry("companies", crontab(minute=0, hour=2)),
    "sync-dividends": build_beat_entry("dividends", crontab(minute=0, hour=3)),
    "sync-transcripts": build_beat_entry("transcripts", crontab(minute=0, hour=4)),
    "sync-earnings": build_beat_entry("earnings", crontab(minute=0, hour="5,12,21")),
    "poll-actuals": build_beat_entry(
        "actuals", crontab(minute="*/5", hour="6-9,16-19"), expiry_seconds=300, queue=URGENT_QUEUE
    ),
    "sync-quotes-intraday": build_beat_entry(
        "quotes", crontab(minute=45, hour="9,12"), trading_days_only=True
    ),
    "sync-quotes-close": build_beat_entry(
        "quotes", crontab(minute=15, hour=16), trading_days_only=True
    ),
    "sync-ratings": build_beat_entry(
        "ratings",
        crontab(minute=0, hour="6-22"),
        trading_days_only=True,
        expiry_seconds=HOURLY_EXPIRY_SECONDS,
    ),
    "sync-filings": build_beat_entry(
        "filings",
        crontab(minute=30, hour="6-22"),
        trading_days_only=True,
        expiry_seconds=HOURLY_EXPIRY_SECONDS,
    ),
}
