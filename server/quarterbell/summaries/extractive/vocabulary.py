"""The language of earnings calls, as regular expressions."""

import re


def compile_pattern(source: str) -> re.Pattern[str]:
    return re.compile(source, re.IGNORECASE | re.VERBOSE)


QUANTITY = compile_pattern(r"[$€£]\s?\d|\d\s?(%|percent|million|billion|basis\spoints)|\d,\d{3}")
RANGE = compile_pattern(r"\d(%|\s[mb]illion)?(\sto\s|\sand\s|-)(\w+[\s-])?\$?\d")
PER_SHARE_AMOUNT = compile_pattern(
    r"\$\d{1,3}\.\d\d(?!\d|\s?(?:m|b|tr)illion)|\$\d+(?=\s(?:a|per)\sshare)"
)
FINITE_VERB = compile_pattern(
    r"""\b(is|are|was|were|has|have|had|will|would|should|could|may|can|\w+'(re|ve|ll)|rose|fell
    |grew|came|saw|paid|bought|spent|took|made|won|sold|drove|led|set|hit|stood|stands?|brings?
    |brought|expects?|anticipates?|remains?|continues?|see|plan|intend|believe|estimate|project
    |forecast|assumes?|represents?|reflects?|includes?|implies|calls|totals|equates|translates
    |ranges|compares?|rolls|results\sin|gives|puts|amounts|increases|raises|leaves|marks|look\sfor
    |think|to\sbe|(?<=,\s)(up|down)|(?<=\d,\s)an?\s(in|de)crease|(?<=illion,\s)an?\s(in|de)crease
    |(?!adjusted|diluted|consolidated|compared|related|combined|based|weighted)\w{2,}ed)\b"""
)

# The metrics that a line can report, with their importance to an investor.
METRIC_WEIGHTS = {
    "earnings_per_share": 10.0,
    "revenue": 8.0,
    "comparable_sales": 5.0,
    "segment_revenue": 1.5,
    "profit": 3.5,
    "dividend": 4.5,
    "repurchases": 3.0,
    "orders": 4.0,
    "operations": 3.0,
    "cash_flow": 3.0,
    "capital_spending": 3.0,
    "margin": 2.5,
    "savings": 2.5,
    "balance_sheet": 2.0,
}
METRIC_PATTERNS = {
    "earnings_per_share": compile_pattern(
        r"""\b(d?eps|a?ffo|funds\sfrom\soperations)\b
        | \b(earnings|income|loss|earned|profit)\b.{0,90}\b(per|a)\s(\w+\s){0,2}share\b
        | \bearnings\b[^$]{0,40}\$\d+\.\d\d(?!\d|\s?[mb]illion)"""
    ),
    # Revenue that only a period or a company-wide word qualifies. Any other is a segment's.
    "revenue": compile_pattern(
        r"""(^|,\s|(?<!%\sof\s)\b
        (total|consolidated|company.?(wide|'s)?|overall|quarter(ly)?|q[1-4]|year|20\d\d|'\d\d
        |our|record|reported|delivered|generated|achieved|posted|expects?|anticipates?|for|and|with
        |gaap|adjusted|that|as|project|sale)\s)
        ((net|operating)\s)?(revenues?|sales)\b
        (?!\s(from|in\s(?!the\s(\w+\squarter|quarter|range)|q\d|20)
        |to\s(the|our)|per\b|team|force|mix|price))
        | \bnet\sinterest\sincome\b
        | \d\s[mb]illion\s(in|of)\s(total\s|net\s)?(revenues?|sales)\b"""
    ),
    "segment_revenue": compile_pattern(r"(?<!of\s)\b(revenues?|sales|premiums?)\b"),
    "comparable_sales": compile_pattern(
        r"\b(same.(store|center|property)|(comp|comparable|identical)\s(store\s)?sales|organic)"
    ),
    "profit": compile_pattern(r"\b(ebitda?|noi|(net|operating)\s(income|profit|earnings|loss))\b"),
    "dividend": compile_pattern(r"\bdividend\b"),
    "repurchases": compile_pattern(r"\b(repurchas|buyback|bought\sback)"),
    "orders": compile_pattern(
        r"\b(backlog|orders|bookings|arr|aum|assets\sunder|auc|net\sproduction)\b"
    ),
    "operations": compile_pattern(
        r"\b(occupancy|load\sfactor|subscribers|deposits|loans|volumes?|shipments|deliveries)\b"
    ),
    "cash_flow": compile_pattern(r"\bcash\s(flows?|from\soperat|provided)"),
    "capital_spending": compile_pattern(r"\b(capex|capital\s(expenditure|spend))"),
    "savings": compile_pattern(r"\b(savings|synergies|run.rate\sbenefits?|cost\sreductions?)\b"),
    "margin": compile_pattern(r"\bmargins?\b"),
    "balance_sheet": compile_pattern(
        r"\b(book\svalue|liquidity|inventories|leverage\sratio|net\sdebt|return\son)\b"
    ),
}
ADJUSTED_BASIS = compile_pattern(r"\b(adjusted|non.gaap|core|excluding|pro\sforma|operating)\b")
COMPANY_SCOPE = compile_pattern(r"\b(total|consolidated|company|record|quarter|q[1-4])\b")
PARTIAL_SCOPE = compile_pattern(
    r"\b(segments?|divisions?|business(es)?|regions?|category|americas?|europe|emea|asia|china)\b"
)
_PROPER_NAME = (
    r"(?!Slide|Page|Q\d|GAAP|EPS|EBIT|FY|US|U\.S|Jan|Feb|March|Apr|May|Ju|Aug|Sep|Oct|Nov|Dec)[A-Z]"
)
# An opening such as "In Refrigeration" or "Turning to Aerospace".
NAMED_UNIT_OPENING = re.compile(
    r"(^|(?<=\. ))(In|At|Within|(Turning|Moving|Starting|Beginning) (\w+ ){0,2}(to|with))"
    rf" (our |the )?{_PROPER_NAME}"
)
# A subject such as "income in Mission Systems" or ", Material Handling net sales".
NAMED_UNIT_SUBJECT = re.compile(
    rf"{NAMED_UNIT_OPENING.pattern}| (in|at) {_PROPER_NAME}"
    rf"| {_PROPER_NAME}[a-z]+'? (net |adjusted )?(sales|revenue|margin|operating|EBITDA)"
)
SEGMENT_INTRODUCTION = re.compile(rf"\b(segment|division)\b|{NAMED_UNIT_OPENING.pattern}")
# Wording that says whose figure a line reports: the company's, or a named unit's.
EXPLICIT_SUBJECT = re.compile(
    r"(?i:\b(total|consolidated|company|eps|share|cash|capital|capex|debt|tax|dividend)\b)"
    r"|\s(?!Q\d|GAAP|EBIT|FX|COVID|FY)[A-Z]\w"
)
# An amount that explains a change in a metric without stating the metric.
ATTRIBUTION = compile_pattern(
    r"""\b(impact\w*|contribut\w+|headwinds?|tailwinds?|benefit\w*|accreti\w+|diluti\w+|added
    |charges?|offset|related\sto|attributable\sto\s(?!common|the\scompany)|accounted\sfor)\b"""
)
OTHER_PERIOD = compile_pattern(
    r"""\b(year.to.date|first\s(half|(six|nine|6|9)\smonths)|(last|past|trailing)\s\w+\s(months
    |years)|of\slast\syear\s(was|were))"""
)

