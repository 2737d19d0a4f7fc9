"""Turns management's sentences into trimmed, classified candidates for summary lines."""

import re
from dataclasses import dataclass
from functools import cached_property

from quarterbell.summaries.extractive import scope, vocabulary
from quarterbell.summaries.extractive.facts import Fact, Unit, list_facts
from quarterbell.summaries.extractive.trimming import (
    find_conceded_span,
    find_statement_end,
    find_statement_start,
    is_sentence,
)
from quarterbell.summaries.schemas import SummarySection
from quarterbell.summaries.sentences import list_management_sentences
from quarterbell.summaries.summarizer import Passage
from quarterbell.transcripts.schemas import CallSection, TranscriptSegment

MAX_WORD_COUNT = 60
MAX_SENTENCE_LENGTH = 800
GREETING_LENGTH = 250
# A sentence that states one of these metrics is a result even if it names a risk.
KEY_METRICS = {"earnings_per_share", "revenue", "comparable_sales", "net_interest_income"}
HIGHLIGHT_METRICS = {"orders", "backlog", "operations", "savings", "dividend", "repurchases"}
TRANSCRIBER_NOTE_PATTERN = re.compile(r" ?\[[^\]]*\]")


@dataclass(frozen=True, eq=False)
class Candidate:
    section: SummarySection
    text: str
    passage: Passage
    facts: list[Fact]
    is_prepared: bool
    is_segment: bool
    is_longer_period: bool

    @cached_property
    def word_count(self) -> int:
        return len(self.text.split())

    @cached_property
    def content_words(self) -> set[str]:
        return set(re.findall(r"[a-z]{4,}", self.text.lower()))


def list_candidates(segments: list[TranscriptSegment]) -> list[Candidate]:
    # The greeting names the company, whose name must not pass for that of a business unit.
    greeting = segments[0].text[:GREETING_LENGTH] if segments else ""
    candidates: list[Candidate] = []
    for sentence in list_management_sentences(segments):
        text = sentence.get_text(segments)
        if len(text) > MAX_SENTENCE_LENGTH or not vocabulary.NEWSWORTHY.search(text.lower()):
            continue
        candidate = _build_candidate(segments[sentence.segment_index], sentence, greeting)
        if candidate and not (candidates and _continues_segment(candidate, candidates[-1])):
            candidates.append(candidate)
    return candidates


def _build_candidate(
    segment: TranscriptSegment, sentence: Passage, greeting: str
) -> Candidate | None:
    sentence_text = segment.text[sentence.start : sentence.end].rstrip(".!")
    offset = find_statement_start(sentence_text)
    statement = sentence_text[offset:]
    facts = list_facts(statement)
    risk_span = _find_risk_span(statement, facts)
    start, end = risk_span or (0, find_statement_end(statement, [fact.end for fact in facts]))
    statement = statement[start:end]
    facts = [fact for fact in facts if start < fact.end <= end]
    section = SummarySection.RISKS if risk_span else _classify_statement(statement, facts)
    text = TRANSCRIBER_NOTE_PATTERN.sub("", statement)
    if section is None or not _is_self_contained(text, facts):
        return None

    start += sentence.start + offset
    context = segment.text[:start].rpartition("\n")[2]
    is_segment = scope.names_segment(statement, facts, greeting)
    if not is_segment and scope.implies_segment(text, facts, context):
        return None
    if section is SummarySection.FINANCIALS and scope.implies_longer_period(text, context):
        return None
    if section is SummarySection.FINANCIALS and is_segment:
        section = SummarySection.HIGHLIGHTS
    return Candidate(
        section=section,
        text=_format_sentence(text),
        passage=Passage(sentence.segment_index, start, start + len(statement)),
        facts=facts,
        is_prepared=segment.section is CallSection.PREPARED_REMARKS,
        is_segment=is_segment,
        is_longer_period=scope.names_longer_period(text),
    )


def _find_risk_span(statement: str, facts: list[Fact]) -> tuple[int, int] | None:
    """Return the offsets of the part of `statement` that states a risk without a reassurance."""
    if any(fact.metric in KEY_METRICS or fact.is_range for fact in facts):
        return None
    for start, end in ((0, len(statement)), find_conceded_span(statement)):
        clause = statement[start:end]
        if (
            vocabulary.RISK_CAUSE.search(clause)
            and vocabulary.RISK_EFFECT.search(clause)
            and not vocabulary.REASSURANCE.search(clause)
        ):
            return start, end
    return None


def _classify_statement(text: str, facts: list[Fact]) -> SummarySection | None:
    if not facts:
        is_forecast = vocabulary.FORECAST.search(text)
        if vocabulary.GUIDANCE_STATEMENT.search(text) or (is_forecast and "$" in text):
            return SummarySection.GUIDANCE
        is_event = vocabulary.BUSINESS_EVENT.search(text) and not is_forecast
        return SummarySection.HIGHLIGHTS if is_event else None
    if _is_outlook(text[: facts[0].end]) or _is_guidance_range(text, facts):
        return SummarySection.GUIDANCE
    is_highlight = facts[0].metric in HIGHLIGHT_METRICS
    return SummarySection.HIGHLIGHTS if is_highlight else SummarySection.FINANCIALS


def _is_outlook(text: str) -> bool:
    # A result that is compared with guidance is not itself guidance.
    return bool(
        vocabulary.FORECAST.search(text)
        or vocabulary.GUIDANCE_STATEMENT.search(text)
        or (vocabulary.OUTLOOK.search(text) and not vocabulary.PAST_TENSE.search(text))
    )


def _is_guidance_range(text: str, facts: list[Fact]) -> bool:
    units = {fact.unit for fact in facts if fact.is_range}
    if units == {Unit.RATE}:
        # Two rates can also be a change and its result, as in "rose 2% to 64%".
        return _is_outlook(text)
    return bool(units) and "respectively" not in text and not vocabulary.PAST_TENSE.search(text)


def _is_self_contained(text: str, facts: list[Fact]) -> bool:
    if len(text.split()) > MAX_WORD_COUNT or vocabulary.OFF_TOPIC.search(text):
        return False
    # Listed results and guidance often lack a verb, as in "Adjusted EPS of $1.10 to $1.20".
    is_list_item = bool(facts) and (
        facts[0].metric == "earnings_per_share"
        or (facts[0].metric == "revenue" and facts[0].is_range)
    )
    # An amount per share is clear whatever the sentence refers back to.
    is_per_share = any(fact.unit is Unit.PER_SHARE for fact in facts)
    return (is_list_item or is_sentence(text)) and (
        is_per_share or not vocabulary.CONTEXT_DEPENDENCE.search(text)
    )


def _continues_segment(candidate: Candidate, previous: Candidate) -> bool:
    """Return whether `candidate` gives a further figure of the segment in `previous`."""
    return (
        previous.is_segment
        and not candidate.is_segment
        and candidate.passage.segment_index == previous.passage.segment_index
        and (candidate.section is SummarySection.GUIDANCE)
        == (previous.section is SummarySection.GUIDANCE)
        and bool(candidate.facts)
        and all(fact.metric in scope.SEGMENT_METRICS for fact in candidate.facts)
        and not scope.COMPANY_SCOPE.search(candidate.text)
    )


def _format_sentence(text: str) -> str:
    # A first word with an inner capital is a brand name, such as "eCommerce".
    return (text[0].upper() + text[1:] if text.split()[0].islower() else text) + "."
