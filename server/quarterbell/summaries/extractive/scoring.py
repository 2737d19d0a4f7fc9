"""Estimates how much a candidate line tells an investor."""

from collections import defaultdict
from typing import NamedTuple

from quarterbell.summaries.extractive import vocabulary
from quarterbell.summaries.extractive.candidates import HIGHLIGHT_METRICS, Candidate
from quarterbell.summaries.extractive.facts import Fact, Unit
from quarterbell.summaries.grounding import Figure
from quarterbell.summaries.schemas import SummarySection

METRIC_WEIGHTS = {
    "earnings_per_share": 20.0,
    "revenue": 14.0,
    "comparable_sales": 10.0,
    "net_interest_income": 10.0,
    "dividend": 6.0,
    "backlog": 6.0,
    "orders": 5.0,
    "organic_growth": 5.0,
    "repurchases": 4.0,
    "savings": 4.0,
    "book_value": 4.0,
    "profit": 3.5,
    "operations": 3.5,
    "capital_spending": 2.5,
    "cash_flow": 2.5,
    "margin": 2.5,
    "balance_sheet": 1.2,
    "expenses": 0.8,
}
RATE_FACTOR = 0.7
RANGE_FACTOR = 2.0
SEGMENT_FACTOR = 0.25
LONGER_PERIOD_FACTOR = 0.3
ANSWER_FACTOR = 0.25
# A line whose first fact ends after this many characters mentions it in passing.
MAX_OPENING_LENGTH = 110
PASSING_MENTION_FACTOR = 0.4
# Speakers give the main results first, so each later value of a topic matters less.
MENTION_DECAY = 0.4

KEYWORD_SCORE = 1.3
MAX_KEYWORD_COUNT = 3


class Topic(NamedTuple):
    """What a fact measures."""

    is_guidance: bool
    metric: str
    unit: Unit
    is_adjusted: bool
    is_segment: bool
    is_longer_period: bool


class ScoredFact(NamedTuple):
    topic: Topic
    figures: frozenset[Figure]
    is_first_value: bool
    score: float


def score_facts(candidates: list[Candidate]) -> dict[Candidate, list[ScoredFact]]:
    """Score the facts of `candidates`, which must be in spoken order."""
    mentions: dict[Topic, list[frozenset[Figure]]] = defaultdict(list)
    scored_facts: dict[Candidate, list[ScoredFact]] = {candidate: [] for candidate in candidates}
    for candidate in candidates:
        for fact in candidate.facts:
            topic = _get_topic(candidate, fact)
            if fact.figures not in mentions[topic]:
                mentions[topic].append(fact.figures)
            rank = mentions[topic].index(fact.figures)
            score = _get_weight(candidate, fact) / (1 + MENTION_DECAY * rank)
            # Until a total is given, the first part that is named may be most of the company.
            is_main_part = rank == 0 and topic._replace(is_segment=False) not in mentions
            if topic.is_segment and fact.metric not in HIGHLIGHT_METRICS and not is_main_part:
                score *= SEGMENT_FACTOR
            scored_facts[candidate].append(ScoredFact(topic, fact.figures, rank == 0, score))
    return scored_facts


def score_wording(candidate: Candidate) -> float:
    """Score the event, risk or forecast that `candidate` states apart from its facts."""
    if candidate.section is SummarySection.RISKS:
        patterns = [vocabulary.RISK_CAUSE, vocabulary.RISK_EFFECT, vocabulary.FORECAST]
        keyword_count = sum(len(pattern.findall(candidate.text)) for pattern in patterns)
    elif candidate.section is SummarySection.HIGHLIGHTS:
        keyword_count = len(vocabulary.BUSINESS_EVENT.findall(candidate.text))
    else:
        keyword_count = 0 if candidate.facts else 1
    if keyword_count and vocabulary.QUANTITY.search(candidate.text):
        keyword_count += 1
    score = KEYWORD_SCORE * min(keyword_count, MAX_KEYWORD_COUNT)
    return score if candidate.is_prepared else score * ANSWER_FACTOR


def _get_topic(candidate: Candidate, fact: Fact) -> Topic:
    return Topic(
        is_guidance=candidate.section is SummarySection.GUIDANCE,
        metric=fact.metric,
        unit=fact.unit,
        is_adjusted=fact.is_adjusted,
        is_segment=candidate.is_segment,
        is_longer_period=candidate.is_longer_period,
    )


def _get_weight(candidate: Candidate, fact: Fact) -> float:
    weight = METRIC_WEIGHTS[fact.metric]
    if fact.unit is Unit.RATE:
        weight *= RATE_FACTOR
    if candidate.section is SummarySection.GUIDANCE:
        weight *= RANGE_FACTOR if fact.is_range else 1.0
    elif candidate.is_longer_period:
        weight *= LONGER_PERIOD_FACTOR
    is_prominent = fact.unit is Unit.PER_SHARE or fact.is_range
    if not is_prominent and candidate.facts[0].end > MAX_OPENING_LENGTH:
        weight *= PASSING_MENTION_FACTOR
    return weight if candidate.is_prepared else weight * ANSWER_FACTOR