OUTLOOK = compile_pattern(
    r"""\b(expects?|expecting|anticipates?|anticipating|(is|are|now|still)\s(\w+\s)?(expected
    |projected|anticipated|forecast(ed)?|estimated)|guidance|guiding|our\sguide|aiming|next\syear
    |outlook|forecasts?|forecasting|projecting|we\s(\w+\s)?(project|estimate|plan|intend)|planning
    |targeting|on\s(our\s)?track\sto|believes?\sthat.*will\sbe|should\s(be|come|grow)
    |will\s\w+\sto\s\$\S+|will\s(be|range)\s(in\sthe|between|approximately|about|around|up|down
    |from)|(raising|increasing|reaffirming|reiterating|narrowing|lowering|updating|maintaining
    |adjusting|revising)\s(both\s)?(our|the)|projections?|to\sbe\s(in\s(the|a)\srange|between|\$)
    |believe\s[^,]{0,40}will\sbe|we\ssee\s20\d\d|expectation\s(is|for)|expected\sto)\b"""
)
FORWARD_VERB = compile_pattern(
    r"\b(expect(s|ing)?|anticipat(e|es|ing)|will|should|to\sbe|plan|(is|are)\s(\w+\s)?\w+ed\sto)\b"
)
PAST_TENSE = compile_pattern(
    r"""\b(was|were|came|grew|rose|fell|delivered|reported|achieved|generated|recorded|outperformed
    |made)\b"""
)

