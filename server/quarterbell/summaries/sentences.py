"""Splits management's speech into the sentences that a summary may cite."""

import re
from collections.abc import Iterator

from quarterbell.summaries.summarizer import Passage
from quarterbell.transcripts.schemas import TranscriptSegment
from quarterbell.transcripts.segments import list_management_indexes

BOUNDARY_PATTERN = re.compile(
    r"""\n|(?<=[.?!]) (?=["“]?[\w$])|(?<=[.?!]["”]) (?=[A-Z])|; |(?<=as follows): """
)
ABBREVIATION_PATTERN = re.compile(
    r"(?<![\w&'])(?:[A-Za-z]|Mr|Mrs|Ms|Dr|Inc|Corp|Co|Ltd|No|St|vs|etc)\.$"
)
DISCLAIMER_PATTERN = re.compile(
    r"forward.looking|safe harbor|differ materially|materially differ|risks and uncertainties"
    r"|risk factors|securities and exchange|\bsec\b|reconcil|undertake|obligation to|webcast"
    r"|form (10|8)-[kq]|being recorded|undue reliance|litigation reform|actual results"
    r"|non.gaap (financial )?measures"
)


def list_management_sentences(segments: list[TranscriptSegment]) -> list[Passage]:
    """Return management's sentences in spoken order, without the legal disclaimers."""
    sentences = (
        Passage(segment_index, start, end)
        for segment_index in list_management_indexes(segments)
        for start, end in _find_sentence_spans(segments[segment_index].text)
    )
    return [sentence for sentence in sentences if not _is_disclaimer(sentence.get_text(segments))]


def _is_disclaimer(text: str) -> bool:
    # A result can mention its reconciliation or filing, but a disclaimer states no amount.
    return "$" not in text and bool(DISCLAIMER_PATTERN.search(text.lower()))


def _find_sentence_spans(text: str) -> Iterator[tuple[int, int]]:
    start = 0
    for boundary in BOUNDARY_PATTERN.finditer(text):
        preceding_text = text[max(0, boundary.start() - 6) : boundary.start()]
        if boundary[0] == "\n" or not ABBREVIATION_PATTERN.search(preceding_text):
            yield start, boundary.start()
            start = boundary.end()
    yield start, len(text)
