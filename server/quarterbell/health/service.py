from redis import RedisError
from sqlalchemy import select

from quarterbell.core.runtime import Runtime
from quarterbell.health.schemas import Readiness
from quarterbell.sync.models import SyncSuccess
from quarterbell.sync.resources import RESOURCES


def get_readiness(runtime: Runtime) -> Readiness:
    with runtime.sessions() as session:
        sync_times = {row.resource: row.finished_at for row in session.scalars(select(SyncSuccess))}
    return Readiness(
        is_redis_available=_is_redis_available(runtime),
        last_successful_syncs={name: sync_times.get(name) for name in RESOURCES},
    )


def _is_redis_available(runtime: Runtime) -> bool:
    try:
        return bool(runtime.redis.ping())
    except RedisError:
        return False
