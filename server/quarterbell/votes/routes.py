from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from typing import Annotated

from anyio import create_task_group
from fastapi import APIRouter, FastAPI, Path, Request

from quarterbell.accounts.auth import (
    CallerDependency,
    OptionalCallerDependency,
    SessionIdDependency,
)
from quarterbell.core.pagination import MAX_PAGE_SIZE, CursorParameter, LimitParameter, Page
from quarterbell.core.runtime import RuntimeDependency
from quarterbell.votes import predictions, tallies
from quarterbell.votes.batcher import Batcher
from quarterbell.votes.casting import Ballot, cast_votes
from quarterbell.votes.schemas import (
    EVENT_ID_PATTERN,
    Prediction,
    PredictionRecord,
    Tally,
    VoteRequest,
)


@asynccontextmanager
async def _run_vote_batcher(app: FastAPI) -> AsyncIterator[None]:
    app.state.vote_batcher = Batcher(partial(cast_votes, app.state.runtime))
    async with create_task_group() as tasks:
        tasks.start_soon(app.state.vote_batcher.process_forever)
        yield
        tasks.cancel_scope.cancel()


router = APIRouter(tags=["votes"], lifespan=_run_vote_batcher)

EventIdParameter = Annotated[str, Path(alias="eventId", pattern=f"^{EVENT_ID_PATTERN}$")]


@router.put("/votes/{eventId}")
async def cast_vote(
    request: Request, session_id: SessionIdDependency, event_id: EventIdParameter, body: VoteRequest
) -> Tally:
    """Cast or change the caller's vote. Errors: 409 `voting_closed`, 404 `event_not_found`."""
    batcher: Batcher[Ballot, Tally] = request.app.state.vote_batcher
    return await batcher.submit_item(Ballot(session_id, event_id, body.choice))


@router.get("/tallies/{eventId}")
def get_tally(
    runtime: RuntimeDependency, caller: OptionalCallerDependency, event_id: EventIdParameter
) -> Tally:
    """The bearer token is optional."""
    return tallies.get_tally(runtime, caller.user_id if caller else None, event_id)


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
