"""Request rate limits shared by all API processes. A Redis failure rejects the request."""

import math
import time
from functools import cache
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItem
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import Redis

from quarterbell.core.errors import ApiError
from quarterbell.core.runtime import Runtime


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, limit: RateLimitItem, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit of {limit} exceeded; retry in {retry_after_seconds} seconds")
        self.headers = {"Retry-After": str(retry_after_seconds)}


@cache
def _get_limiter(redis: Redis, key_prefix: str) -> MovingWindowRateLimiter:
    storage = RedisStorage("redis://", connection_pool=redis.connection_pool, key_prefix=key_prefix)
    return MovingWindowRateLimiter(storage)


def enforce_rate_limit(runtime: Runtime, limit: RateLimitItem, *identifiers: str) -> None:
    """Count one request against `limit` for `identifiers`, or raise `RateLimitedError`."""
    limiter = _get_limiter(runtime.redis, runtime.build_redis_key("limits"))
    if not limiter.hit(limit, *identifiers):
        reset_time = limiter.get_window_stats(limit, *identifiers).reset_time
        raise RateLimitedError(limit, max(1, math.ceil(reset_time - time.time())))


async def _get_client_host(request: Request) -> str:
    """Behind a proxy, uvicorn takes this from X-Forwarded-For if it trusts the proxy."""
    return request.client.host if request.client else "unknown"


ClientHostDependency = Annotated[str, Depends(_get_client_host)]
