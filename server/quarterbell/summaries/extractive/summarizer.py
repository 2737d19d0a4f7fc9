"""The summarizer that quotes management's most informative sentences within a word budget."""

import re

from quarterbell.summaries.extractive.candidates import Candidate, list_candidates
from quarterbell.summaries.extractive.scoring import score_candidates
from quarterbell.summaries.extractive.vocabulary import EXPLICIT_SUBJECT, PER_SHARE_AMOUNT
from quarterbell.summaries.schemas import SummaryAuthorship, SummarySection
from quarterbell.summaries.summarizer import SummarizerError, SummaryLine
from quarterbell.transcripts.schemas import TranscriptSegment

WORD_BUDGET = 300
MAX_LINE_COUNTS = {
    SummarySection.FINANCIALS: 8,
    SummarySection.GUIDANCE: 7,
    SummarySection.HIGHLIGHTS: 5,
    SummarySection.RISKS: 2,
}
# A section's first line is its best one. A further line must reach this score.
MIN_FURTHER_LINE_SCORES = {
    SummarySection.FINANCIALS: 2.5,
    SummarySection.GUIDANCE: 2.5,
    SummarySection.HIGHLIGHTS: 1.8,
    SummarySection.RISKS: 1.1,
}
# Added to each line's word count, so that very short lines do not win on length alone.
LINE_COST = 10
REPEATED_TOPIC_FACTOR = 0.6
MIN_NEW_FIGURE_SHARE = 0.4
MAX_WORD_OVERLAP = 0.6
MAX_HEADLINE_WORD_COUNT = 32
HEADLINE_METRICS = {"revenue", "earnings_per_share"}


class ExtractiveSummarizer:
    model = "extractive"
    authorship = SummaryAuthorship.QUOTED

    def summarize(self, segments: list[TranscriptSegment]) -> list[SummaryLine]:
        scores = score_candidates(list_candidates(segments))
        if not scores:
            raise SummarizerError("The transcript has no quotable statement by management")
        selection = _select_candidates(scores)
        headline = _select_headline(selection, scores)
        selection.remove(headline)
        return [
            SummaryLine(SummarySection.HEADLINE, headline.text, headline.passage),
            *(
                SummaryLine(candidate.section, candidate.text, candidate.passage)
                for candidate in sorted(selection, key=lambda candidate: candidate.passage)
            ),
        ]


def _select_candidates(scores: dict[Candidate, float]) -> list[Candidate]:
    """Select the best line of each section, then the best remaining lines that fit."""
    selection: list[Candidate] = []

    def get_value_per_word(candidate: Candidate) -> float:
        value = scores[candidate] * _get_novelty(candidate, selection)
        return value / (candidate.word_count + LINE_COST)

    remaining = list(scores)
    while remaining := [line for line in remaining if _can_add(line, scores[line], selection)]:
        filled_sections = {candidate.section for candidate in selection}
        first_lines = [line for line in remaining if line.section not in filled_sections]
        selection.append(max(first_lines or remaining, key=get_value_per_word))
    return selection


def _can_add(candidate: Candidate, score: float, selection: list[Candidate]) -> bool:
    line_count = sum(line.section is candidate.section for line in selection)
    return (
        line_count < MAX_LINE_COUNTS[candidate.section]
        and candidate.word_count + sum(line.word_count for line in selection) <= WORD_BUDGET
        and (line_count == 0 or score >= MIN_FURTHER_LINE_SCORES[candidate.section])
        and not _is_repetition(candidate, selection)
    )


def _is_repetition(candidate: Candidate, selection: list[Candidate]) -> bool:
    if "earnings_per_share" in candidate.metrics:
        selected_text = " ".join(
            line.text for line in selection if line.section is candidate.section
        )
        return all(amount in selected_text for amount in PER_SHARE_AMOUNT.findall(candidate.text))
    if _is_second_unattributed_rate(candidate, selection):
        return True
    if candidate.figures:
        return _get_new_figure_share(candidate, selection) < MIN_NEW_FIGURE_SHARE
    words = _extract_content_words(candidate.text)
    return any(
        len(words & _extract_content_words(line.text)) >= MAX_WORD_OVERLAP * len(words)
        for line in selection
    )


def _is_second_unattributed_rate(candidate: Candidate, selection: list[Candidate]) -> bool:
    """A further growth rate of a selected metric is usually that of an unnamed segment."""
    return (
        candidate.section is SummarySection.FINANCIALS
        and "$" not in candidate.text
        and not EXPLICIT_SUBJECT.search(candidate.text)
        and any(candidate.topics and candidate.topics <= line.topics for line in selection)
    )


def _extract_content_words(text: str) -> set[str]:
    return set(re.findall(r"[a-z]{4,}", text.lower()))


def _get_new_figure_share(candidate: Candidate, selection: list[Candidate]) -> float:
    if not candidate.figures:
        return 1.0
    new_figures = candidate.figures.difference(*(line.figures for line in selection))
    return len(new_figures) / len(candidate.figures)


def _get_novelty(candidate: Candidate, selection: list[Candidate]) -> float:
    selected_topics = [topic for line in selection for topic in line.topics]
    repeat_count = min(map(selected_topics.count, candidate.topics), default=0)
    return _get_new_figure_share(candidate, selection) * REPEATED_TOPIC_FACTOR**repeat_count


def _select_headline(selection: list[Candidate], scores: dict[Candidate, float]) -> Candidate:
    return max(
        selection,
        key=lambda candidate: (
            candidate.section is SummarySection.FINANCIALS,
            candidate.word_count <= MAX_HEADLINE_WORD_COUNT,
            len(candidate.metrics & HEADLINE_METRICS),
            " also " not in candidate.text,
            scores[candidate] / (candidate.word_count + LINE_COST),
        ),
    )
