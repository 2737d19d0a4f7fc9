"""The language of earnings calls, as regular expressions."""

import re


def compile_pattern(source: str) -> re.Pattern[str]:
    return re.compile(source, re.IGNORECASE | re.VERBOSE)


_NUMBER = r"\d+(,\d{3})*(\.\d+)?"
_UNIT = r"(%|\s(percent\b|(m|b|tr)illion|cents|basis\spoints|m+(boe|cf)))"
_VALUE = rf"([$€£]\(?{_NUMBER}{_UNIT}?\)?|{_NUMBER}{_UNIT}|\d+(,\d{{3}})+)"
# One value, or a range whose ends are both rates or both amounts.
QUANTITY = compile_pattern(
    rf"""{_NUMBER}%?(\sto\s|\sand\s|\s?-\s?){_NUMBER}(%|\spercent)
    | [$€£]{_NUMBER}{_UNIT}?(?<!%)(\sto\s|\sand\s|\s?-\s?)[$€£]{_NUMBER}{_UNIT}? | {_VALUE}"""
)
FINITE_VERB = compile_pattern(
    r"""\b(is|are|was|were|has|have|had|will|would|should|could|may|can|\w+'(re|ve|ll)|rose|fell|met
    |grew|came|saw|paid|bought|spent|took|made|won|sold|drove|led|set|hit|stood|stands?|brings?
    |brought|began|expects?|anticipates?|remains?|continues?|sees?|plan|intend|believe|estimate
    |project|forecast|assumes?|represents?|reflects?|includes?|implies|calls|totals|equates
    |translates|ranges|compares?|to\sbe|(?<=,\s)(up|down|an?\s(in|de)crease)
    |(?!adjusted|diluted|consolidated|compared|related|combined|based|weighted)\w{2,}ed)\b"""
)

FORECAST = compile_pattern(
    r"""\b(expect(s|ing)?|anticipat(e|es|ing)|(is|are|now|still)\s(\w+\s)?(expected|projected
    |anticipated|planned|forecast(ed)?|estimated)|forecasting|estimating|projecting|guiding
    |targeting|planning|will|should|we\s(\w+\s){0,2}(project|forecast|estimate|plan|intend)
    |on\strack|aiming|to\sbe\s(in|between|about|approximately|(?=\$)))(?![a-z])"""
)
OUTLOOK = compile_pattern(
    r"\b(guidance|guide|outlook|forecasts?|projections?|expectation|next\s(year|quarter)|ranges?)\b"
)
PAST_TENSE = compile_pattern(
    r"""\b(was|were|came|grew|rose|fell|delivered|(?<!as.)reported(?!\sbasis)|achieved|generated
    |recorded|ended|posted|exceed(ed|ing)|beat|met|in\sline\swith|outperformed|above|ahead\sof)\b"""
)
GUIDANCE_STATEMENT = compile_pattern(
    r"""\b(rais|increas|lower|reduc|reaffirm|reiterat|maintain|withdr[ae]w|suspend|narrow|updat
    |not\s(be\s)?(provid|issu|giv))(e|ed|ing)?\s(\S+\s){0,5}(guidance|outlook)"""
)

# Conditions that are adverse in themselves.
_ADVERSITY = r"""headwinds?|inflation\w*|shortages?|disruptions?|constraints?|uncertain\w*
    |volatility|slowdown|downturn|recession|delays?|pressures?|weakness|softness|outages?
    |challeng(es|ing)|bottlenecks|destocking|oversupply|cancellations|delinquencies|bankruptcies
    |(higher|rising|elevated|increased)\s(\w+\s){0,2}(costs|losses)|(cost|wage)\sincreases
    |(weak|soft|lower|reduced)(er)?\s(\w+\s)?demand"""
