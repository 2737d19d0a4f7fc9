from dataclasses import dataclass

from quarterbell.summaries.schemas import SummaryAuthorship, SummarySection
from quarterbell.summaries.summarizer import Passage, SummarizerError, SummaryLine


@dataclass
class FixedTextSummarizer:
    """Returns the same line in every section, citing the whole first segment."""

    text: str = "The quarter went to plan."
    call_count: int = 0
    model: str = "fixed-text"
    authorship: SummaryAuthorship = SummaryAuthorship.LANGUAGE_MODEL

    def summarize(self, segments):
        self.call_count += 1
        passage = Passage(0, 0, len(segments[0].text))
        return [SummaryLine(section, self.text, passage) for section in SummarySection]


class FailingSummarizer(FixedTextSummarizer):
    def summarize(self, segments):
        raise SummarizerError("The model is unreachable")
