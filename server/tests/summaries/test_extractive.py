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
        ("Gross margin under U.S. GAAP was 58.2%.", SummarySection.FINANCIALS),
        ("Operating margin was 21%, above our guidance.", SummarySection.FINANCIALS),
        ("We expect full-year revenue of $9.1 billion to $9.3 billion.", SummarySection.GUIDANCE),
        ("Data center sales grew 41%.", SummarySection.HIGHLIGHTS),
        ("We launched our new scheduling platform in March.", SummarySection.HIGHLIGHTS),
        ("We see full-year EPS at $4.10 to $4.30.", SummarySection.GUIDANCE),
        ("Revenue of $9.1 billion to $9.3 billion next year.", SummarySection.GUIDANCE),
        ("We met our guidance with EBITDA of $310 million.", SummarySection.FINANCIALS),
        ("Operating margin increased 2% to 21%.", SummarySection.FINANCIALS),
        ("Marine generated operating income of $40 million.", SummarySection.HIGHLIGHTS),
        ("The board declared a quarterly dividend of 32 cents.", SummarySection.HIGHLIGHTS),
        ("Higher interest rates are weighing on demand.", SummarySection.RISKS),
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
        "Acquisitions contributed $0.04 to EPS.",
        "For the full year, we did well. Free cash flow was $900 million.",
        "Net income was $310 million, or $1.46 per share.",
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


@pytest.mark.parametrize(
    "sentence",
    [
        "We earned 45 cents a share.",
        "Diluted EPS came in at $(0.12).",
        "Net loss per share was $0.12.",
        "Earnings were $1.10 excluding charges.",
        "Core FFO was $1.02 per diluted share.",
        "Our top line grew 8% to $1.2 billion.",
        "Comparable restaurant sales decreased 1.1%.",
        "Net sales for the 13 weeks ended May 2 were $410 million.",
    ],
)
def test_key_result_is_the_headline_in_any_standard_wording(sentence):
    segments = [build_segment(f"Free cash flow was $512 million. {sentence}")]

    assert ExtractiveSummarizer().summarize(segments)[0].text == sentence


def test_headline_prefers_the_company_to_a_segment():
    segments = [build_segment("Cloud revenue was $900 million. Total revenue was $2 billion.")]

    assert ExtractiveSummarizer().summarize(segments)[0].text == "Total revenue was $2 billion."


def test_headline_prefers_the_quarter_to_the_year():
    segments = [build_segment("Full-year EPS was $5.20. Fourth quarter EPS was $1.30.")]

    assert ExtractiveSummarizer().summarize(segments)[0].text == "Fourth quarter EPS was $1.30."


def test_company_named_in_the_greeting_is_not_a_segment():
    greeting = build_segment("Welcome to the Halvern earnings call.", SpeakerRole.OPERATOR)
    remarks = build_segment(f"{HEADLINE} Halvern generated operating income of $40 million.")

    _, line = ExtractiveSummarizer().summarize([greeting, remarks])

    assert line.section is SummarySection.FINANCIALS


def test_unnamed_figure_after_a_segment_result_is_left_out():
    segment = build_segment("Marine revenue was $300 million.\nOperating margin was 9%.")

    assert [text for _, text in summarize_after_headline(segment)] == [
        "Marine revenue was $300 million."
    ]


def test_key_figure_is_selected_before_lesser_ones():
    padding = "across every store and warehouse that we own " * 4
    lesser_results = " ".join(f"Total EBITDA {padding}was ${n} million." for n in range(10, 30))

    lines = summarize_after_headline(build_segment(f"{lesser_results} GAAP EPS was $1.31."))

    assert (SummarySection.FINANCIALS, "GAAP EPS was $1.31.") in lines


@pytest.mark.parametrize(
    ("sentence", "expected_text"),
    [
        ("On slide 9, you'll see that we earned $1.31 per share.", "We earned $1.31 per share."),
        ("GAAP EPS was $1.31, as you can see in the release.", "GAAP EPS was $1.31."),
        ("GAAP EPS was $1.31 compared with $1.02 a year ago.", "GAAP EPS was $1.31."),
        ("While inflation remains a headwind, we are confident.", "Inflation remains a headwind."),
    ],
)
def test_sentence_is_trimmed_to_its_statement(sentence, expected_text):
    [(_, text)] = summarize_after_headline(build_segment(sentence))

    assert text == expected_text


def test_trimming_keeps_a_result_in_a_later_clause():
    sentence = "EBITDA was $500 million, driven by pricing, and GAAP EPS was $1.31."

    assert summarize_after_headline(build_segment(sentence)) == [
        (SummarySection.FINANCIALS, sentence)
    ]


def test_result_that_mentions_a_reconciliation_is_not_a_disclaimer():
    sentence = "Core EPS, which is reconciled in our release, was $1.52."

    assert summarize_after_headline(build_segment(sentence)) == [
        (SummarySection.FINANCIALS, sentence)
    ]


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
