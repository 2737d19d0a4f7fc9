"""The one Redis subscription of an API process."""

import asyncio

import structlog
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis

from quarterbell.core.publisher import LIVE_CHANNEL, LiveUpdate
from quarterbell.core.runtime import REDIS_TIMEOUT_SECONDS, Runtime
from quarterbell.live.hub import Hub

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15


async def relay_updates_forever(runtime: Runtime, hub: Hub) -> None:
    while True:
        try:
            await _relay_updates(runtime, hub)
        except (RedisError, OSError) as error:
            if hub.is_receiving.is_set():
                logger.warning("live_subscription_lost", error_type=type(error).__name__)
            hub.is_receiving.clear()
            hub.close_connections()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _relay_updates(runtime: Runtime, hub: Hub) -> None:
    redis = Redis.from_url(
        runtime.settings.redis_url,
        client_name=runtime.build_redis_key(LIVE_CHANNEL),
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_keepalive=True,
        health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
    )
    async with redis, redis.pubsub() as pubsub:
        await pubsub.subscribe(runtime.build_redis_key(LIVE_CHANNEL))
        while True:
            match await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                case {"type": "subscribe"}:
                    # redis-py also resubscribes by itself, after a gap in which updates are lost.
                    hub.close_connections()
                    hub.is_receiving.set()
                case {"type": "message", "data": data}:
                    _dispatch_payload(hub, data)


def _dispatch_payload(hub: Hub, payload: bytes) -> None:
    try:
        hub.dispatch_update(LiveUpdate.model_validate_json(payload))
    except ValidationError:
        # Processes of two releases share the channel during a deployment.
        logger.warning("live_update_invalid")
