"""The provider's wire format for earnings call transcripts."""

from datetime import datetime

from pydantic import BaseModel, Field

from quarterbell.market_data.fields import StorableText


class ProviderTranscriptListing(BaseModel):
    """One element of `transcripts` in the reply of `/stock/transcripts/list`."""

    id: StorableText = Field(min_length=1)
    # The provider does not document the time zone, so only the date is used.
    time: datetime
    year: int = Field(ge=0, le=9999)
    quarter: int = Field(ge=0, le=4)


class ProviderParticipant(BaseModel):
    name: StorableText
    description: StorableText | None = None
    role: str | None = None


class ProviderSpeech(BaseModel):
    name: StorableText | None = None
    session: str | None = None
    speech: list[StorableText]


class ProviderTranscript(ProviderTranscriptListing):
    """The reply of `/stock/transcripts`."""

    participant: list[ProviderParticipant] | None = None
    transcript: list[ProviderSpeech]
