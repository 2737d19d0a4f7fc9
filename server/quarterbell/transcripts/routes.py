from fastapi import APIRouter

from quarterbell.core.pagination import Page
from quarterbell.core.response_cache import CachedRoute
from quarterbell.core.runtime import RuntimeDependency
from quarterbell.core.schemas import SearchParameter
from quarterbell.transcripts import service
from quarterbell.transcripts.schemas import Transcript, TranscriptIdParameter, TranscriptListItem

router = APIRouter(tags=["transcripts"], route_class=CachedRoute)


@router.get("/transcripts")
def list_transcripts(
    runtime: RuntimeDependency, symbol: SearchParameter
) -> Page[TranscriptListItem]:
    """List a company's earnings calls, newest first, in one page."""
    return service.list_transcripts(runtime, symbol)


@router.get("/transcripts/{transcriptId}")
def get_transcript(runtime: RuntimeDependency, transcript_id: TranscriptIdParameter) -> Transcript:
    return service.get_transcript(runtime, transcript_id)