RISK_CAUSE = compile_pattern(
    rf"""\b({_ADVERSITY}|tariffs?|litigation|lawsuits?|impairments?|restrictions|shutdowns?
    |lockdowns?|closures|pandemic|covid|variant|catastrophes?|hurricanes?|storms?|wildfires?
    |weather|competition|supply\schain|currency|(low|higher|rising)\sinterest\srates?)\b"""
)
# Wording that states harm, or that an adverse condition is present.
RISK_EFFECT = compile_pattern(
    rf"""\b(negative(ly)?|adverse(ly)?|unfavorabl\w+|hurt\w*|weigh\w*\son|drag|worsen\w*|cautious
    |(impacted|affected|constrained|pressured|limited|delayed|disrupted)\sby
    |(is|are|will|to|could|may|has|have)\s(\w+\s)?(impact|affect|limit|constrain|delay)(ed|ing)?
    |(declin\w+|decreas\w+|down|fell|lower)\s.{{0,60}}(due\sto|because\sof|result\sof|driven\sby)
    |(expect\w*|anticipat\w+|see|seeing|saw|fac(e|ed|ing)|experienc(e|ed|ing)|remains?|be)\s
      (\S+\s){{0,5}}({_ADVERSITY}|difficult)
    |({_ADVERSITY})\s(\S+\s){{0,6}}(persist\w*|continu\w+|remains?|impact\w+|affect\w+
    |reduced))\b"""
)
REASSURANCE = compile_pattern(
    r"""\b(despite|in\sspite|notwithstanding|(?<!partially\s)offset\w*|mitigat\w+|overc[oa]m\w+
    |navigat\w+|manag(e|ed|ing|eable)|confident|pleased|proud|strong\w*|strength\w*|record|improv\w+
    |eas(e|ed|ing)|abat\w+|subsid(e|ed|ing)|no|not|less|fewer|benefit\w*|opportunit\w+|resilien\w+
    |(?<!as\s)well|favorabl\w+|positive\w*|minim\w+|success\w*|tailwinds?|outperform\w*|optimis\w+
    |help\w*|behind\sus|moderat\w+|great|good|excellent|able|grew|exceed\w*|better|address\w*
    |focus\w*|solid|exclud\w+|competitors|promising|actions|ago)\b|n't"""
)
BUSINESS_EVENT = compile_pattern(
    r"""\b(we|company|board)('ve)?\s(\w+\s){0,2}(acquired|launched|opened|signed|won|divested
    |introduced|announced|completed|closed|entered|expanded|secured|approved|authorized|gained)\b
    | \b(were\sawarded|market\sshare\sgains|approval\s(of|for|from)|all.time\s(high|record)
    |(a|new)\srecord|acquisition\sof|partnership\swith|agreement\s(to|with))\b"""
)
# A fast test for a sentence that could be a summary line. It takes lowercase text.
NEWSWORTHY = re.compile(
    rf"\d | guidance | outlook | {RISK_CAUSE.pattern} | {BUSINESS_EVENT.pattern}", re.VERBOSE
)

# Wording that needs an earlier sentence.
CONTEXT_DEPENDENCE = compile_pattern(
    r"""^([^,]{0,25},\s)?(that|it|its|they|their|he|she)\b
    | ^(both|which|there|here|of|or|segment|where|like
      |the\s(\w+\s)?(increase|decrease|decline|improvement|change|growth|rest|remainder|latter
      |former|other|difference|reduction))\b
    | \b(that|the)\s(segment|division|region)\b | ^the\sbusiness
    | \bthis\s(?!quarter|year|morning|afternoon|week|month|time|point|past|fiscal|call|period)
    | \b(of\sthat|that\s(total|amount|number|figure)|such\s(?!as))\b
    | ^.{0,70}\b(these|those)\s(?!results)
    | ^([^,]{0,25},\s)?(as|while|although|because|if|when)\s[^,]*$"""
)
# Conversation, call procedure and superseded guidance.
OFF_TOPIC = compile_pattern(
    r"""\b(slides?|page|chart|thanks?|let\sme|let's|i'll|i\swill|i'd|questions?|i\smean|i\swant
    |welcome|excited|diversity|donat\w+|in\sother\swords|as\sfollows|sorry|probably|kind\sof
    |sort\sof|you|inaudible|indecipherable|technical\sissues)\b
    | ^(our\s|the\s)?(previous|prior)\s | \bi\s(also|talked|mentioned|said)
    | \? | \.\.\. | \s--\s"""
)
