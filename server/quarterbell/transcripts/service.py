from sqlalchemy import select
from sqlalchemy.orm import Session

from quarterbell.companies.symbols import resolve_symbol
from quarterbell.core.errors import NotFoundError
from quarterbell.core.pagination import Page
from quarterbell.core.runtime import Runtime
from quarterbell.transcripts.models import StoredTranscript
from quarterbell.transcripts.schemas import Transcript, TranscriptListItem


class TranscriptNotFoundError(NotFoundError):
    code = "transcript_not_found"

    def __init__(self) -> None:
        super().__init__("No transcript has the given id")


def list_transcripts(runtime: Runtime, spelling: str) -> Page[TranscriptListItem]:
    with runtime.sessions() as session:
        rows = session.scalars(
            select(StoredTranscript)
            .where(StoredTranscript.symbol == resolve_symbol(session, spelling))
            .order_by(StoredTranscript.date.desc(), StoredTranscript.id)
        )
        return Page(items=[TranscriptListItem.model_validate(row) for row in rows])


def get_transcript(runtime: Runtime, transcript_id: str) -> Transcript:
    with runtime.sessions() as session:
        return load_transcript(session, transcript_id)


def load_transcript(session: Session, transcript_id: str) -> Transcript:
    row = session.get(StoredTranscript, transcript_id)
    if row is None:
        raise TranscriptNotFoundError
    return Transcript.model_validate(row)


def lock_transcript(session: Session, transcript_id: str) -> None:
    """Lock the transcript's row until the transaction ends."""
    query = select(StoredTranscript.id).where(StoredTranscript.id == transcript_id)
    if session.scalar(query.with_for_update(key_share=True)) is None:
        raise TranscriptNotFoundError
