import pytest
from hypothesis import given
from hypothesis import strategies as st

from quarterbell.summaries.extractive.summarizer import WORD_BUDGET, ExtractiveSummarizer
from quarterbell.summaries.schemas import SummarySection
from quarterbell.transcripts.schemas import CallSection, SpeakerRole
from tests.transcripts.factories import build_segment

HEADLINE = "Revenue rose 14% to $2.24 billion, and adjusted EPS was $1.46."


def summarize_after_headline(*segments):
    """Return the section and text of each line that `segments` add to a one-sentence call."""
    _, *lines = ExtractiveSummarizer().summarize([build_segment(HEADLINE), *segments])
    return [(line.section, line.text) for line in lines]


def test_headline_states_revenue_and_earnings():
    segments = [build_segment(f"Free cash flow was $512 million. {HEADLINE}")]

    line = ExtractiveSummarizer().summarize(segments)[0]

    assert (line.section, line.text) == (SummarySection.HEADLINE, HEADLINE)


@pytest.mark.parametrize(
    ("sentence", "expected_section"),
    [
        ("Gross margin in the U.S. Dollar zone was 58.2%.", SummarySection.FINANCIALS),
        ("Operating margin was 21%, above our guidance.", SummarySection.FINANCIALS),
        ("We expect full-year revenue of $9.1 billion to $9.3 billion.", SummarySection.GUIDANCE),
        ("Data center sales grew 41%.", SummarySection.HIGHLIGHTS),
        ("We launched our new scheduling platform in March.", SummarySection.HIGHLIGHTS),
        ("Component shortages are limiting our shipments.", SummarySection.RISKS),
    ],
)
def test_sentence_goes_under_its_section(sentence, expected_section):
    assert summarize_after_headline(build_segment(sentence)) == [(expected_section, sentence)]


@pytest.mark.parametrize(
    "text",
    [
        "Actual results may differ materially because inflation could affect our costs.",
        "We successfully offset the impact of inflation.",
        "That was up 12% on record sales.",
        "Please turn to slide 5, where margin was 30%.",
        "Sales in this segment were $82 million.",
        "Turning to Aerospace. Sales were $82 million.",
        "Quarterly revenue of $2.24 billion was up 14%.",
        "Our previous guidance was for revenue of $8 billion.",
    ],
)
def test_disclaimer_reassurance_fragment_or_repeat_is_left_out(text):
    assert summarize_after_headline(build_segment(text)) == []


@pytest.mark.parametrize("role", [SpeakerRole.OPERATOR, SpeakerRole.ANALYST])
def test_only_management_is_quoted(role):
    segment = build_segment("Gross margin was 58.2%.", role, CallSection.QUESTIONS_AND_ANSWERS)

    assert summarize_after_headline(segment) == []


def test_filler_and_commentary_are_trimmed():
    sentence = (
        "And finally, as I mentioned earlier, free cash flow was $512 million, which shows once "
        "more the discipline of our teams around the world."
    )

    [(_, text)] = summarize_after_headline(build_segment(sentence))

    assert text == "Free cash flow was $512 million."


def test_guidance_equal_to_the_result_is_not_a_repeat():
    lines = summarize_after_headline(build_segment("We expect adjusted EPS of $1.46 next quarter."))

    assert [section for section, _ in lines] == [SummarySection.GUIDANCE]


def test_summary_stays_within_the_word_budget():
    padding = "across every store and warehouse that we own " * 5
    remarks = " ".join(f"Earnings per share {padding}were $1.{cents}." for cents in range(10, 50))

    lines = ExtractiveSummarizer().summarize([build_segment(remarks)])

    assert WORD_BUDGET / 2 < sum(len(line.text.split()) for line in lines) <= WORD_BUDGET


@given(st.text())
def test_line_is_its_cited_passage_whatever_precedes_it(preceding_text):
    segments = [build_segment(f"{preceding_text}\n{HEADLINE}")]

    line = ExtractiveSummarizer().summarize(segments)[0]

    assert f"{line.passage.get_text(segments)}." == HEADLINE
