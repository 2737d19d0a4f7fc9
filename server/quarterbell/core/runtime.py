"""The connections and clock that routes, tasks and commands pass to services."""

from dataclasses import dataclass
from datetime import date
from functools import cache
from typing import Annotated

from celery import Celery
from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis import Redis
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from quarterbell.core.clock import Clock, get_exchange_date, get_system_time
from quarterbell.core.database import create_database_engine
from quarterbell.core.task_queue import create_task_queue
from quarterbell.settings import Settings

REDIS_TIMEOUT_SECONDS = 1.0


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    clock: Clock
    engine: Engine
    sessions: sessionmaker[Session]
    redis: Redis
    task_queue: Celery

    def get_today(self) -> date:
        """Return the current date in exchange time."""
        return get_exchange_date(self.clock())

    def build_redis_key(self, *parts: str) -> str:
        return ":".join((self.settings.redis_key_prefix, *parts))

    def close(self) -> None:
        self.task_queue.close()
        self.redis.close()
        self.engine.dispose()


def create_runtime(settings: Settings, clock: Clock = get_system_time) -> Runtime:
    engine = create_database_engine(settings.database_url)
    return Runtime(
        settings=settings,
        clock=clock,
        engine=engine,
        sessions=sessionmaker(engine, expire_on_commit=False),
        redis=Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        ),
        task_queue=create_task_queue(settings),
    )


@cache
def get_process_runtime() -> Runtime:
    """Return the runtime that the environment configures, created once per process."""
    return create_runtime(Settings())


async def _get_request_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(_get_request_runtime)]
