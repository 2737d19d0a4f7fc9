"""Publishes live updates to the Redis channel that every API process subscribes to."""

import structlog
from pydantic import JsonValue
from redis import RedisError

from quarterbell.core.runtime import Runtime
from quarterbell.core.schemas import ApiModel

logger = structlog.get_logger()

LIVE_CHANNEL = "live"


class LiveUpdate(ApiModel):
    topic: str
    data: JsonValue


def publish_live_update(runtime: Runtime, topic: str, data: ApiModel | None = None) -> None:
    """Call after commit. Delivery is best effort, because clients refetch when they reconnect."""
    update = LiveUpdate(
        topic=topic, data=data.model_dump(mode="json", by_alias=True) if data else None
    )
    try:
        runtime.redis.publish(runtime.build_redis_key(LIVE_CHANNEL), update.model_dump_json())
    except RedisError:
        logger.warning("live_update_publish_failed")
