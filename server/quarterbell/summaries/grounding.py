"""The check that the figures of a summary line occur in the passage that it cites."""

import re
from decimal import Decimal
from typing import NamedTuple

FIGURE_PATTERN = re.compile(
    r"(?<![A-Za-z\d])(?P<value>\d+(?:,\d{3})*(?:\.\d+)?)"
    r"(?:[ -]?(?P<unit>%|(?:percent|thousand|million|billion|trillion|basis points?|bps)\b"
    r"|(?<=\d)(?:k|mm?|bn?|t)\b))?",
    re.I,
)
UNIT_SYNONYMS = {
    "percent": "%",
    "k": "thousand",
    "m": "million",
    "mm": "million",
    "b": "billion",
    "bn": "billion",
    "t": "trillion",
    "basis point": "bps",
    "basis points": "bps",
}


class Figure(NamedTuple):
    value: Decimal
    unit: str


def extract_figures(text: str) -> set[Figure]:
    figures = set()
    for match in FIGURE_PATTERN.finditer(text):
        unit = (match["unit"] or "").lower()
        value = Decimal(match["value"].replace(",", ""))
        figures.add(Figure(value, UNIT_SYNONYMS.get(unit, unit)))
    return figures


def is_grounded(line_text: str, passage_text: str) -> bool:
    """Return whether `passage_text` has each figure of `line_text`, with its unit if it has one."""
    spoken_figures = extract_figures(passage_text)
    unitless_figures = {Figure(figure.value, "") for figure in spoken_figures}
    return extract_figures(line_text) <= spoken_figures | unitless_figures
