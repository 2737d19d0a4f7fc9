"""Runs the sync of one resource under its lock and records the success."""

from collections.abc import Callable
from dataclasses import dataclass

import structlog

from quarterbell.core.runtime import Runtime
from quarterbell.market_data.provider import MarketDataProvider
from quarterbell.sync.context import ProgressCallback, SyncContext, SyncError
from quarterbell.sync.lock import hold_sync_lock
from quarterbell.sync.models import SyncSuccess

logger = structlog.get_logger()


@dataclass(frozen=True)
class Resource:
    name: str
    sync: Callable[[SyncContext], None]
    # Set when the sync writes the same rows as another resource, whose lock it then takes.
    lock_name: str | None = None


@dataclass(frozen=True)
class SyncResult:
    changed_count: int
    skipped_count: int


def run_sync(
    runtime: Runtime,
    provider: MarketDataProvider,
    resource: Resource,
    report_progress: ProgressCallback | None = None,
) -> SyncResult:
    """Raise `SyncError` when the sync fails, or when another process is running it."""
    with hold_sync_lock(runtime, resource.lock_name or resource.name) as lock_connection:
        context = SyncContext(runtime, provider, report_progress, lock_connection)
        resource.sync(context)
        if context.skipped_count and not context.fetched_count:
            raise SyncError(f"Every request failed: {context.last_failure}")
        context.check_lock()
        with runtime.sessions.begin() as session:
            session.merge(SyncSuccess(resource=resource.name, finished_at=runtime.clock()))
    result = SyncResult(context.changed_count, context.skipped_count)
    logger.info("sync_finished", resource=resource.name, **vars(result))
    return result
