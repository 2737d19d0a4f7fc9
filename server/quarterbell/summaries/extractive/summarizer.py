"""The summarizer that quotes management's most informative sentences within a word budget."""

from quarterbell.summaries.extractive.candidates import Candidate, list_candidates
from quarterbell.summaries.extractive.facts import Unit
from quarterbell.summaries.extractive.headline import select_headline
from quarterbell.summaries.extractive.scope import COMPANY_SCOPE
from quarterbell.summaries.extractive.scoring import ScoredFact, score_facts, score_wording
from quarterbell.summaries.schemas import SummaryAuthorship, SummarySection
from quarterbell.summaries.summarizer import SummarizerError, SummaryLine
from quarterbell.transcripts.schemas import TranscriptSegment

WORD_BUDGET = 300
MAX_LINE_COUNTS = {
    SummarySection.FINANCIALS: 8,
    SummarySection.GUIDANCE: 7,
    SummarySection.HIGHLIGHTS: 6,
    SummarySection.RISKS: 2,
}
# Added to each line's word count, so that very short lines do not win on length alone.
LINE_COST = 15
MIN_FIRST_LINE_SCORE = 0.7
MIN_FURTHER_LINE_SCORE = 1.2
# Negative, so that a line without a repeated figure wins over one with it.
REPEATED_FACT_FACTOR = -0.15
MAX_WORD_OVERLAP = 0.5


class ExtractiveSummarizer:
    model = "extractive"
    authorship = SummaryAuthorship.QUOTED

    def summarize(self, segments: list[TranscriptSegment]) -> list[SummaryLine]:
        facts = score_facts(list_candidates(segments))
        if not facts:
            raise SummarizerError("The transcript has no quotable statement by management")
        headline = select_headline(facts)
        selection = _select_candidates(facts, headline)
        return [
            SummaryLine(SummarySection.HEADLINE, headline.text, headline.passage),
            *(
                SummaryLine(candidate.section, candidate.text, candidate.passage)
                for candidate in sorted(selection, key=lambda candidate: candidate.passage)
            ),
        ]


def _select_candidates(
    facts: dict[Candidate, list[ScoredFact]], headline: Candidate
) -> list[Candidate]:
    """Select the best line of each section, then the lines that add the most per word."""
    wording_scores = {line: score_wording(line) for line in facts}
    selection = [headline]
    remaining = [line for line in facts if line is not headline]
    while True:
        covered = [fact for line in selection for fact in facts[line]]
        filled_sections = {line.section for line in selection}
        values = {}
        for line in remaining:
            score = _score_new_facts(facts[line], covered) + wording_scores[line]
            is_first = line.section not in filled_sections
            if (
                score >= (MIN_FIRST_LINE_SCORE if is_first else MIN_FURTHER_LINE_SCORE)
                and _has_room(line, selection)
                and not _repeats_facts(line, facts[line], covered)
                and not _repeats_wording(line, selection[-1])
            ):
                values[line] = (is_first, score / (line.word_count + LINE_COST))
        if not values:
            return selection[1:]
        selection.append(max(values, key=values.__getitem__))
        # A rejected line stays rejected, so wording is compared only with the newest line.
        remaining = [line for line in values if line is not selection[-1]]


def _score_new_facts(facts: list[ScoredFact], covered: list[ScoredFact]) -> float:
    return sum(
        fact.score * (REPEATED_FACT_FACTOR if _is_covered(fact, covered) else 1) for fact in facts
    )


def _is_covered(fact: ScoredFact, covered: list[ScoredFact]) -> bool:
    return any(
        fact.figures == other.figures and fact.topic.is_guidance == other.topic.is_guidance
        for other in covered
    )


def _has_room(candidate: Candidate, selection: list[Candidate]) -> bool:
    line_count = sum(line.section is candidate.section for line in selection)
    word_count = candidate.word_count + sum(line.word_count for line in selection)
    return line_count < MAX_LINE_COUNTS[candidate.section] and word_count <= WORD_BUDGET


def _repeats_facts(
    candidate: Candidate, facts: list[ScoredFact], covered: list[ScoredFact]
) -> bool:
    """Return whether `facts` repeat a figure and add no key one, or repeat a result's topic."""
    new_topics = [fact.topic for fact in facts if not _is_covered(fact, covered)]
    if len(new_topics) < len(facts):
        return not any(
            topic.unit is Unit.PER_SHARE or topic.metric == "revenue" for topic in new_topics
        )
    # A second result is a rounding of the first, or that of a segment that was named earlier.
    return (
        candidate.section is SummarySection.FINANCIALS
        and not any(fact.is_first_value or fact.topic.unit is Unit.PER_SHARE for fact in facts)
        and facts[0].topic in {fact.topic for fact in covered}
        and not COMPANY_SCOPE.search(candidate.text)
    )


def _repeats_wording(candidate: Candidate, other: Candidate) -> bool:
    if candidate.facts:
        return False
    words, other_words = candidate.content_words, other.content_words
    return len(words & other_words) > MAX_WORD_OVERLAP * min(len(words), len(other_words))
