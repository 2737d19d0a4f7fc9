"""Chooses the line that best states the company's quarter."""

from quarterbell.summaries.extractive.candidates import Candidate
from quarterbell.summaries.extractive.facts import Unit
from quarterbell.summaries.extractive.scope import QUARTER
from quarterbell.summaries.extractive.scoring import ScoredFact
from quarterbell.summaries.extractive.vocabulary import compile_pattern
from quarterbell.summaries.schemas import SummarySection

HEADLINE_METRICS = {"revenue", "earnings_per_share", "comparable_sales"}
OTHER_METRIC_FACTOR = 0.25
RATE_FACTOR = 0.5
QUARTER_FACTOR = 1.25
MAX_WORD_COUNT = 36
# Added to each line's word count, so that a line with both revenue and earnings wins.
LINE_COST = 30
INDIRECT_WORDING = compile_pattern(
    r"\b(would|also|that|despite|pleased|this(?!\s(quarter|morning))|last\syear\s(was|were))\b"
)


def select_headline(facts: dict[Candidate, list[ScoredFact]]) -> Candidate:
    return max(
        facts,
        key=lambda line: (
            line.section is SummarySection.FINANCIALS,
            line.word_count <= MAX_WORD_COUNT and not INDIRECT_WORDING.search(line.text),
            _score_headline(line, facts[line]),
        ),
    )


def _score_headline(candidate: Candidate, facts: list[ScoredFact]) -> float:
    """Score the first fact of each metric and unit, per word."""
    first_facts = {(fact.topic.metric, fact.topic.unit): fact for fact in reversed(facts)}
    score = sum(
        fact.score
        * (1 if fact.topic.metric in HEADLINE_METRICS else OTHER_METRIC_FACTOR)
        * (RATE_FACTOR if fact.topic.unit is Unit.RATE else 1)
        for fact in first_facts.values()
    )
    if QUARTER.search(candidate.text):
        score *= QUARTER_FACTOR
    return score / (candidate.word_count + LINE_COST)
