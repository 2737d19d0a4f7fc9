"""Casts a batch of votes in one transaction."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from quarterbell.accounts.auth import UnauthorizedError, lock_session_accounts
from quarterbell.accounts.changes import AccountChange, publish_account_change
from quarterbell.core.errors import ApiError
from quarterbell.core.runtime import Runtime
from quarterbell.earnings.models import EarningsEvent
from quarterbell.votes.models import VoteChoice
from quarterbell.votes.rules import build_tally, is_voting_closed
from quarterbell.votes.schemas import Tally
from quarterbell.votes.tallies import EventNotFoundError
from quarterbell.votes.tally_writes import publish_tally_changes, store_votes


class VotingClosedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "voting_closed"


@dataclass(frozen=True)
class Ballot:
    session_id: UUID
    event_id: str
    choice: VoteChoice


def cast_votes(runtime: Runtime, ballots: Sequence[Ballot]) -> list[Tally | ApiError]:
    """Return the new tally, or the reason for refusal, for each of `ballots`."""
    with runtime.sessions.begin() as session:
        now = runtime.clock()
        user_ids = lock_session_accounts(session, {ballot.session_id for ballot in ballots}, now)
        event_ids = {ballot.event_id for ballot in ballots}
        events = {
            event.id: event
            for event in session.scalars(
                select(EarningsEvent).where(EarningsEvent.id.in_(event_ids))
            )
        }
        errors = [_check_ballot(ballot, user_ids, events, now) for ballot in ballots]
        # A user's last ballot on an event wins.
        choices = {
            (user_ids[ballot.session_id], ballot.event_id): ballot.choice
            for ballot, error in zip(ballots, errors, strict=True)
            if error is None
        }
        counts = store_votes(session, choices, now) if choices else {}
    if choices:
        publish_tally_changes(runtime, counts.keys())
        publish_account_change(runtime, {user_id for user_id, _ in choices}, AccountChange.VOTES)
    return [
        error or build_tally(events[ballot.event_id], *counts[ballot.event_id], ballot.choice, now)
        for ballot, error in zip(ballots, errors, strict=True)
    ]


def _check_ballot(
    ballot: Ballot,
    user_ids: Mapping[UUID, UUID],
    events: Mapping[str, EarningsEvent],
    now: datetime,
) -> ApiError | None:
    if ballot.session_id not in user_ids:
        return UnauthorizedError()
    if ballot.event_id not in events:
        return EventNotFoundError()
    if is_voting_closed(events[ballot.event_id], now):
        return VotingClosedError(f"Voting on {ballot.event_id} has closed")
    return None
