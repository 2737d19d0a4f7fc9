"""Create the accounts, votes and favorites tables"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), primary_key=True),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
    )
    op.create_table(
        "votes",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("accounts.id"), primary_key=True),
        sa.Column(
            "event_id", sa.Text(), sa.ForeignKey("earnings_events.id"), primary_key=True, index=True
        ),
        sa.Column(
            "choice",
            sa.Enum("beat", "miss", name="votechoice", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "vote_tallies",
        sa.Column(
            "event_id",
            sa.Text(),
            sa.ForeignKey("earnings_events.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("beat", sa.Integer(), nullable=False),
        sa.Column("miss", sa.Integer(), nullable=False),
    )
    op.create_table(
        "favorites",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("symbol", sa.Text(), sa.ForeignKey("companies.symbol"), primary_key=True),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("favorites")
    op.drop_table("vote_tallies")
    op.drop_table("votes")
    op.drop_table("sign_in_codes")
    op.drop_table("auth_sessions")
    op.drop_table("accounts")
