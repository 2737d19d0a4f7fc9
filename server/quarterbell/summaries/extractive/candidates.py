"""Turns management's sentences into classified, scored candidates for summary lines."""

import re
from dataclasses import dataclass
from functools import cached_property

from quarterbell.summaries.extractive import vocabulary
from quarterbell.summaries.extractive.trimming import find_statement_span
from quarterbell.summaries.grounding import Figure, extract_figures
from quarterbell.summaries.schemas import SummarySection
from quarterbell.summaries.sentences import list_management_sentences
from quarterbell.summaries.summarizer import Passage
from quarterbell.transcripts.schemas import CallSection, TranscriptSegment

MIN_WORD_COUNT = 4
MAX_WORD_COUNT = 60
HIGHLIGHT_METRICS = {
    "segment_revenue",
    "orders",
    "operations",
    "savings",
    "dividend",
    "repurchases",
}
YEAR_PATTERN = re.compile(r"\b(19|20)\d\d\b")
TRANSCRIBER_NOTE_PATTERN = re.compile(r" ?\[[^\]]*\]")


@dataclass(frozen=True)
class Candidate:
    section: SummarySection
    text: str
    passage: Passage
    metrics: frozenset[str]
    figures: frozenset[Figure]
    is_prepared: bool

    @cached_property
    def word_count(self) -> int:
        return len(self.text.split())

    @cached_property
    def topics(self) -> set[tuple[SummarySection, str, bool]]:
        """The section's metrics. Adjusted and reported earnings per share are separate topics."""
        is_adjusted = bool(vocabulary.ADJUSTED_BASIS.search(self.text))
        return {
            (self.section, metric, is_adjusted and metric == "earnings_per_share")
            for metric in self.metrics
        }


def list_candidates(segments: list[TranscriptSegment]) -> list[Candidate]:
    candidates = (
        _build_candidate(segments, sentence) for sentence in list_management_sentences(segments)
    )
    return [candidate for candidate in candidates if candidate]


def _build_candidate(segments: list[TranscriptSegment], sentence: Passage) -> Candidate | None:
    sentence_text = sentence.get_text(segments)
    if len(sentence_text.split()) > 2 * MAX_WORD_COUNT:
        return None
    is_risk = _is_risk(sentence_text)
    if not (is_risk or vocabulary.NEWSWORTHY.search(sentence_text)):
        return None
    start, end = find_statement_span(sentence_text, keep_explanation=is_risk)
    text = TRANSCRIBER_NOTE_PATTERN.sub("", sentence_text[start:end])
    if not _is_self_contained(text):
        return None
    metrics = _find_metrics(text)
    if metrics and _is_unattributed_segment_figure(segments, sentence, text):
        return None
    section = SummarySection.RISKS if is_risk else _classify_statement(text, metrics)
    if section is None:
        return None
    return Candidate(
        section=section,
        text=_format_sentence(text),
        passage=Passage(sentence.segment_index, sentence.start + start, sentence.start + end),
        metrics=metrics,
        figures=frozenset(extract_figures(YEAR_PATTERN.sub("", text))),
        is_prepared=segments[sentence.segment_index].section is CallSection.PREPARED_REMARKS,
    )


def _is_self_contained(text: str) -> bool:
    # A stated range of earnings per share is clear whatever it refers back to.
    is_earnings_range = bool(vocabulary.EARNINGS_GUIDANCE_RANGE.search(text))
    return (
        MIN_WORD_COUNT <= len(text.split()) <= MAX_WORD_COUNT
        and bool(vocabulary.FINITE_VERB.search(text))
        and not vocabulary.CALL_PROCEDURE.search(text)
        and (is_earnings_range or not vocabulary.CONTEXT_DEPENDENCE.search(text))
    )


def _is_unattributed_segment_figure(
    segments: list[TranscriptSegment], sentence: Passage, text: str
) -> bool:
    """Return whether `text` would pass for a company total although a segment is under review."""
    preceding_text = segments[sentence.segment_index].text[: sentence.start]
    paragraph_opening = preceding_text.rpartition("\n")[2]
    return bool(
        vocabulary.SEGMENT_INTRODUCTION.search(paragraph_opening)
        and not vocabulary.EXPLICIT_SUBJECT.search(text)
    )


def _is_risk(text: str) -> bool:
    return bool(
        vocabulary.RISK_CAUSE.search(text)
        and vocabulary.RISK_EFFECT.search(text)
        and not vocabulary.REASSURANCE.search(text)
        and not vocabulary.PER_SHARE_AMOUNT.search(text)
        and not vocabulary.RANGE.search(text)
    )


def _find_metrics(text: str) -> frozenset[str]:
    if not vocabulary.QUANTITY.search(text):
        return frozenset()
    metrics = {name for name, pattern in vocabulary.METRIC_PATTERNS.items() if pattern.search(text)}
    if vocabulary.PER_SHARE_AMOUNT.search(text):
        if "dividend" not in metrics and _is_outlook(text) and vocabulary.RANGE.search(text):
            metrics.add("earnings_per_share")
    else:
        metrics.discard("earnings_per_share")
    if _has_partial_scope(text):
        metrics.discard("revenue")
    if "revenue" in metrics:
        metrics.discard("segment_revenue")
    return frozenset(metrics)


def _classify_statement(text: str, metrics: frozenset[str]) -> SummarySection | None:
    if _is_outlook(text):
        is_specific = vocabulary.QUANTITY.search(text) or vocabulary.GUIDANCE_STATEMENT.search(text)
        return SummarySection.GUIDANCE if is_specific else None
    is_company_result = metrics - HIGHLIGHT_METRICS and not _has_partial_scope(text)
    if is_company_result or "earnings_per_share" in metrics:
        return SummarySection.FINANCIALS
    if metrics or vocabulary.BUSINESS_EVENT.search(text):
        return SummarySection.HIGHLIGHTS
    is_reported_amount = "$" in text and vocabulary.PAST_TENSE.search(text)
    return SummarySection.FINANCIALS if is_reported_amount else None


def _has_partial_scope(text: str) -> bool:
    subject = vocabulary.QUANTITY.split(text, maxsplit=1)[0]
    return bool(
        vocabulary.PARTIAL_SCOPE.search(subject) or vocabulary.NAMED_UNIT_SUBJECT.search(subject)
    )


def _is_outlook(text: str) -> bool:
    if vocabulary.PAST_TENSE.search(text):
        # A result that is compared with guidance is not itself guidance.
        return bool(
            vocabulary.FORWARD_VERB.search(text) or vocabulary.GUIDANCE_STATEMENT.search(text)
        )
    return bool(vocabulary.OUTLOOK.search(text))


def _format_sentence(text: str) -> str:
    # A first word with an inner capital is a brand name, such as "eCommerce".
    return (text[0].upper() + text[1:] if text.split()[0].islower() else text) + "."
