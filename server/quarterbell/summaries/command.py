"""The `quarterbell summarize` command."""

from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from quarterbell.core.clock import get_system_time
from quarterbell.market_data.transcripts import ProviderTranscript
from quarterbell.summaries.assembly import assemble_summary
from quarterbell.summaries.extractive.summarizer import ExtractiveSummarizer
from quarterbell.summaries.schemas import TranscriptSummary
from quarterbell.summaries.summarizer import SummarizerError
from quarterbell.transcripts.segments import build_segments


def summarize_files(
    files: Annotated[list[Path], typer.Argument(help="Transcripts in the provider's format.")],
) -> None:
    """Print the extractive summary of each transcript file as one line of JSON."""
    failure_count = 0
    for path in files:
        try:
            typer.echo(_summarize_file(path).model_dump_json(by_alias=True))
        except (OSError, SummarizerError) as error:
            typer.echo(f"{path}: {error}", err=True)
            failure_count += 1
    if failure_count:
        raise typer.Exit(1)


def _summarize_file(path: Path) -> TranscriptSummary:
    try:
        transcript = ProviderTranscript.model_validate_json(path.read_bytes())
    except ValidationError as error:
        problem = error.errors()[0]
        location = ".".join(map(str, problem["loc"])) or "file"
        raise SummarizerError(
            f"Not a provider transcript ({location}: {problem['msg']})"
        ) from error
    return assemble_summary(
        ExtractiveSummarizer(), transcript.id, build_segments(transcript), get_system_time
    )
