"""Loads the sample data through the real syncs: `python -m dev.server.seed calendar|research`."""

import time
from contextlib import closing
from dataclasses import replace
from datetime import timedelta

import psycopg
import typer
from psycopg import sql
from sqlalchemy import make_url

from dev.clock import get_dev_time
from quarterbell.core.clock import get_exchange_date
from quarterbell.core.logs import configure_logging
from quarterbell.core.migrations import upgrade_database
from quarterbell.core.runtime import Runtime, create_runtime
from quarterbell.earnings.sync import list_dates, sync_earnings_dates
from quarterbell.market_data.client import open_provider
from quarterbell.settings import Settings
from quarterbell.sync.context import SyncContext
from quarterbell.sync.lock import SyncInProgressError
from quarterbell.sync.models import SyncSuccess
from quarterbell.sync.resources import RESOURCES
from quarterbell.sync.runner import run_sync

CALENDAR_RESOURCES = ("companies", "earnings")

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("calendar")
def seed_calendar() -> None:
    """Create and migrate the database, then sync companies and earnings once a day."""
    settings = Settings()
    _create_database_if_absent(settings.database_url)
    upgrade_database(settings.database_url)
    with closing(create_runtime(settings, get_dev_time)) as runtime:
        _sync_once_a_day(runtime, "companies")
        if _find_last_success(runtime, "earnings") is None:
            _sync_first_announced_dates(runtime)
        _sync_once_a_day(runtime, "earnings")


@app.command("research")
def seed_research() -> None:
    """Sync every other resource once a day."""
    with closing(create_runtime(Settings(), get_dev_time)) as runtime:
        for name in RESOURCES:
            if name not in CALENDAR_RESOURCES:
                _sync_once_a_day(runtime, name)


def _create_database_if_absent(database_url: str) -> None:
    url = make_url(database_url)
    server_url = url.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(server_url, autocommit=True) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if url.database and not connection.execute(query, [url.database]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(url.database)))


def _find_last_success(runtime: Runtime, name: str) -> SyncSuccess | None:
    with runtime.sessions() as session:
        return session.get(SyncSuccess, name)


def _sync_once_a_day(runtime: Runtime, name: str) -> None:
    success = _find_last_success(runtime, name)
    if success and get_exchange_date(success.finished_at) == runtime.get_today():
        return
    start_time = time.monotonic()
    try:
        with open_provider(runtime) as provider:
            run_sync(runtime, provider, RESOURCES[name])
    except SyncInProgressError:
        typer.echo(f"Sample {name} are being loaded by another process")
    else:
        typer.echo(f"Loaded sample {name} in {time.monotonic() - start_time:.1f} s")


def _sync_first_announced_dates(runtime: Runtime) -> None:
    """Store some upcoming reports on their earlier dates, so that the first sync moves them."""
    url = f"{runtime.settings.market_data_url.rstrip('/')}/first-announced"
    settings = runtime.settings.model_copy(update={"market_data_url": url})
    today = runtime.get_today()
    with open_provider(replace(runtime, settings=settings)) as provider:
        dates = list_dates(today, today + timedelta(days=45))
        sync_earnings_dates(SyncContext(runtime, provider), dates)


if __name__ == "__main__":
    configure_logging()
    app()
