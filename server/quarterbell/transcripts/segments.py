"""Converts a provider transcript to segments.

The provider does not document the values of `role` and `session`, and may omit both.
"""

import re

from quarterbell.market_data.transcripts import (
    ProviderParticipant,
    ProviderSpeech,
    ProviderTranscript,
)
from quarterbell.transcripts.schemas import CallSection, SpeakerRole, TranscriptSegment

UNNAMED_SPEAKER = "Unidentified speaker"

OPERATOR_PATTERN = re.compile(r"\b(operator|moderator)\b", re.I)
ANALYST_PATTERN = re.compile(r"analyst", re.I)
EXECUTIVE_PATTERN = re.compile(
    r"executive|management|company|corporate|chief|officer|president|chair|treasurer"
    r"|investor relations|\bc[efo]o\b",
    re.I,
)
QUESTION_SESSION_PATTERN = re.compile(r"question|q\s*(&|and|_|-)?\s*a", re.I)
FIRST_QUESTION_PATTERN = re.compile(r"first question|question (comes|is) from", re.I)


def build_segments(transcript: ProviderTranscript) -> list[TranscriptSegment]:
    participants = {participant.name: participant for participant in transcript.participant or []}
    segments = []
    section = CallSection.PREPARED_REMARKS
    for speech in transcript.transcript:
        paragraphs = (" ".join(paragraph.split()) for paragraph in speech.speech)
        text = "\n".join(paragraph for paragraph in paragraphs if paragraph)
        if not text:
            continue
        participant = participants.get(speech.name or "") or ProviderParticipant(
            name=speech.name or UNNAMED_SPEAKER
        )
        role = _get_role(participant)
        if _is_question_session(speech, role, text):
            section = CallSection.QUESTIONS_AND_ANSWERS
        segments.append(
            TranscriptSegment(
                speaker=participant.name,
                role=role,
                title=participant.description or None,
                section=section,
                text=text,
            )
        )
    return segments


def list_management_indexes(segments: list[TranscriptSegment]) -> list[int]:
    """Return the indexes of segments spoken by executives or by presenters of unknown role."""
    presenters = {
        segment.speaker
        for segment in segments
        if segment.role is SpeakerRole.UNKNOWN and segment.section is CallSection.PREPARED_REMARKS
    }
    return [
        index
        for index, segment in enumerate(segments)
        if segment.role is SpeakerRole.EXECUTIVE or segment.speaker in presenters
    ]


def _get_role(participant: ProviderParticipant) -> SpeakerRole:
    for label in (participant.role or "", participant.description or "", participant.name):
        if OPERATOR_PATTERN.search(label):
            return SpeakerRole.OPERATOR
        if ANALYST_PATTERN.search(label):
            return SpeakerRole.ANALYST
        if EXECUTIVE_PATTERN.search(label):
            return SpeakerRole.EXECUTIVE
    return SpeakerRole.UNKNOWN


def _is_question_session(speech: ProviderSpeech, role: SpeakerRole, text: str) -> bool:
    if speech.session:
        return bool(QUESTION_SESSION_PATTERN.search(speech.session))
    if role is SpeakerRole.OPERATOR:
        return bool(FIRST_QUESTION_PATTERN.search(text))
    return role is SpeakerRole.ANALYST
