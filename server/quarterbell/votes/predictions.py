"""A user's votes with their results."""

from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import select, tuple_

from quarterbell.companies.models import Company
from quarterbell.core.pagination import Page, build_page, decode_cursor
from quarterbell.core.runtime import Runtime
from quarterbell.core.schemas import NO_NUL_PATTERN
from quarterbell.earnings.models import EarningsEvent
from quarterbell.earnings.rules import build_calendar_item
from quarterbell.votes.models import Vote, VoteTally
from quarterbell.votes.rules import build_record, build_tally, score_choice
from quarterbell.votes.schemas import Prediction, PredictionRecord

SORT_KEY_ADAPTER = TypeAdapter(
    tuple[date, Annotated[str, StringConstraints(pattern=NO_NUL_PATTERN)]]
)


def list_predictions(
    runtime: Runtime, user_id: UUID, limit: int, cursor: str | None
) -> Page[Prediction]:
    sort_key = decode_cursor(cursor, SORT_KEY_ADAPTER) if cursor else None
    predictions = _load_predictions(runtime, user_id, limit + 1, sort_key)
    return build_page(predictions, limit, lambda item: (item.event.date, item.event.id))


def get_record(runtime: Runtime, user_id: UUID) -> PredictionRecord:
    return build_record(_load_predictions(runtime, user_id))


def _load_predictions(
    runtime: Runtime,
    user_id: UUID,
    limit: int | None = None,
    before_sort_key: tuple[date, str] | None = None,
) -> list[Prediction]:
    query = (
        select(EarningsEvent, Company, Vote.choice, VoteTally.beat, VoteTally.miss)
        .join(Company, Company.symbol == EarningsEvent.symbol)
        .join(Vote, Vote.event_id == EarningsEvent.id)
        .join(VoteTally, VoteTally.event_id == EarningsEvent.id)
        .where(Vote.user_id == user_id)
        .order_by(EarningsEvent.date.desc(), EarningsEvent.id.desc())
        .limit(limit)
    )
    if before_sort_key:
        query = query.where(tuple_(EarningsEvent.date, EarningsEvent.id) < before_sort_key)
    with runtime.sessions() as session:
        rows = session.execute(query).all()
    now = runtime.clock()
    return [
        Prediction(
            event=build_calendar_item(event, company),
            choice=choice,
            result=score_choice(event, choice),
            tally=build_tally(event, beat, miss, choice, now),
        )
        for event, company, choice, beat, miss in rows
    ]
