"""Changes votes and their tallies in one transaction. Callers hold the user's account lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from quarterbell.core.publisher import publish_live_update
from quarterbell.core.runtime import Runtime
from quarterbell.votes.models import Vote, VoteChoice, VoteTally

TALLY_TOPIC_PREFIX = "tally:"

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
    .returning(VoteTally.beat, VoteTally.miss)
)


def store_vote(
    session: Session,
    user_id: UUID,
    event_id: str,
    choice: VoteChoice,
    previous_choice: VoteChoice | None,
    now: datetime,
) -> tuple[int, int]:
    """Insert or change the vote, and return the event's beat and miss counts."""
    connection = session.connection()
    connection.execute(
        _UPSERT_VOTE,
        {"user_id": user_id, "event_id": event_id, "choice": choice, "created_at": now},
    )
    deltas = {side.value: (choice == side) - (previous_choice == side) for side in VoteChoice}
    beat, miss = connection.execute(_ADD_TO_TALLY, {"event_id": event_id, **deltas}).one()
    return beat, miss


def delete_user_votes(session: Session, user_id: UUID) -> list[str]:
    """Delete the user's votes, decrement their tallies, and return the event ids."""
    is_user_vote = (Vote.event_id == VoteTally.event_id) & (Vote.user_id == user_id)
    # A fixed lock order prevents a deadlock between two deletions.
    event_ids = session.scalars(
        select(VoteTally.event_id)
        .where(is_user_vote)
        .order_by(VoteTally.event_id)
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


def publish_tally_change(runtime: Runtime, event_id: str) -> None:
    """The update carries no counts, because concurrent voters publish in any order."""
    publish_live_update(runtime, TALLY_TOPIC_PREFIX + event_id)
