import datetime as dt

from pydantic import JsonValue
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from quarterbell.core.database import Base


class StoredTranscript(Base):
    __tablename__ = "transcripts"

    id: Mapped[str] = mapped_column(primary_key=True)
    symbol: Mapped[str] = mapped_column(ForeignKey("companies.symbol"), index=True)
    year: Mapped[int]
    quarter: Mapped[int]
    date: Mapped[dt.date]
    word_count: Mapped[int]
    # Serialized `TranscriptSegment` values. Citations index into them, so they never change.
    segments: Mapped[list[JsonValue]] = mapped_column(JSONB, deferred=True)
