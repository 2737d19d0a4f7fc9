from http import HTTPStatus

from fastapi import APIRouter, Response

from quarterbell.core.rate_limit import ClientHostDependency
from quarterbell.core.runtime import RuntimeDependency
from quarterbell.summaries import service
from quarterbell.summaries.schemas import PendingSummary, TranscriptSummary
from quarterbell.transcripts.schemas import TranscriptIdParameter

router = APIRouter(tags=["transcripts"])


@router.post(
    "/transcripts/{transcriptId}/summary",
    response_model=None,
    responses={200: {"model": TranscriptSummary}, 202: {"model": PendingSummary}},
)
def request_summary(
    runtime: RuntimeDependency,
    transcript_id: TranscriptIdParameter,
    client_host: ClientHostDependency,
    response: Response,
) -> TranscriptSummary | PendingSummary:
    """Return the stored summary, or 202 while it is built. Repeat the request to poll.

    When no summary can be built, the reply is 422 with the code `summary_unavailable`.
    """
    result = service.request_summary(runtime, transcript_id, client_host)
    if isinstance(result, PendingSummary):
        response.status_code = HTTPStatus.ACCEPTED
    return result
