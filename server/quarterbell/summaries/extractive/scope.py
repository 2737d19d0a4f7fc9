"""Tells whose figure a line reports, the company's or a segment's, and for which period."""

import re

from quarterbell.summaries.extractive.facts import Fact
from quarterbell.summaries.extractive.vocabulary import FORECAST, compile_pattern

# Metrics that a segment does not report, and those that it usually does.
CORPORATE_METRICS = {"earnings_per_share", "dividend", "repurchases", "book_value"}
SEGMENT_METRICS = {"profit", "margin", "expenses", "orders"}

QUARTER = compile_pattern(r"\b(quarter(ly)?|q[1-4]|[1-4]q)\b")
LONGER_PERIOD = compile_pattern(
    r"""\b(year.to.date|full.year|(for|during)\s(the\s)?(fiscal\s)?(year(?!.ago)|20\d\d)|annual
    |(first|second)\shalf|(six|nine|12|6|9)\smonths|(two|three|four|five|\d)\syears
    |^in\s20\d\d)\b"""
)

WHOLE_COMPANY = compile_pattern(
    r"^(?!.*\bsegment\b).*\b(consolidated|total\scompany|company.?wide)\b"
)
COMPANY_SCOPE = compile_pattern(r"\b(total|consolidated|company|companywide)\b")
# The first letter of a capitalized word that is not a financial term or a month.
_PROPER_NAME = (
    r"(?!(I|Slide|Page|Q\d|FY\d*|Fiscal|Quarter|Year|GAAP|Non|Adjusted|Net|Operating|Income|Sales"
    r"|Revenues?|D?EPS|A?FFO|EBIT\w*|NOI|NI[IM]|RO[AEI]C?|AU[MC]|ARR|SG|Cap[Ee]x|FX|USD|EUR|COVID"
    r"|Board|Company|January|February|March|April|May|June|July|August|September|October|November"
    r"|December)\b)[A-Z]"
)
# A capitalized word inside a sentence, or one that is the subject of a verb of reporting.
PROPER_NAME = re.compile(
    rf"(?<=\s){_PROPER_NAME}\w+|^(?!We\b){_PROPER_NAME}\w+"
    r"(?= (reported|delivered|generated|achieved|posted|recorded|produced|had|saw) [a-z]|'s)"
)
PARTIAL_SCOPE = compile_pattern(
    r"""\b(segments?|divisions?|regions?|category|international|domestic|(?<!the\s)business)\b
    | ^(at|within)\s(?!the\s|\$|\w+.end)[^,\d]+,"""
)
# Wording such as "In Refrigeration", "Turning to Aerospace" or "sales in Europe".
SEGMENT_INTRODUCTION = re.compile(
    r"\b(segment|division)\b(?! (margin|operating|profit|results|level))|((^|(?<=\. ))(\w+,? )?"
    r"([Ii]n|[Aa]t|[Ww]ithin|([Tt]urn|[Mm]ov|[Ss]tart|[Bb]eginn)ing (\w+ ){0,2}(to|with))"
    rf"|([Ss]ales|[Rr]evenues?) (in|for|at)) (our |the )?{_PROPER_NAME}"
)
# Revenue that only a period, a verb or a company-wide word qualifies. Any other is a segment's.
COMPANY_REVENUE = compile_pattern(
    r"""(^|[,%]\s|\d\s|\b(total|consolidated|company\S*|overall|worldwide|global|quarter\S*|\S*year
    |our|the|record|\w+ed|grew|expect\w*|anticipate|project|forecast|see|for|and|with|in|of|on|that
    |as|gaap|core|organic|strong|annual|\w+'s?)\s)((net|operating)\s)?
    (revenues?|sales|top.line)\b
    (?!\s(from\s(?!contin|operations)|to\s(the|our)|per\b
    |(in|for)\s(our|this)\s(?!\w+\squarter|fiscal)))"""
)
# An opening that has its own quantity, as in "With 2% from Europe, we expect".
QUANTIFIED_OPENING = re.compile(r"^.*[$%].*, (?=we\b)")
ANY_PERIOD = compile_pattern(r"year|20\d\d|month|half|annual")


def names_segment(text: str, facts: list[Fact], greeting: str) -> bool:
    """Return whether `text` attributes its first fact to a segment, not a name in `greeting`."""
    if not _may_be_partial(facts):
        return False
    subject = QUANTIFIED_OPENING.sub("", text[: facts[0].end])
    if WHOLE_COMPANY.search(subject):
        return False
    has_name = any(name[0] not in greeting for name in PROPER_NAME.finditer(subject))
    is_partial_revenue = facts[0].metric == "revenue" and not COMPANY_REVENUE.search(text)
    return has_name or is_partial_revenue or bool(PARTIAL_SCOPE.search(subject))


def implies_segment(text: str, facts: list[Fact], context: str) -> bool:
    """Return whether `text` would pass for a company total although `context` is on a segment."""
    return (
        _may_be_partial(facts)
        and bool(SEGMENT_INTRODUCTION.search(context))
        and not COMPANY_SCOPE.search(text)
    )


def names_longer_period(text: str) -> bool:
    return bool(LONGER_PERIOD.search(text) and not QUARTER.search(text))


def implies_longer_period(text: str, context: str) -> bool:
    """Return whether `text` would pass for the quarter's although `context` opens on the year."""
    opening = context.partition(". ")[0]
    return (
        names_longer_period(opening)
        and not FORECAST.search(opening)
        and not (QUARTER.search(text) or ANY_PERIOD.search(text))
    )


def _may_be_partial(facts: list[Fact]) -> bool:
    return bool(facts) and not any(fact.metric in CORPORATE_METRICS for fact in facts)
