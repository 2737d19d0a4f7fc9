"""The Redis cache of public GET responses.

An entry is valid while it carries the current generation token. A sync replaces the token, which
invalidates all entries at once, including those whose query was still running. The concurrent
requests of one process that miss the same entry share one render.
"""

import gzip
import hashlib
import secrets
from collections.abc import Awaitable, Callable, Coroutine
from contextlib import suppress
from http import HTTPStatus
from typing import Any, cast

import structlog
from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from redis import RedisError
from redis.asyncio import Redis

from quarterbell.core.runtime import Runtime
from quarterbell.core.single_flight import SingleFlight

logger = structlog.get_logger()

# Bounds staleness when an invalidation could not reach Redis.
ENTRY_TTL_SECONDS = 300
GENERATION_KEY = "responses:generation"
COMPRESSION_LEVEL = 5

RouteHandler = Callable[[Request], Awaitable[Response]]


def invalidate_cached_responses(runtime: Runtime) -> None:
    """Call after committing a change to data that a `CachedRoute` serves."""
    try:
        runtime.redis.set(runtime.build_redis_key(GENERATION_KEY), secrets.token_hex(8))
    except RedisError:
        logger.warning("response_cache_invalidation_failed")


class CachedRoute(APIRoute):
    """Route class for JSON responses that depend only on the URL, synced data and the date."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handler = super().get_route_handler()

        async def handle_cached_request(request: Request) -> Response:
            return _build_response(request, await _load_compressed_body(request, handler))

        return handle_cached_request


async def _load_compressed_body(request: Request, handler: RouteHandler) -> bytes:
    runtime: Runtime = request.app.state.runtime
    redis: Redis = request.app.state.async_redis
    url_digest = hashlib.sha256(request.scope["raw_path"] + b"?" + request.scope["query_string"])
    entry_key = runtime.build_redis_key(
        "responses", runtime.get_today().isoformat(), url_digest.hexdigest()
    )
    renders: SingleFlight[bytes] = request.app.state.response_renders
    try:
        values = await redis.mget(runtime.build_redis_key(GENERATION_KEY), entry_key)
    except RedisError:
        return await renders.run_once(entry_key, lambda: _render_compressed_body(request, handler))

    generation, entry = cast(list[bytes | None], values)
    entry_prefix = (generation or b"") + b":"
    if entry is not None and entry.startswith(entry_prefix):
        return entry.removeprefix(entry_prefix)

    async def render_entry() -> bytes:
        body = await _render_compressed_body(request, handler)
        with suppress(RedisError):
            await redis.set(entry_key, entry_prefix + body, ex=ENTRY_TTL_SECONDS)
        return body

    # A request that follows an invalidation must not share a render that preceded it.
    return await renders.run_once((entry_key, generation), render_entry)


async def _render_compressed_body(request: Request, handler: RouteHandler) -> bytes:
    response = await handler(request)
    return await run_in_threadpool(gzip.compress, response.body, COMPRESSION_LEVEL, mtime=0)


def _build_response(request: Request, compressed_body: bytes) -> Response:
    # The gzip trailer is the CRC-32 and length of the uncompressed body.
    etag = f'W/"{compressed_body[-8:].hex()}"'
    headers = {"ETag": etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if etag in request.headers.get("if-none-match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" in request.headers.get("accept-encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(compressed_body, headers=headers, media_type="application/json")
    return Response(
        gzip.decompress(compressed_body), headers=headers, media_type="application/json"
    )
