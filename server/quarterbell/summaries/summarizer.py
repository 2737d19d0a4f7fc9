"""The interface that every summarizer implements."""

from dataclasses import dataclass
from typing import Protocol

from quarterbell.summaries.schemas import SummaryAuthorship, SummarySection
from quarterbell.transcripts.schemas import TranscriptSegment


class SummarizerError(Exception):
    """The summarizer produced no usable summary."""


@dataclass(frozen=True, order=True)
class Passage:
    """A span of one segment's text. `start` and `end` count code points."""

    segment_index: int
    start: int
    end: int

    def get_text(self, segments: list[TranscriptSegment]) -> str:
        return segments[self.segment_index].text[self.start : self.end]


@dataclass(frozen=True)
class SummaryLine:
    section: SummarySection
    text: str
    passage: Passage


class Summarizer(Protocol):
    model: str
    authorship: SummaryAuthorship

    def summarize(self, segments: list[TranscriptSegment]) -> list[SummaryLine]:
        """Return the lines in display order, or raise `SummarizerError`."""
        ...
