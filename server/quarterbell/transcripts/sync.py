"""Syncs one year of earnings call transcripts. A stored transcript is never fetched again."""

from collections.abc import Sequence

from sqlalchemy import select

from quarterbell.market_data.history import get_history_start
from quarterbell.market_data.provider import ProviderError
from quarterbell.market_data.transcripts import ProviderTranscriptListing
from quarterbell.sync.context import SyncContext
from quarterbell.transcripts.models import StoredTranscript
from quarterbell.transcripts.segments import build_segments


def sync_transcripts(context: SyncContext) -> None:
    for symbols in context.iterate_symbol_batches():
        transcripts = _fetch_new_transcripts(context, symbols)
        with context.begin_transaction() as session:
            session.add_all(transcripts)
    if context.fetched_count:
        start_date = get_history_start(context.runtime.get_today())
        context.delete_rows(StoredTranscript, StoredTranscript.date < start_date)


def _fetch_new_transcripts(context: SyncContext, symbols: Sequence[str]) -> list[StoredTranscript]:
    start_date = get_history_start(context.runtime.get_today())
    listings_by_symbol = context.fetch_all(symbols, context.provider.list_transcripts)
    calls = {
        listing.id: (symbol, listing)
        for symbol, listings in listings_by_symbol.items()
        for listing in listings
        # Quarter 0 marks another event, such as a conference presentation.
        if listing.quarter and listing.time.date() >= start_date
    }
    with context.runtime.sessions() as session:
        stored_ids = set(
            session.scalars(select(StoredTranscript.id).where(StoredTranscript.id.in_(calls)))
        )
    transcripts = context.fetch_all(
        [transcript_id for transcript_id in calls if transcript_id not in stored_ids],
        lambda transcript_id: _fetch_transcript(context, *calls[transcript_id]),
    )
    return list(transcripts.values())


def _fetch_transcript(
    context: SyncContext, symbol: str, listing: ProviderTranscriptListing
) -> StoredTranscript:
    segments = build_segments(context.provider.get_transcript(listing.id))
    if not segments:
        raise ProviderError(f"Transcript {listing.id!r} has no text")
    return StoredTranscript(
        id=listing.id,
        symbol=symbol,
        year=listing.year,
        quarter=listing.quarter,
        date=listing.time.date(),
        word_count=sum(len(segment.text.split()) for segment in segments),
        segments=[segment.model_dump(mode="json") for segment in segments],
    )
