"""Runs a summarizer and assembles its grounded lines into a `TranscriptSummary`."""

from quarterbell.core.clock import Clock
from quarterbell.summaries.grounding import is_grounded
from quarterbell.summaries.schemas import SummaryCitation, SummarySection, TranscriptSummary
from quarterbell.summaries.summarizer import Summarizer, SummarizerError, SummaryLine
from quarterbell.transcripts.schemas import TranscriptSegment


def assemble_summary(
    summarizer: Summarizer, transcript_id: str, segments: list[TranscriptSegment], clock: Clock
) -> TranscriptSummary:
    texts: dict[SummarySection, list[str]] = {section: [] for section in SummarySection}
    citations = []
    for line in summarizer.summarize(segments):
        if is_grounded(line.text, line.passage.get_text(segments)):
            citations.append(_build_citation(line, len(texts[line.section]), segments))
            texts[line.section].append(line.text)
    if not texts[SummarySection.HEADLINE]:
        raise SummarizerError(f"Transcript {transcript_id!r} yielded no grounded headline")
    return TranscriptSummary(
        transcript_id=transcript_id,
        headline=texts[SummarySection.HEADLINE][0],
        financials=texts[SummarySection.FINANCIALS],
        highlights=texts[SummarySection.HIGHLIGHTS],
        risks=texts[SummarySection.RISKS],
        guidance=texts[SummarySection.GUIDANCE],
        citations=citations,
        authorship=summarizer.authorship,
        model=summarizer.model,
        created_at=clock(),
    )


def _build_citation(
    line: SummaryLine, line_index: int, segments: list[TranscriptSegment]
) -> SummaryCitation:
    segment_text = segments[line.passage.segment_index].text
    return SummaryCitation(
        section=line.section,
        line_index=line_index,
        segment_index=line.passage.segment_index,
        start=_count_utf16_code_units(segment_text[: line.passage.start]),
        end=_count_utf16_code_units(segment_text[: line.passage.end]),
    )


def _count_utf16_code_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2
