"""Changes votes and their tallies in one transaction. Callers hold the voters' account locks.

Tally rows are always locked in code point order of their event ids, which prevents deadlocks.
"""

from collections import Counter
from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from quarterbell.core.publisher import publish_live_update
from quarterbell.core.runtime import Runtime
from quarterbell.core.schemas import ApiModel
from quarterbell.votes.models import Vote, VoteChoice, VoteTally

TALLIES_TOPIC = "tallies"

# Built once, because constructing a statement costs more than executing it.
_UPSERT_VOTE = insert(Vote).on_conflict_do_update(
    index_elements=[Vote.user_id, Vote.event_id], set_={"choice": insert(Vote).excluded.choice}
)
_ADD_TO_TALLY = (
    insert(VoteTally)
    .on_conflict_do_update(
        index_elements=[VoteTally.event_id],
        set_={
            "beat": VoteTally.beat + insert(VoteTally).excluded.beat,
            "miss": VoteTally.miss + insert(VoteTally).excluded.miss,
        },
    )
    .returning(VoteTally.event_id, VoteTally.beat, VoteTally.miss)
)


class TalliesUpdate(ApiModel):
    """Carries no counts, because concurrent transactions publish in any order."""

    event_ids: list[str]


def store_votes(
    session: Session, choices: Mapping[tuple[UUID, str], VoteChoice], now: datetime
) -> dict[str, tuple[int, int]]:
    """Store `choices`, keyed by user and event id. Return each event's beat and miss counts."""
    event_ids = sorted({event_id for _, event_id in choices})
    previous_votes = session.execute(
        select(Vote.user_id, Vote.event_id, Vote.choice).where(
            Vote.user_id.in_({user_id for user_id, _ in choices}), Vote.event_id.in_(event_ids)
        )
    )
    deltas = Counter((event_id, choice) for (_, event_id), choice in choices.items())
    deltas.subtract(
        (event_id, choice)
        for user_id, event_id, choice in previous_votes
        if (user_id, event_id) in choices
    )
    vote_rows = [
        {"user_id": user_id, "event_id": event_id, "choice": choice, "created_at": now}
        for (user_id, event_id), choice in choices.items()
    ]
    tally_rows = [
        {
            "event_id": event_id,
            "beat": deltas[event_id, VoteChoice.BEAT],
            "miss": deltas[event_id, VoteChoice.MISS],
        }
        for event_id in event_ids
    ]
    session.connection().execute(_UPSERT_VOTE, vote_rows)
    tallies = session.connection().execute(_ADD_TO_TALLY, tally_rows)
    return {event_id: (beat, miss) for event_id, beat, miss in tallies}


def delete_user_votes(session: Session, user_id: UUID) -> list[str]:
    """Delete the user's votes, decrement their tallies, and return the event ids."""
    is_user_vote = (Vote.event_id == VoteTally.event_id) & (Vote.user_id == user_id)
    event_ids = session.scalars(
        select(VoteTally.event_id)
        .where(is_user_vote)
        .order_by(VoteTally.event_id.collate("C"))
        .with_for_update(of=VoteTally)
    ).all()
    session.execute(
        update(VoteTally)
        .where(is_user_vote)
        .values(
            beat=VoteTally.beat - case((Vote.choice == VoteChoice.BEAT, 1), else_=0),
            miss=VoteTally.miss - case((Vote.choice == VoteChoice.MISS, 1), else_=0),
        )
    )
    session.execute(delete(Vote).where(Vote.user_id == user_id))
    return list(event_ids)


def publish_tally_changes(runtime: Runtime, event_ids: Collection[str]) -> None:
    publish_live_update(runtime, TALLIES_TOPIC, TalliesUpdate(event_ids=list(event_ids)))