RISK_CAUSE = compile_pattern(
    r"""\b(headwinds?|inflation\w*|shortages?|disruptions?|constraints?|tariffs?|uncertaint\w+
    |volatility|slowdown|downturn|recession|litigation|lawsuits?|delays?|pressures?|weakness
    |softness|impairments?|outages?|challenges|(higher|rising|elevated)\s(\w+\s){0,2}(costs|prices
    |losses)|(weak|soft|lower|reduced)(er)?\s(\w+\s)?demand|(delta|omicron)\svariant|restrictions
    |shutdowns?|supply\schain\s(issues|problems)|(cost|freight|wage)\sincreases|catastrophes?)\b"""
)
RISK_EFFECT = compile_pattern(
    r"""\b(negatively|adversely|unfavorabl\w+|hurt|weigh\w*\son|impact\w*|affect\w*|persist\w*
    |worsen\w*|limit\w*|reduc(e|ed|ing)|continue\sto\s(see|face|experience)|fac(e|ed|ing)
    |experienc(ed|ing)|remains?\s(\w+\s)?(a|high|elevated|challenging|uncertain)|expect\w*
    |anticipate\w*|seeing|continues?|due\sto|caus(ed|ing)|result(ed|ing)\sin|significant|ongoing
    |increas(ed|ing)|saw)\b"""
)
REASSURANCE = compile_pattern(
    r"""\b(despite|in\sspite|offset\w*|mitigat\w+|overc[oa]m\w+|navigat\w+|manag(e|ed|ing)
    |confiden\w+|pleased|proud|strong\w*|record|improv\w+|eas(e|ed|ing)|abat\w+|subsid(e|ed|ing)
    |recover\w*|no|not|less|fewer|benefit\w*|opportunit\w+|resilien\w+|(?<!as\s)well|favorabl\w+
    |positive\w*|minim\w+|success\w*|tailwinds?|outperform\w*|optimis\w+|solutions?|help\w*
    |behind\sus|moderat\w+|great|good|able|competitors|steps|promising|engaged|mov(e|ed|ing)\spast
    |grew|growth|exceed\w*|better|lifted|lifting|relax\w*|hope|picked\sup|address\w*|actions
    |focus\w*|withstand|allow\w*|solid|temporary|normalizing|but\swe)\b|n't"""
)
BUSINESS_EVENT = compile_pattern(
    r"""\b(acqui(red|re|sitions?)|launch(ed)?|opened|signed|won|awarded|partnership|agreement|record
    |market\sshare|divest\w+|new\s(products?|stores|customers|contracts?)|approv(ed|al)
    |all.time\shigh|announced|completed|expanded|introduced)\b"""
)

NEWSWORTHY = compile_pattern(rf"\d | guidance | outlook | {BUSINESS_EVENT.pattern}")

# Wording that needs an earlier sentence, or that is conversational.
CONTEXT_DEPENDENCE = compile_pattern(
    r"""^(this(?!\s(quarter|year|morning))|that|these|those|it|they|their|he|she|both|which|such
      |there
      |here|of\s(that|this|which)|the\s(\w+\s)?(increase|decrease|decline|improvement|change|growth
      |rest
      |remainder|balance\s(?!sheet)|latter|former|other|difference|reduction))\b
    | \b(this|that|these|those|the|basis,)\s(segment|business|division|region|market|area|group)\b
    | \bthat\s(total|amount|number|figure)\b | \bthis\s(dynamic|slowdown|trend)\b
    | \bof\sthat, | :\sfirst\b
    | ^(segment|where|like|one,|two,|three,|just\sto|in\sother\swords|to\spause)(?!\w)
    | ^(our\s|the\s)?(previous|prior)\s
    | ^([^,]{0,25},\s)?(as|while|although|because|if|when)\s[^,]*$ | \bwas\sdriven\sby\D*$
    | ^.{0,70}\b(these|those)\s(?!results)\w+ | \b(kind\sof|sort\sof|you)\b | \s--\s"""
)
CALL_PROCEDURE = compile_pattern(
    r"""\b(slides?|page|chart|thank|thanks|let\sme|let's|i'll|i\swill|i'd|turn\sthe\scall|questions?
    |i\smean|i\swant|keep\sin\smind|as\sfollows|diversity|donat\w+|excuse\sme|sorry|probably
    |we've\sgot|you\sknow|inaudible|indecipherable|technical\sissues)\b | \? | \.\.\."""
)
EARNINGS_GUIDANCE_RANGE = compile_pattern(
    r"(?<!previous\s)(?<!prior\s)guidance\srange[^$]{0,40}\$\d+\.\d\d\sto\s\$\d+\.\d\d"
)
GUIDANCE_STATEMENT = compile_pattern(
    r"""\b(rais|increas|lower|reduc|reaffirm|reiterat|maintain|withdr[ae]w|suspend|narrow|provid
    |issu|giv)\w*\s(\S+\s){0,5}(guidance|outlook)"""
)
