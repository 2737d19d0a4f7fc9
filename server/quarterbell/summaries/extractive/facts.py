"""Finds the facts in a sentence: each quantity, with the metric that it measures."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from quarterbell.summaries.extractive.vocabulary import OUTLOOK, QUANTITY, compile_pattern
from quarterbell.summaries.grounding import Figure, extract_figures

METRIC_NAMES = {
    "earnings_per_share": r"d?eps|a?ffo|funds\sfrom\soperations|earnings\sper",
    "comparable_sales": r"""(same.(store|center|property|restaurant)|comp(arable)?|identical
        |like.for.like)\s(\w+\s)?(sales|revenues?|noi|net\soperating\sincome)|comps|revpar""",
    "organic_growth": r"organic(\s(net\s)?(sales|revenues?))?",
    "backlog": r"backlog|rpo|remaining\sperformance\sobligations?",
    "orders": r"""orders|bookings|billings|arr|aum|auc|assets\sunder
        |recurring\srevenue|(written|earned)\spremiums?|premiums?\s(written|earned)""",
    "expenses": r"expenses?|costs?(\sof\s(sales|revenues?))?|sg&a|r&d|tax\srate|charges?",
    "revenue": r"""(?<!%\sof\s)(?<!percentage\sof\s)(revenues?|sales|top.line)
        (?!\s(mix|price|force|team))""",
    "net_interest_income": r"net\sinterest\sincome|nii",
    "margin": r"""((ebitda?|profit|income)\s)?margins?|nim|return\son|ro(a|e|ic|tce)
        |(combined|efficiency|operating|loss|care)\sratio""",
    "profit": r"ebitda?\w?|noi|income|profit|earnings|earned|loss|bottom.line",
    "dividend": r"dividends?|(quarterly|cash)\sdistribution",
    "repurchases": r"repurchas\w+|buybacks?|bought\sback",
    "cash_flow": r"free\scash|cash\s(flows?|from\soperat\w+|provided|generat\w+)",
    "capital_spending": r"capex|capital\s(expenditures?|spend\w*|budget|investments?|plan|program)",
    "savings": r"savings|synergies|cost\sreductions?",
    "operations": r"""occupancy|load\sfactor|capacity|production|subscribers|members(hip)?|deposits
        |loans|inventor(y|ies)|volumes?|shipments|deliveries|traffic|admissions|rate\sbase
        |net\s(in|out)?flows""",
    "book_value": r"book\svalue|net\sasset\svalue|nav",
    "balance_sheet": r"liquidity|cash|debt|cet.?1",
}
METRIC = compile_pattern(
    r"\b(?:" + "|".join(f"(?P<{name}>{source})" for name, source in METRIC_NAMES.items()) + r")\b"
)
ADJUSTABLE_METRICS = {"earnings_per_share", "profit", "margin", "cash_flow"}
ADJUSTED_BASIS = compile_pattern(
    r"\b(adjust\w+|non.gaap|core|excluding|pro\sforma|operating|underlying|normalized|free)\b"
)
# The link in "$2 billion in net sales", "12% revenue growth" or "a 5% increase in orders".
METRIC_LINK = compile_pattern(
    r"\s((in|of|(increase|decrease|decline|growth)\sin)\s((?!and|to|with)[\w-]+\s){0,3})?"
)
PER_SHARE_AMOUNT = compile_pattern(
    r"""[$€£]\(?\d{0,3}\.\d\d(?!\d|\s?(m|b|tr)illion|\sper\s(?!share|diluted|common|basic|fully))
    | \d+\scents"""
)
PER_SHARE_WORDING = compile_pattern(r"\b(per|a)[\s-](\w+\s){0,2}share\b")
# Wording before an amount that is a change or a starting level, as in "rose $2 million".
CHANGE_PREFIX = compile_pattern(
    r"""\b(up|down|by|(?<!range\s)from|(in|de)creased?(\sof)?|grew|rose|fell|declined|improved)\s
    ((\w+ly|about|around|over)\s)?$"""
)
# Wording around a quantity that makes it a base of comparison or a component of a metric.
INCIDENTAL_PREFIX = compile_pattern(
    r"""\b((compare[ds]\s(to|with)|versus|vs\.|against|(than|from|over)\s(last
      |(\w+\s)?(previous|prior))|impact\w*|contribut\w+|benefit|headwinds?|added|accounted\sfor)
      ((?!\s(to|at|was|were|rose|grew|increased|we)\s)[^$%,]){0,60}
    |(includ\w+|exclud\w+|price\sof)\s((?!to\s|was\s|were\s)\w+\s){0,2}
    |from\s(?=\$))(\$\S+\s\w+illion,?\sor\s)?$"""
)
INCIDENTAL_SUFFIX = compile_pattern(
    r"""\s((per|a)\s(\w+\s)?share\s)?(of\s(our|that)|to\s(eps|earnings)
    |(of\s|in\s)?((?!\w+ing|before|after|and)[\w-]+\s)?(impact|benefit|headwind|tailwind|charge|gain
      |contribution|related|accretion|dilution)s?)\b"""
)
PREFIX_LENGTH = 80
# The most characters between a metric and a quantity that is not an amount per share.
MAX_METRIC_DISTANCE = 80


class Unit(Enum):
    PER_SHARE = auto()
    AMOUNT = auto()
    RATE = auto()


@dataclass(frozen=True)
class Fact:
    metric: str
    unit: Unit
    is_adjusted: bool
    figures: frozenset[Figure]
    end: int

    @property
    def is_range(self) -> bool:
        return len(self.figures) > 1


def list_facts(text: str) -> list[Fact]:
    """Return the facts of `text`. A range is one fact, and a prior period's amount is none."""
    quantities = list(QUANTITY.finditer(text))
    mentions = list(METRIC.finditer(text)) if quantities else []
    facts: list[Fact] = []
    for quantity in quantities:
        unit = _get_unit(quantity)
        figures = _extract_stated_figures(quantity, unit)
        if figures and (metric := _find_metric(quantity, unit, mentions)):
            # Each quantity in "EPS of $1.10 and adjusted EPS of $1.20" has its own basis.
            clause_start = facts[-1].end if facts and facts[-1].unit is unit else 0
            clause = text[clause_start : quantity.end()]
            is_adjusted = metric in ADJUSTABLE_METRICS and bool(ADJUSTED_BASIS.search(clause))
            facts.append(Fact(metric, unit, is_adjusted, frozenset(figures), quantity.end()))
    return facts


def _get_unit(quantity: re.Match[str]) -> Unit:
    if any(word in quantity[0] for word in ("%", "percent", "basis")):
        return Unit.RATE
    is_per_share = "illion" not in quantity[0] and (
        PER_SHARE_AMOUNT.match(quantity.string, quantity.start())
        or PER_SHARE_WORDING.match(quantity.string, quantity.end() + 1)
    )
    return Unit.PER_SHARE if is_per_share else Unit.AMOUNT


def _extract_stated_figures(quantity: re.Match[str], unit: Unit) -> set[Figure]:
    """Return the figures of `quantity` that state a metric's level or rate of growth."""
    prefix = quantity.string[: quantity.start()][-PREFIX_LENGTH:]
    if INCIDENTAL_PREFIX.search(prefix) or INCIDENTAL_SUFFIX.match(quantity.string, quantity.end()):
        return set()
    if unit is not Unit.RATE and CHANGE_PREFIX.search(prefix):
        return extract_figures(quantity[0].partition(" to ")[2])
    return extract_figures(quantity[0])


def _find_metric(quantity: re.Match[str], unit: Unit, mentions: list[re.Match[str]]) -> str | None:
    """Return the metric that `quantity` is linked to, or else the one that precedes it."""
    text = quantity.string
    preceding = [mention for mention in mentions if mention.start() < quantity.start()]
    following = mentions[len(preceding) : len(preceding) + 1]
    for mention in following:
        link = text[quantity.end() : mention.start()]
        if METRIC_LINK.fullmatch(link) or not (preceding or "," in link):
            preceding.append(mention)
    if unit is Unit.PER_SHARE:
        return _find_per_share_metric(text, [mention.lastgroup for mention in preceding])
    if not preceding or abs(quantity.start() - preceding[-1].end()) > MAX_METRIC_DISTANCE:
        return None
    name = preceding[-1].lastgroup
    return "profit" if name == "earnings_per_share" and unit is Unit.AMOUNT else name


def _find_per_share_metric(text: str, names: list[str | None]) -> str | None:
    for name in reversed(names):
        if name in ("earnings_per_share", "profit"):
            return "earnings_per_share"
        if name in ("dividend", "book_value"):
            return name
    # Guidance, or an amount per diluted share, is earnings unless another metric is named.
    is_earnings = not names and (OUTLOOK.search(text) or "diluted share" in text)
    return "earnings_per_share" if is_earnings else None
