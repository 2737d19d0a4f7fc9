"""Create the calendar tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_search_key", sa.Text(), nullable=False),
        sa.Column("exchange", sa.Text(), nullable=True),
        sa.Column("market_cap", sa.Double(), nullable=True),
        sa.Column("industry", sa.Text(), nullable=True),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("indexes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("substitute_symbol", sa.Text(), nullable=True),
        sa.Column("uses_substitute_eps", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("symbol", name=op.f("pk_companies")),
    )
    op.create_table(
        "sync_successes",
        sa.Column("resource", sa.Text(), primary_key=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "earnings_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("previous_date", sa.Date(), nullable=True),
        sa.Column("moved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "session",
            sa.Enum("bmo", "amc", "unknown", name="reportsession", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("quarter", sa.Integer(), nullable=False),
        sa.Column("eps_estimate", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("eps_actual", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("revenue_estimate", sa.BigInteger(), nullable=True),
        sa.Column("revenue_actual", sa.BigInteger(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "reported",
                "cancelled",
                name="eventstatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["symbol"], ["companies.symbol"], name=op.f("fk_earnings_events_symbol")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_earnings_events")),
    )
    op.create_index(op.f("ix_earnings_events_date"), "earnings_events", ["date"], unique=False)
    op.create_index(
        op.f("ix_earnings_events_symbol_date"), "earnings_events", ["symbol", "date"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_earnings_events_symbol_date"), table_name="earnings_events")
    op.drop_index(op.f("ix_earnings_events_date"), table_name="earnings_events")
    op.drop_table("earnings_events")
    op.drop_table("sync_successes")
    op.drop_table("companies")
