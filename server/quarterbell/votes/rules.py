"""When voting closes, who sees the split, and how predictions are scored."""

from collections.abc import Sequence
from datetime import datetime
from itertools import takewhile

from quarterbell.earnings.models import EarningsEvent, EventStatus
from quarterbell.earnings.rules import calculate_whole_percent, get_outcome, get_voting_cutoff
from quarterbell.earnings.schemas import Outcome
from quarterbell.votes.models import VoteChoice
from quarterbell.votes.schemas import Prediction, PredictionRecord, PredictionResult, Tally

WINNING_CHOICES = {Outcome.BEAT: VoteChoice.BEAT, Outcome.MISS: VoteChoice.MISS}


def is_voting_closed(event: EarningsEvent, now: datetime) -> bool:
    return event.status is not EventStatus.SCHEDULED or now >= get_voting_cutoff(event)


def build_tally(
    event: EarningsEvent, beat: int, miss: int, choice: VoteChoice | None, now: datetime
) -> Tally:
    """Build the tally as seen by a user whose vote is `choice`."""
    is_closed = is_voting_closed(event, now)
    is_visible = is_closed or choice is not None
    return Tally(
        event_id=event.id,
        beat=beat if is_visible else None,
        miss=miss if is_visible else None,
        beat_percent=calculate_whole_percent(beat, beat + miss) if is_visible else None,
        choice=choice,
        is_closed=is_closed,
    )


def score_choice(event: EarningsEvent, choice: VoteChoice) -> PredictionResult:
    if event.status is EventStatus.SCHEDULED:
        return PredictionResult.OPEN
    outcome = get_outcome(event)
    if event.status is EventStatus.CANCELLED or outcome not in WINNING_CHOICES:
        return PredictionResult.VOID
    if WINNING_CHOICES[outcome] is choice:
        return PredictionResult.CORRECT
    return PredictionResult.INCORRECT


def build_record(predictions: Sequence[Prediction]) -> PredictionRecord:
    scored = sorted(
        (
            prediction
            for prediction in predictions
            if prediction.result in (PredictionResult.CORRECT, PredictionResult.INCORRECT)
        ),
        key=lambda prediction: (prediction.event.voting_closes_at, prediction.event.id),
        reverse=True,
    )
    correct_flags = [prediction.result is PredictionResult.CORRECT for prediction in scored]
    return PredictionRecord(
        open_count=sum(prediction.result is PredictionResult.OPEN for prediction in predictions),
        scored_count=len(scored),
        correct_count=sum(correct_flags),
        accuracy_percent=calculate_whole_percent(sum(correct_flags), len(scored)),
        crowd_accuracy_percent=calculate_whole_percent(
            sum(map(_count_crowd_half_points, scored)), 2 * len(scored)
        ),
        streak=sum(takewhile(bool, correct_flags)),
    )


def _count_crowd_half_points(prediction: Prediction) -> int:
    beat_margin = (prediction.tally.beat or 0) - (prediction.tally.miss or 0)
    if beat_margin == 0:
        return 1
    return 2 if (beat_margin > 0) == (prediction.event.outcome is Outcome.BEAT) else 0
