"""Shortens a sentence to its statement. The result is always one contiguous quotation."""

import re

from quarterbell.summaries.extractive.vocabulary import (
    FINITE_VERB,
    PER_SHARE_AMOUNT,
    QUANTITY,
    compile_pattern,
)

LONG_SENTENCE_WORD_COUNT = 14
MIN_STATEMENT_WORD_COUNT = 5

LEADING_FILLER = compile_pattern(
    r"""
    (and|but|so(?!\sfar)|now|well|also|yes|yeah|okay|then)\b,?\s
    | (finally|lastly|overall|additionally|in\saddition|importantly|however|again|first|second
      |third|next|further(more)?|moreover|meanwhile|similarly|obviously|of\scourse|in\sfact|notably
      |specifically|therefore|accordingly|consequently|that\ssaid|in\s(summary|closing|total|short)
      |as\sa\s(result|reminder)|all\sin(\sall)?|to\s(summarize|recap|sum\sup)|as\ssuch|look|today
      |you\sknow|i\smean|at\sthe\ssame\stime
      |for\sexample|as\san\sexample|to\slevel\sset
      |first\sof\sall|on\sthat\snote|by\sthe\snumbers|in\scombination|as\sexamples|yesterday
      |as\sexpected|net|clearly|all\stold),\s
    | (as\s(i|we|you|[a-z]+)\s[^,\d]{0,20}(mention|not|said|say|discuss|highlight|indicat|see|saw
      |know|shar|recall|heard|stat|outlin|announc)|as\s(shown|noted|mentioned|previously|detailed)
      |(with|given|despite|based\son|putting|taking|considering|against|because\sof|in\slight\sof)
        \s(all\s)?(of\s)?(that|this|these|those|it)\b
      |(turning|moving|starting|beginning|looking)\s[^,]{0,15}(slide|page|ahead|forward)
      |(on|from)\s(slide|page)
      |regarding\s(the\s)?outlook|in\sour\s(earnings|press)\srelease
      |based\son|assuming\sno\b)[^,$%]{0,60},\s(?!which|as\swell)
    | (turning|moving|starting|beginning|looking|on|as\s)[^$%]{0,25}\b(slide|page)\s\w+
      [^$%]{0,90}?,\s(?!which)
    | (i|we)(\sam|\sare|'m|'re|\swere|\swas)\s(\w+\s)?(pleased|happy|proud|excited|delighted)\sto\s
      (report|announce|say|share)\sthat,?\s
    | (turning|moving|looking|taking\sa\slook|switching|shifting)\s[^,$%]{0,30}
      (results|highlights|statement|sheet|cash\sflow|guidance|outlook|financials|quarter|p&l
      |businesses
      |performance)
      [^,\d]{0,20}(,\s(where\s)?|\swhere\s)
    | (on\sthe\s(bottom\sline|top\sline|earnings\sside)|as\sannounced|with\sregards?\sto\sshare
      |in\s(this\smorning's|today's))[^,\d]{0,25},\s
    | (i\s(think|believe|would\ssay)(\sthat)?|(please\s|i\swould\s|i'll\s)?note\sthat
      |(you\scan|you'll|you\swill|you)\s(see|read|note)\sthat
      |it's\s(worth\snoting|important\sto\snote)\sthat),?\s
    """
)
EXPLANATORY_CLAUSE = compile_pattern(
    r"""
    (,\s|\s--\s|;\s)(which(?!\s\w+\s(an?\s)?(\S+\s)?(increase|decrease|up|down)\b)
      |reflecting|driven|led\sby|primarily|mainly|largely|due\sto|as\s(we|a\sresult
      |the|our)|with\s(?!a\srange)|while|despite|including|resulting|supported|helped|benefiting
      |demonstrating|marking|thanks\sto|given|because|so\s|but\s|and\s(we|our|the|this|that|it|i)\b
      |partially|partly|although|even\s|highlighting|exceeding|well\sabove|based\son)
    | (?<!\swas)(?<!were)(?<!\sis)(?<!\sare)(?<!\sbe)(?<!\sand)(?<!ly)(?<!been)
      \s((primarily|mainly|largely|mostly)\s)?(driven\s(\w+ly\s)?by|due\s(\w+ly\s)?to
      |as\sa\sresult\sof
      |reflecting|as\s(we|our|the|ongoing|strong|higher|lower))\s
    """
)
CONVERSATIONAL_CLAUSE = compile_pattern(
    r",\s(and|which|as|but|with)\b[^,]*(\s--\s|\b(you|slide|page|i'll|i\swill|thanks)\b)"
)
PRIOR_PERIOD_COMPARISON = compile_pattern(
    r",?\s(as\s)?(?<!which\s)(?<!and\s)(compared\s(to|with)|versus)\s[^$,]{0,45}\$"
)
DANGLING_ENDING = compile_pattern(
    r"\b(and|or|was|were|is|are|that|which|the|of|to|when|but|part|a\s\w+\s(in|de)crease)$"
)
# A trailing clause that reports a result of its own.
ESSENTIAL_CLAUSE = compile_pattern(
    r"\b(revenues?|sales|eps|earnings\sper)\b[^,]{0,40}\$|\b(comp|same.store)\ssales[^,]{0,20}\d"
)


def find_statement_span(sentence: str, *, keep_explanation: bool) -> tuple[int, int]:
    """Return the offsets of `sentence` without leading filler and trailing commentary."""
    start = 0
    while filler := LEADING_FILLER.match(sentence, start):
        start = filler.end()
    statement = _remove_aside(sentence[start:].rstrip(".!"))
    if not keep_explanation and len(statement.split()) > LONG_SENTENCE_WORD_COUNT:
        statement = _remove_comparison(_remove_explanation(statement))
    return start, start + len(statement)


def _remove_aside(statement: str) -> str:
    aside = CONVERSATIONAL_CLAUSE.search(statement)
    head = statement[: aside.start()] if aside else statement
    return head if _is_complete(head) else statement


def _remove_explanation(statement: str) -> str:
    for clause in EXPLANATORY_CLAUSE.finditer(statement):
        head, tail = statement[: clause.start()], statement[clause.start() :]
        if _is_complete(head) and not (
            PER_SHARE_AMOUNT.search(tail) or ESSENTIAL_CLAUSE.search(tail)
        ):
            return head.rstrip(", ")
    return statement


def _remove_comparison(statement: str) -> str:
    comparisons = list(PRIOR_PERIOD_COMPARISON.finditer(statement))
    if len(comparisons) != 1:
        return statement
    head, tail = statement[: comparisons[0].start()], statement[comparisons[0].start() :]
    if "$" in head and _is_complete(head) and not re.search(r"\b(and|while|but)\b", tail):
        return head
    return statement


def _is_complete(clause: str) -> bool:
    return (
        len(clause.split()) >= MIN_STATEMENT_WORD_COUNT
        and bool(QUANTITY.search(clause) and FINITE_VERB.search(clause))
        and not DANGLING_ENDING.search(clause)
    )
