"""Requests for a summary, and the build that a worker runs."""

from datetime import timedelta
from http import HTTPStatus

import structlog
from kombu.exceptions import OperationalError
from limits import RateLimitItemPerMinute

from quarterbell.core.errors import ApiError
from quarterbell.core.rate_limit import enforce_rate_limit
from quarterbell.core.runtime import Runtime
from quarterbell.core.task_queue import URGENT_QUEUE
from quarterbell.summaries.assembly import assemble_summary
from quarterbell.summaries.models import BuildStatus, SummaryBuild
from quarterbell.summaries.schemas import PendingSummary, TranscriptSummary
from quarterbell.summaries.store import find_summary, store_extractive_summary, store_summary
from quarterbell.summaries.summarizer import Summarizer, SummarizerError
from quarterbell.transcripts.service import get_transcript, lock_transcript

logger = structlog.get_logger()

BUILD_TASK_NAME = "summaries.build"
BUILD_DEADLINE = timedelta(seconds=15)
# Counts the builds that a client starts. Polls and stored summaries are not counted.
BUILD_RATE_LIMIT = RateLimitItemPerMinute(20)


class SummaryUnavailableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "summary_unavailable"

    def __init__(self) -> None:
        super().__init__("No summary could be built from the transcript")


def request_summary(
    runtime: Runtime, transcript_id: str, client_host: str
) -> TranscriptSummary | PendingSummary:
    """Return the stored summary, or make sure that exactly one build is under way.

    A build that misses `BUILD_DEADLINE`, because the model is slow or the worker died, is completed
    here with the extractive summary.
    """
    with runtime.sessions() as session:
        if summary := find_summary(session, transcript_id):
            return summary

    with runtime.sessions.begin() as session:
        lock_transcript(session, transcript_id)
        if summary := find_summary(session, transcript_id):
            return summary
        build = session.get(SummaryBuild, transcript_id)
        if build and runtime.clock() < build.expires_at:
            if build.status is BuildStatus.FAILED:
                raise SummaryUnavailableError
            return PendingSummary()
        if build and build.status is BuildStatus.PENDING:
            # After a failure, the next poll finds the failed build.
            summary = store_extractive_summary(session, transcript_id, runtime.clock)
            return summary or PendingSummary()
        enforce_rate_limit(runtime, BUILD_RATE_LIMIT, "summary-builds", client_host)
        session.merge(
            SummaryBuild(
                transcript_id=transcript_id,
                status=BuildStatus.PENDING,
                expires_at=runtime.clock() + BUILD_DEADLINE,
            )
        )
    _enqueue_build(runtime, transcript_id)
    return PendingSummary()


def build_summary(runtime: Runtime, transcript_id: str, summarizer: Summarizer) -> None:
    """Store the summary of `summarizer`, or the extractive one if it fails. Safe to repeat."""
    with runtime.sessions() as session:
        stored_summary = find_summary(session, transcript_id)
    if stored_summary and stored_summary.authorship is summarizer.authorship:
        return

    segments = get_transcript(runtime, transcript_id).segments
    try:
        summary = assemble_summary(summarizer, transcript_id, segments, runtime.clock)
    except SummarizerError as error:
        logger.warning("summarizer_failed", transcript_id=transcript_id, reason=str(error))
        summary = None

    with runtime.sessions.begin() as session:
        lock_transcript(session, transcript_id)
        if summary:
            store_summary(session, summary)
        elif find_summary(session, transcript_id) is None:
            store_extractive_summary(session, transcript_id, runtime.clock)


def _enqueue_build(runtime: Runtime, transcript_id: str) -> None:
    try:
        runtime.task_queue.send_task(
            BUILD_TASK_NAME, args=[transcript_id], queue=URGENT_QUEUE, retry=False
        )
    except OperationalError:
        # The build is completed at its deadline, like that of a dead worker.
        logger.warning("summary_enqueue_failed", transcript_id=transcript_id)
