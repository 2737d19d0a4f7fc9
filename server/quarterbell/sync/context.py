"""What a resource's sync function uses to fetch concurrently and to store in batches."""

from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from typing import TypeVar

import structlog
from sqlalchemy import ColumnElement, Connection, delete, event, select
from sqlalchemy.orm import Session

from quarterbell.companies.models import IS_COVERED, SIZE_ORDER, Company
from quarterbell.core.database import Base
from quarterbell.core.response_cache import invalidate_cached_responses
from quarterbell.core.runtime import Runtime
from quarterbell.market_data.provider import MarketDataProvider, ProviderError

logger = structlog.get_logger()

BATCH_SIZE = 100
CONCURRENT_REQUEST_COUNT = 8
# This many failures in sequence indicate an outage, or an endpoint outside the provider plan.
MAX_CONSECUTIVE_FAILURE_COUNT = 20

KeyT = TypeVar("KeyT")
ResultT = TypeVar("ResultT")

# Receives the completed count and the total count of the current step.
ProgressCallback = Callable[[int, int], None]


class SyncError(Exception):
    """The sync did not complete. The batches that it committed are valid and remain."""


@dataclass
class SyncContext:
    runtime: Runtime
    provider: MarketDataProvider
    report_progress: ProgressCallback | None = None
    lock_connection: Connection | None = None
    changed_count: int = 0
    fetched_count: int = 0
    skipped_count: int = 0
    last_failure: str = ""
    _consecutive_failure_count: int = 0

    def split_into_batches(
        self, keys: Sequence[KeyT], batch_size: int = BATCH_SIZE
    ) -> Iterator[Sequence[KeyT]]:
        """Yield `keys` in batches, which bound memory use, and report progress after each."""
        for start_index in range(0, len(keys), batch_size):
            yield keys[start_index : start_index + batch_size]
            if self.report_progress:
                self.report_progress(min(start_index + batch_size, len(keys)), len(keys))

    def iterate_symbol_batches(self) -> Iterator[Sequence[str]]:
        """Yield the covered symbols in batches, largest company first."""
        query = select(Company.symbol).where(IS_COVERED).order_by(SIZE_ORDER, Company.symbol)
        with self.runtime.sessions() as session:
            symbols = session.scalars(query).all()
        return self.split_into_batches(symbols)

    def fetch_all(
        self, keys: Sequence[KeyT], fetch: Callable[[KeyT], ResultT]
    ) -> dict[KeyT, ResultT]:
        """Call `fetch` for each key concurrently. A key whose call fails is logged and omitted."""
        results = {}
        executor = ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT)
        try:
            for key, future in [(key, executor.submit(fetch, key)) for key in keys]:
                try:
                    results[key] = future.result()
                except ProviderError as error:
                    self._record_failure(key, error)
                else:
                    self.fetched_count += 1
                    self._consecutive_failure_count = 0
        finally:
            executor.shutdown(cancel_futures=True)
        return results

    def check_lock(self) -> None:
        """Raise `OperationalError` if the lock was lost, as in a PostgreSQL restart."""
        if self.lock_connection:
            self.lock_connection.execute(select(1))

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commit on exit, then invalidate cached responses if an ORM object changed."""
        self.check_lock()
        initial_count = self.changed_count
        with self.runtime.sessions.begin() as session:
            event.listen(session, "before_flush", self._count_changes)
            yield session
        if self.changed_count > initial_count:
            invalidate_cached_responses(self.runtime)

    def delete_rows(self, model: type[Base], condition: ColumnElement[bool]) -> None:
        with self.begin_transaction() as session:
            self.changed_count += (
                session.connection().execute(delete(model).where(condition)).rowcount
            )

    def _count_changes(self, session: Session, *_arguments: object) -> None:
        modified_count = sum(map(session.is_modified, session.dirty))
        self.changed_count += len(session.new) + len(session.deleted) + modified_count

    def _record_failure(self, key: object, error: ProviderError) -> None:
        logger.warning("sync_item_skipped", key=str(key), reason=str(error))
        self.skipped_count += 1
        self.last_failure = str(error)
        self._consecutive_failure_count += 1
        if self._consecutive_failure_count >= MAX_CONSECUTIVE_FAILURE_COUNT:
            raise SyncError(f"{MAX_CONSECUTIVE_FAILURE_COUNT} consecutive requests failed: {error}")
