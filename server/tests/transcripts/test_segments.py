import pytest

from quarterbell.market_data.transcripts import ProviderTranscript
from quarterbell.transcripts.schemas import CallSection, SpeakerRole
from quarterbell.transcripts.segments import build_segments, list_management_indexes
from tests.transcripts.factories import build_provider_transcript


def convert_speeches(speeches, participants=None):
    body = build_provider_transcript(transcript=speeches, participant=participants)
    return build_segments(ProviderTranscript.model_validate(body))


def test_paragraphs_are_joined_by_one_newline():
    [segment] = convert_speeches([{"name": "Ana", "speech": ["One.\n Two.", " ", "Three.\x00"]}])

    assert segment.text == "One. Two.\nThree."


def test_speech_without_text_is_omitted():
    assert convert_speeches([{"name": "Duration: 58 minutes", "speech": []}]) == []


@pytest.mark.parametrize(
    ("participant", "expected_role"),
    [
        ({"name": "Ana", "role": "Executives"}, SpeakerRole.EXECUTIVE),
        ({"name": "Ana", "description": "Chief Financial Officer"}, SpeakerRole.EXECUTIVE),
        ({"name": "Ana", "description": "Keel & Company -- Analyst"}, SpeakerRole.ANALYST),
        ({"name": "Operator"}, SpeakerRole.OPERATOR),
        ({"name": "Ana"}, SpeakerRole.UNKNOWN),
    ],
)
def test_role_comes_from_the_role_title_or_name(participant, expected_role):
    [segment] = convert_speeches([{"name": participant["name"], "speech": ["Hi."]}], [participant])

    assert segment.role is expected_role


@pytest.mark.parametrize("session", ["question_answer", "Q&A", "qa", "Questions and Answers"])
def test_question_session_is_recognized_in_any_spelling(session):
    [segment] = convert_speeches([{"name": "Ana", "session": session, "speech": ["Hi."]}])

    assert segment.section is CallSection.QUESTIONS_AND_ANSWERS


def test_unlabelled_call_treats_only_its_presenters_as_management():
    segments = convert_speeches(
        [
            {"name": "Ana", "speech": ["Revenue grew."]},
            {"name": "Operator", "speech": ["Our first question comes from Ben."]},
            {"name": "Ben", "speech": ["How are margins?"]},
            {"name": "Ana", "speech": ["They are stable."]},
        ]
    )

    assert list_management_indexes(segments) == [0, 3]
