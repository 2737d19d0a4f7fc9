"""Reads tallies."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, func, literal, select

from quarterbell.core.errors import NotFoundError
from quarterbell.core.runtime import Runtime
from quarterbell.earnings.models import EarningsEvent
from quarterbell.votes.models import Vote, VoteChoice, VoteTally
from quarterbell.votes.rules import build_tally
from quarterbell.votes.schemas import Tally


class EventNotFoundError(NotFoundError):
    code = "event_not_found"

    def __init__(self) -> None:
        super().__init__("No earnings event has the given eventId")


@dataclass(frozen=True)
class TallyViews:
    """One event's tally as each kind of viewer sees it."""

    tally_by_choice: dict[VoteChoice | None, Tally]
    # A user without a vote has no entry.
    choice_by_user: dict[UUID | None, VoteChoice]


def get_tally(runtime: Runtime, user_id: UUID | None, event_id: str) -> Tally:
    views = load_tally_views(runtime, [event_id], [user_id] if user_id else []).get(event_id)
    if views is None:
        raise EventNotFoundError
    return views.tally_by_choice[views.choice_by_user.get(user_id)]


def load_tally_views(
    runtime: Runtime, event_ids: Collection[str], user_ids: Collection[UUID]
) -> dict[str, TallyViews]:
    """Load the tallies of `event_ids` for `user_ids`. Unknown events are left out."""
    with runtime.sessions() as session:
        # Votes are read first, so the counts include every new vote that this query returns.
        votes = session.execute(
            select(Vote.event_id, Vote.user_id, Vote.choice).where(
                Vote.event_id.in_(event_ids),
                Vote.user_id == any_(literal(list(user_ids), ARRAY(Uuid))),
            )
        ).all()
        tallies = session.execute(
            select(
                EarningsEvent, func.coalesce(VoteTally.beat, 0), func.coalesce(VoteTally.miss, 0)
            )
            .outerjoin(VoteTally)
            .where(EarningsEvent.id.in_(event_ids))
        ).all()
    now = runtime.clock()
    views = {
        event.id: TallyViews(
            {choice: build_tally(event, beat, miss, choice, now) for choice in (None, *VoteChoice)},
            {},
        )
        for event, beat, miss in tallies
    }
    for event_id, user_id, choice in votes:
        views[event_id].choice_by_user[user_id] = choice
    return views
