from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, func, select

from quarterbell.core.runtime import Runtime
from quarterbell.sync.context import SyncError


class SyncInProgressError(SyncError):
    pass


@contextmanager
def hold_sync_lock(runtime: Runtime, lock_name: str) -> Iterator[Connection]:
    """Hold an advisory lock, which PostgreSQL also releases when the process is killed.

    The lock lasts as long as the yielded connection.
    """
    with runtime.engine.begin() as connection:
        lock_key = func.hashtext(f"sync:{lock_name}")
        if not connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            raise SyncInProgressError(f"Another {lock_name} sync is in progress")
        yield connection
