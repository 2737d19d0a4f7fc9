"""Estimates how much a candidate line tells an investor."""

from collections import defaultdict

from quarterbell.summaries.extractive import vocabulary
from quarterbell.summaries.extractive.candidates import Candidate
from quarterbell.summaries.schemas import SummarySection

# Speakers give company totals first, then segments, so later mentions of a metric matter less.
MENTION_DECAY = {"earnings_per_share": 0.1, "revenue": 0.2}
DEFAULT_MENTION_DECAY = 0.3
# The score of a line that reports no metric.
OTHER_RESULT_SCORE = 0.6
BASE_SCORE = 0.4
KEYWORD_SCORE = 0.4
FIGURE_SCORE = 0.7

SECONDARY_METRIC_FACTOR = 0.5
OPENING_WORD_COUNT = 12
PASSING_MENTION_FACTOR = 0.6
FIGURE_BONUS = 0.4
MAX_COUNTED_FIGURES = 4
ANSWER_FACTOR = 0.3
ATTRIBUTION_FACTOR = 0.4
PARTIAL_SCOPE_FACTOR = 0.6
OTHER_PERIOD_FACTOR = 0.5
COMPANY_SCOPE_FACTOR = 1.2
DOLLAR_AMOUNT_FACTOR = 1.6
GUIDANCE_RANGE_FACTOR = 1.5


def score_candidates(candidates: list[Candidate]) -> dict[Candidate, float]:
    """Score `candidates`, which must be in spoken order."""
    mention_counts: dict[tuple[SummarySection, str], float] = defaultdict(float)
    scores = {}
    for candidate in candidates:
        metric_scores = []
        for metric in candidate.metrics:
            decay = MENTION_DECAY.get(metric, DEFAULT_MENTION_DECAY)
            mention_count = mention_counts[candidate.section, metric]
            prominence = _get_prominence(candidate, metric)
            weight = vocabulary.METRIC_WEIGHTS[metric] * prominence
            metric_scores.append(weight / (1 + decay * mention_count))
            mention_counts[candidate.section, metric] += prominence
        primary_score, *secondary_scores = sorted(metric_scores, reverse=True) or [0.0]
        score = primary_score + SECONDARY_METRIC_FACTOR * sum(secondary_scores)
        scores[candidate] = max(score, _score_wording(candidate)) * _get_context_factor(candidate)
    return scores


def _get_prominence(candidate: Candidate, metric: str) -> float:
    """Return 1 when the line opens with `metric`, and less when it mentions it in passing."""
    is_subject = vocabulary.METRIC_PATTERNS[metric].search(_get_opening(candidate))
    return 1.0 if is_subject or metric == "earnings_per_share" else PASSING_MENTION_FACTOR


def _get_opening(candidate: Candidate) -> str:
    return " ".join(candidate.text.split()[:OPENING_WORD_COUNT])


def _score_wording(candidate: Candidate) -> float:
    if candidate.section is SummarySection.FINANCIALS:
        return OTHER_RESULT_SCORE
    is_risk = candidate.section is SummarySection.RISKS
    pattern = vocabulary.RISK_CAUSE if is_risk else vocabulary.BUSINESS_EVENT
    keyword_count = min(len(pattern.findall(candidate.text)), 2)
    return BASE_SCORE + KEYWORD_SCORE * keyword_count + FIGURE_SCORE * bool(candidate.figures)


def _get_context_factor(candidate: Candidate) -> float:
    text = candidate.text
    is_risk = candidate.section is SummarySection.RISKS
    factor = 1.0 if candidate.is_prepared else ANSWER_FACTOR
    factor *= 1 + FIGURE_BONUS * min(len(candidate.figures), MAX_COUNTED_FIGURES)
    opening = _get_opening(candidate)
    if vocabulary.ATTRIBUTION.search(opening) and not is_risk:
        factor *= ATTRIBUTION_FACTOR
    if vocabulary.PARTIAL_SCOPE.search(opening):
        factor *= PARTIAL_SCOPE_FACTOR
    if vocabulary.OTHER_PERIOD.search(text):
        factor *= OTHER_PERIOD_FACTOR
    if vocabulary.COMPANY_SCOPE.search(text):
        factor *= COMPANY_SCOPE_FACTOR
    if "$" in text:
        factor *= DOLLAR_AMOUNT_FACTOR
    if candidate.section is SummarySection.GUIDANCE and vocabulary.RANGE.search(text):
        factor *= GUIDANCE_RANGE_FACTOR
    return factor
