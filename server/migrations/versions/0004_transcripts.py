"""Create the transcripts tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "transcripts",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("symbol", sa.Text(), sa.ForeignKey("companies.symbol"), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("quarter", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("word_count", sa.Integer(), nullable=False),
        sa.Column("segments", JSONB(), nullable=False),
    )
    op.create_index(op.f("ix_transcripts_symbol"), "transcripts", ["symbol"])
    op.create_table(
        "transcript_summaries",
        _build_transcript_id_column(),
        sa.Column("content", JSONB(), nullable=False),
    )
    op.create_table(
        "summary_builds",
        _build_transcript_id_column(),
        sa.Column(
            "status",
            sa.Enum("pending", "failed", name="buildstatus", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("summary_builds")
    op.drop_table("transcript_summaries")
    op.drop_table("transcripts")


def _build_transcript_id_column() -> sa.Column[str]:
    foreign_key = sa.ForeignKey("transcripts.id", ondelete="CASCADE")
    return sa.Column("transcript_id", sa.Text(), foreign_key, primary_key=True)
