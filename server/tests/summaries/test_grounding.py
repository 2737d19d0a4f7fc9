import pytest

from quarterbell.summaries.assembly import assemble_summary
from quarterbell.summaries.extractive.summarizer import ExtractiveSummarizer
from quarterbell.summaries.grounding import is_grounded
from quarterbell.summaries.summarizer import SummarizerError
from tests.summaries.fakes import FixedTextSummarizer
from tests.transcripts.factories import build_segment

PASSAGE = "Third quarter revenue rose 14 percent to $2,240 million, and EPS was $1.40."


@pytest.mark.parametrize("line", ["Revenue rose 14%.", "Q3 revenue was $2240M.", "EPS was $1.4."])
def test_spoken_figure_is_grounded_in_any_notation(line):
    assert is_grounded(line, PASSAGE)


@pytest.mark.parametrize(
    "line", ["Revenue rose 41%.", "It was $2,240 billion.", "Up 4%.", "In 2031"]
)
def test_other_value_or_unit_is_not_grounded(line):
    assert not is_grounded(line, PASSAGE)


def test_summary_with_an_ungrounded_headline_is_rejected(clock):
    with pytest.raises(SummarizerError, match="no grounded headline"):
        assemble_summary(FixedTextSummarizer("Up 99%."), "id", [build_segment(PASSAGE)], clock)


def test_citation_offsets_count_utf16_code_units(clock):
    text = "What a quarter \N{ROCKET}. Revenue rose 14% to $2.24 billion."

    [citation] = assemble_summary(
        ExtractiveSummarizer(), "id", [build_segment(text)], clock
    ).citations

    cited_bytes = text.encode("utf-16-le")[2 * citation.start : 2 * citation.end]
    assert cited_bytes.decode("utf-16-le") == "Revenue rose 14% to $2.24 billion"
