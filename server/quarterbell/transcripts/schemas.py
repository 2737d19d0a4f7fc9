import datetime as dt
from enum import StrEnum
from typing import Annotated

from fastapi import Path
from pydantic import Field

from quarterbell.core.schemas import NO_NUL_PATTERN, ApiModel

TranscriptIdParameter = Annotated[
    str, Path(alias="transcriptId", max_length=200, pattern=NO_NUL_PATTERN)
]


class SpeakerRole(StrEnum):
    OPERATOR = "operator"
    EXECUTIVE = "executive"
    ANALYST = "analyst"
    UNKNOWN = "unknown"


class CallSection(StrEnum):
    PREPARED_REMARKS = "prepared_remarks"
    QUESTIONS_AND_ANSWERS = "questions_and_answers"


class TranscriptSegment(ApiModel):
    speaker: str
    role: SpeakerRole
    title: str | None = Field(description="The speaker's job title, or an analyst's firm.")
    section: CallSection
    text: str = Field(description="Paragraphs separated by one newline.")


class TranscriptListItem(ApiModel):
    id: str
    symbol: str
    quarter: int
    year: int
    date: dt.date
    word_count: int


class Transcript(TranscriptListItem):
    segments: list[TranscriptSegment]
