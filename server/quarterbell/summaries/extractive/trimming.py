"""Shortens a sentence to its statement. The result is always one contiguous quotation."""

from quarterbell.summaries.extractive.scope import PROPER_NAME
from quarterbell.summaries.extractive.vocabulary import (
    FINITE_VERB,
    OFF_TOPIC,
    QUANTITY,
    compile_pattern,
)

MIN_STATEMENT_WORD_COUNT = 4

LEADING_FILLER = compile_pattern(
    r"""
    (and|but|so(?!\sfar)|now|well|also|yes|yeah|okay|then)\b,?\s
    | (?!organic|sequential|international|domestic)\w+ly,\s
    | (overall|however|again|one|two|three|first|second|third|fourth|more\s\w+ly|going\sforward|next
      |further(more)?|moreover|meanwhile|therefore|today|yesterday|look|of\scourse|that\ssaid
      |all\s(in|told|in\sall)|you\sknow|i\smean|in\s(addition|fact|summary|closing|short)
      |for\sexample|on\sthat\snote|at\sthe\ssame\stime|to\s(summarize|recap|sum\sup)),\s
    | [^\d]{0,60}?\b(pleased|happy|proud|excited|delighted|want|like|worth|important|please)\s
      (\w+\s){0,2}(report|announce|say|share|highlight|note|noting|mention|point\w*\sout)\sthat,?\s
    | as\s([^,$%]{0,25}\s)?((?!adjust|report|compar)\w+ed|said|know|see|saw)\b[^,$%]{0,35},\s
    | (i\s(think|believe|would\ssay)(\sthat)?|note\sthat),?\s
    """
)
_CLAUSE_OPENING = r"""(?=(?-i:[A-Z])|(we|our|the|for|in|on|total|net|adjusted|gaap|diluted
    |consolidated|revenues?|sales|earnings|eps|first|second|third|fourth|q[1-4]|full|operating|gross
    |free|cash)\b)"""
# An opening that addresses the listener or refers to a slide or an earlier remark.
ASIDE = compile_pattern(
    rf"""[^$%]{{0,60}}?\b(slides?|page|you|let\sme|let's|mentioned|noted)\b
    [^$%]{{0,100}}?(,\s(where\s)?|\sthat\s){_CLAUSE_OPENING}"""
)
# An introductory phrase. It is filler unless it also qualifies the statement.
INTRODUCTION = compile_pattern(
    rf"""(as\s(a|such)|with\s(th|regard|respect)\w+|given|based|turning|moving|starting|beginning
    |looking|switching|shifting|taking|putting|considering|regarding|from\san?|on\sthe|because\sof
    |in\s(terms|light|our|this|today's)
    |(just\s)?to)\b[^,$%]{{0,80}},\s(where\s)?{_CLAUSE_OPENING}"""
)
QUALIFIER = compile_pattern(
    r"\b(quarter|q[1-4]|year|20\d\d|guidance|outlook|segment|business|adjust\w+|exclu\w+|gaap)\b"
)
CLAUSE_BOUNDARY = compile_pattern(
    r"""
    \s--\s | ,\s(which(?!\s\w+\s(an?\s)?(\S+\s)?(increase|decrease|up|down)\b)|(?!represent|exclud
      |grow|increas|declin|assum)\w+ing|led|primarily|mainly|largely|partially|partly|as(?!\sadj)
      |with|while|despite|supported|helped|thanks|given|because|so|but|although|even|well|based
      |and(?=\s(we|our|the|this|that|it|i)\b|[^,]{0,50}\b(was|were|is|are|\w+ed)\s))\s
    | ,?(?<!\swas)(?<!were)(?<!\sis)(?<!\sare)(?<!\sbe)(?<!been)
      \s((and\s(was|were|is)|and|which\s\w+)\s)?((primarily|mainly|largely|mostly)\s)?
      (driven|due|as\sa\sresult|reflecting|(as\s)?compare[ds]\s(to|with)(?=[^,%]{0,50}\$)
      |versus(?=\s\$)|as\s(we|our|the)|and\s(we|are|is|remain))\b
    """
)
# The first clause of "While costs rose, we grew" or "Costs rose, but we grew".
CONCESSION = compile_pattern(
    r"(while|although|though)\s(?P<subordinate>[^,]+),\s(we|our|the)\b | (?P<main>.+?),\sbut\s"
)
DANGLING_ENDING = compile_pattern(r"\b(and|or|was|were|is|are|that|which|the|of|to|when|but|part)$")


def find_statement_start(sentence: str) -> int:
    """Return the offset of the first word of `sentence` that is not filler."""
    start = 0
    while True:
        introduction = INTRODUCTION.match(sentence, start)
        if introduction and not _is_qualifier(introduction[0]):
            start = introduction.end()
        elif filler := LEADING_FILLER.match(sentence, start) or ASIDE.match(sentence, start):
            start = filler.end()
        else:
            return start


def find_conceded_span(statement: str) -> tuple[int, int]:
    """Return the offsets of the clause that `statement` concedes, or of all of it if none."""
    concession = CONCESSION.match(statement)
    if not concession:
        return 0, len(statement)
    return concession.span("subordinate" if concession["subordinate"] else "main")


def find_statement_end(statement: str, fact_ends: list[int]) -> int:
    """Return the first clause boundary that leaves a sentence with the facts before any aside."""
    aside = OFF_TOPIC.search(statement)
    quantity = QUANTITY.search(statement)
    min_end = max(
        (end for end in fact_ends if not aside or end < aside.start()),
        default=quantity.end() if quantity else len(statement) // 2,
    )
    for boundary in CLAUSE_BOUNDARY.finditer(statement, min_end):
        head = statement[: boundary.start()].rstrip(", ")
        if is_sentence(head):
            return len(head)
    return len(statement)


def is_sentence(text: str) -> bool:
    return (
        len(text.split()) >= MIN_STATEMENT_WORD_COUNT
        and bool(FINITE_VERB.search(text))
        and not DANGLING_ENDING.search(text)
    )


def _is_qualifier(introduction: str) -> bool:
    return bool(QUALIFIER.search(introduction) or PROPER_NAME.search(introduction))
