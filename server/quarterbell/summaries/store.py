"""Reads and writes stored summaries. A caller that writes holds `lock_transcript`."""

from datetime import timedelta

import structlog
from sqlalchemy import delete
from sqlalchemy.orm import Session

from quarterbell.core.clock import Clock
from quarterbell.summaries.assembly import assemble_summary
from quarterbell.summaries.extractive.summarizer import ExtractiveSummarizer
from quarterbell.summaries.models import BuildStatus, StoredSummary, SummaryBuild
from quarterbell.summaries.schemas import TranscriptSummary
from quarterbell.summaries.summarizer import SummarizerError
from quarterbell.transcripts.service import load_transcript

logger = structlog.get_logger()

# Longer than the polling interval, so that every waiting client sees the failure.
FAILURE_RETENTION = timedelta(seconds=5)


def find_summary(session: Session, transcript_id: str) -> TranscriptSummary | None:
    row = session.get(StoredSummary, transcript_id)
    return TranscriptSummary.model_validate(row.content) if row else None


def store_summary(session: Session, summary: TranscriptSummary) -> None:
    content = summary.model_dump(mode="json")
    session.merge(StoredSummary(transcript_id=summary.transcript_id, content=content))
    session.execute(delete(SummaryBuild).where(SummaryBuild.transcript_id == summary.transcript_id))


def store_extractive_summary(
    session: Session, transcript_id: str, clock: Clock
) -> TranscriptSummary | None:
    """Store and return the extractive summary, or mark the build as failed and return None."""
    segments = load_transcript(session, transcript_id).segments
    try:
        summary = assemble_summary(ExtractiveSummarizer(), transcript_id, segments, clock)
    except SummarizerError as error:
        logger.warning("summary_build_failed", transcript_id=transcript_id, reason=str(error))
        session.merge(
            SummaryBuild(
                transcript_id=transcript_id,
                status=BuildStatus.FAILED,
                expires_at=clock() + FAILURE_RETENTION,
            )
        )
        return None
    store_summary(session, summary)
    return summary
