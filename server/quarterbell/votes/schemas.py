from enum import StrEnum

from pydantic import Field

from quarterbell.core.schemas import ApiModel
from quarterbell.earnings.schemas import CalendarItem
from quarterbell.votes.models import VoteChoice

EVENT_ID_PATTERN = r"[A-Za-z0-9._-]{1,64}"


class VoteRequest(ApiModel):
    choice: VoteChoice


class Tally(ApiModel):
    """`beat`, `miss` and `beatPercent` are null until the caller votes or voting closes."""

    event_id: str
    beat: int | None
    miss: int | None
    beat_percent: int | None = Field(description="Also null when there are no votes.")
    choice: VoteChoice | None = Field(description="The caller's vote.")
    is_closed: bool


class PredictionResult(StrEnum):
    OPEN = "open"
    CORRECT = "correct"
    INCORRECT = "incorrect"
    VOID = "void"


class Prediction(ApiModel):
    event: CalendarItem
    choice: VoteChoice
    result: PredictionResult
    tally: Tally


class PredictionRecord(ApiModel):
    open_count: int
    scored_count: int = Field(description="Predictions that are correct or incorrect.")
    correct_count: int
    accuracy_percent: int | None
    crowd_accuracy_percent: int | None = Field(
        description="Accuracy of the majority on the same events. A tie counts as half correct."
    )
    streak: int = Field(description="Consecutive correct predictions up to the latest scored one.")
