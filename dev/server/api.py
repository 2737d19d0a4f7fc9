"""The development API entry: the release application with stand-ins handed in."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import get_dev_time
from dev.server import market_routes
from dev.server.purchases import PURCHASE_OVERRIDES
from quarterbell.core.logs import configure_logging
from quarterbell.core.runtime import create_runtime
from quarterbell.main import create_app
from quarterbell.settings import Settings


def create_dev_app() -> FastAPI:
    configure_logging()
    app = create_app(create_runtime(Settings(), get_dev_time))
    app.dependency_overrides.update(PURCHASE_OVERRIDES)
    app.include_router(market_routes.router)
    # The browser preview is served from another loopback port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(127\.0\.0\.1|localhost):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
