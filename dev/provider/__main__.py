"""Runs the market data stand-in: `python -m dev.provider --port N`."""

from typing import Annotated

import typer
import uvicorn

from dev.clock import get_dev_time
from dev.provider.app import create_provider_app


def serve_provider(
    port: Annotated[int, typer.Option()],
    api_key: Annotated[str, typer.Option(envvar="MARKET_DATA_API_KEY")],
) -> None:
    app = create_provider_app(api_key, get_dev_time)
    uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning")


typer.run(serve_provider)
