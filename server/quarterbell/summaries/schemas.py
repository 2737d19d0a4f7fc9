from datetime import datetime
from enum import StrEnum
from typing import Literal

from pydantic import Field

from quarterbell.core.schemas import ApiModel


class SummarySection(StrEnum):
    HEADLINE = "headline"
    FINANCIALS = "financials"
    HIGHLIGHTS = "highlights"
    RISKS = "risks"
    GUIDANCE = "guidance"


class SummaryAuthorship(StrEnum):
    QUOTED = "quoted"
    LANGUAGE_MODEL = "language_model"


class SummaryCitation(ApiModel):
    """The passage behind one line: `segments[segmentIndex].text.slice(start, end)`."""

    section: SummarySection
    line_index: int = Field(description="Index in the section's array; 0 for the headline.")
    segment_index: int
    start: int = Field(description="Offset in UTF-16 code units, inclusive.")
    end: int = Field(description="Offset in UTF-16 code units, exclusive.")


class TranscriptSummary(ApiModel):
    transcript_id: str
    headline: str
    financials: list[str]
    highlights: list[str]
    risks: list[str]
    guidance: list[str]
    citations: list[SummaryCitation]
    authorship: SummaryAuthorship
    model: str
    created_at: datetime


class PendingSummary(ApiModel):
    status: Literal["building"] = "building"
