from typing import Annotated

from fastapi import APIRouter, Path

from quarterbell.accounts.auth import CallerDependency, OptionalCallerDependency
from quarterbell.core.pagination import MAX_PAGE_SIZE, CursorParameter, LimitParameter, Page
from quarterbell.core.runtime import RuntimeDependency
from quarterbell.votes import predictions, service
from quarterbell.votes.schemas import (
    EVENT_ID_PATTERN,
    Prediction,
    PredictionRecord,
    Tally,
    VoteRequest,
)

router = APIRouter(tags=["votes"])

EventIdParameter = Annotated[str, Path(alias="eventId", pattern=f"^{EVENT_ID_PATTERN}$")]


@router.put("/votes/{eventId}")
def cast_vote(
    runtime: RuntimeDependency,
    caller: CallerDependency,
    event_id: EventIdParameter,
    body: VoteRequest,
) -> Tally:
    """Cast or change the caller's vote. Errors: 409 `voting_closed`, 404 `event_not_found`."""
    return service.cast_vote(runtime, caller.user_id, event_id, body.choice)


@router.get("/tallies/{eventId}")
def get_tally(
    runtime: RuntimeDependency, caller: OptionalCallerDependency, event_id: EventIdParameter
) -> Tally:
    """The bearer token is optional."""
    return service.get_tally(runtime, caller.user_id if caller else None, event_id)


@router.get("/votes")
def list_predictions(
    runtime: RuntimeDependency,
    caller: CallerDependency,
    limit: LimitParameter = MAX_PAGE_SIZE,
    cursor: CursorParameter = None,
) -> Page[Prediction]:
    """The caller's open and settled votes, latest report date first."""
    return predictions.list_predictions(runtime, caller.user_id, limit, cursor)


@router.get("/votes/record")
def get_prediction_record(runtime: RuntimeDependency, caller: CallerDependency) -> PredictionRecord:
    return predictions.get_record(runtime, caller.user_id)
