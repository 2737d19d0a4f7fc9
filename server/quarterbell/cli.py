"""The operator command line: `quarterbell --help`."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from redis import RedisError
from rich.console import Console
from rich.progress import Progress
from sqlalchemy.exc import OperationalError

from quarterbell.companies.csv_import import ConstituentsFileError, import_constituents
from quarterbell.core.migrations import upgrade_database
from quarterbell.core.runtime import Runtime, get_process_runtime
from quarterbell.market_data.client import open_provider
from quarterbell.settings import DatabaseSettings, exit_on_invalid_settings
from quarterbell.summaries.command import summarize_files
from quarterbell.sync.context import SyncError
from quarterbell.sync.resources import RESOURCES
from quarterbell.sync.runner import SyncResult, run_sync

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command("summarize")(summarize_files)


@contextmanager
def _exit_on_error() -> Iterator[None]:
    """Print the failures that an operator can correct as one line, without a traceback."""
    try:
        with exit_on_invalid_settings():
            yield
    except OperationalError as error:
        message = f"PostgreSQL at DATABASE_URL is unavailable: {error.orig}"
    except RedisError as error:
        message = f"Redis at REDIS_URL is unavailable: {error}"
    except (ConstituentsFileError, SyncError) as error:
        message = str(error)
    else:
        return
    typer.echo(message, err=True)
    raise typer.Exit(1)


@app.command("migrate")
def migrate_database() -> None:
    """Apply the database migrations."""
    with _exit_on_error():
        upgrade_database(DatabaseSettings().database_url)
    typer.echo("The database schema is up to date.")


@app.command("sync")
def sync_resources(
    resources: Annotated[
        list[str] | None, typer.Argument(help=f"Default: all of {', '.join(RESOURCES)}.")
    ] = None,
) -> None:
    """Load market data from the provider. A failed resource does not stop the others."""
    if unknown_names := sorted(set(resources or []) - set(RESOURCES)):
        raise typer.BadParameter(f"{', '.join(unknown_names)} is not one of {', '.join(RESOURCES)}")
    has_failed = False
    with _exit_on_error():
        runtime = get_process_runtime()
        for name in (name for name in RESOURCES if not resources or name in resources):
            try:
                result = _run_sync_with_progress(runtime, name)
            except SyncError as error:
                typer.echo(f"{name}: failed. {error}", err=True)
                has_failed = True
            else:
                typer.echo(
                    f"{name}: {result.changed_count} changed, {result.skipped_count} skipped"
                )
    if has_failed:
        raise typer.Exit(1)


def _run_sync_with_progress(runtime: Runtime, name: str) -> SyncResult:
    console = Console(stderr=True)
    progress = Progress(console=console, transient=True, disable=not console.is_terminal)
    task_id = progress.add_task(name, total=None)

    def report_progress(completed_count: int, total_count: int) -> None:
        progress.update(task_id, completed=completed_count, total=total_count)
        if not console.is_terminal:
            typer.echo(f"{name}: {completed_count}/{total_count}", err=True)

    with progress, open_provider(runtime) as provider:
        return run_sync(runtime, provider, RESOURCES[name], report_progress)


@app.command("import-constituents")
def import_constituents_file(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    index: Annotated[
        str | None, typer.Option(help="Default: the index column, or else the file name.")
    ] = None,
) -> None:
    """Replace the members of an index with a CSV file that has symbol and name columns."""
    with _exit_on_error():
        members_by_index = import_constituents(get_process_runtime(), file, index)
    for name, members in members_by_index.items():
        warning = "" if members.is_complete else "; invalid rows were skipped, so none was removed"
        typer.echo(f"{name}: {len(members.constituents)} companies{warning}")
