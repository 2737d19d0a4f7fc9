from datetime import datetime
from enum import StrEnum

from pydantic import JsonValue
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from quarterbell.core.database import Base


class StoredSummary(Base):
    __tablename__ = "transcript_summaries"

    transcript_id: Mapped[str] = mapped_column(
        ForeignKey("transcripts.id", ondelete="CASCADE"), primary_key=True
    )
    # A serialized `TranscriptSummary`.
    content: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)


class BuildStatus(StrEnum):
    PENDING = "pending"
    FAILED = "failed"


class SummaryBuild(Base):
    """The claim on building one transcript's summary. Storing a summary deletes it."""

    __tablename__ = "summary_builds"

    transcript_id: Mapped[str] = mapped_column(
        ForeignKey("transcripts.id", ondelete="CASCADE"), primary_key=True
    )
    status: Mapped[BuildStatus]
    # When a pending build is overdue, or when a failed build may be retried.
    expires_at: Mapped[datetime]
