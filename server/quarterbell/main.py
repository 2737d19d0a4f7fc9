"""The API application factory."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from redis.asyncio import BlockingConnectionPool, Redis
from uvicorn.config import STARTUP_FAILURE

from quarterbell.core.body_limit import BodyLimitMiddleware
from quarterbell.core.errors import ErrorBody, register_error_handlers
from quarterbell.core.logs import configure_logging
from quarterbell.core.request_log import RequestLogMiddleware
from quarterbell.core.response_cache import COMPRESSION_LEVEL
from quarterbell.core.runtime import REDIS_TIMEOUT_SECONDS, Runtime, get_process_runtime
from quarterbell.core.single_flight import SingleFlight
from quarterbell.features import list_routers
from quarterbell.settings import exit_on_invalid_settings


@asynccontextmanager
async def _connect_async_redis(app: FastAPI) -> AsyncIterator[None]:
    # The default pool fails each request beyond its size, which would bypass the cache in a burst.
    pool = BlockingConnectionPool.from_url(
        app.state.runtime.settings.redis_url,
        timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    async with Redis.from_pool(pool) as redis:
        app.state.async_redis = redis
        yield


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def build_api() -> FastAPI:
    """Build the routes and middleware, which requires no settings."""
    app = FastAPI(
        title="Quarterbell",
        version=version("quarterbell"),
        lifespan=_connect_async_redis,
        generate_unique_id_function=_get_operation_id,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
    )
    app.add_middleware(BodyLimitMiddleware)
    # For per-user responses. Cached responses are stored compressed and pass through.
    app.add_middleware(GZipMiddleware, minimum_size=1000, compresslevel=COMPRESSION_LEVEL)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in list_routers():
        app.include_router(router)
    return app


def create_app(runtime: Runtime | None = None) -> FastAPI:
    """Without `runtime`, the environment configures the connections and the logs."""
    app = build_api()
    if runtime is None:
        # uvicorn restarts a worker process that exits with any other status.
        with exit_on_invalid_settings(STARTUP_FAILURE):
            configure_logging()
            runtime = get_process_runtime()
        # A full collection would otherwise scan every imported object and pause a request.
        gc.freeze()
    app.state.runtime = runtime
    app.state.response_renders = SingleFlight[bytes]()
    return app
