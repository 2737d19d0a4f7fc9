"""Create the research tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "quotes",
        sa.Column("symbol", sa.Text(), sa.ForeignKey("companies.symbol"), primary_key=True),
        sa.Column("price", sa.Double(), nullable=False),
        sa.Column("change_amount", sa.Double()),
        sa.Column("change_pct", sa.Double()),
        sa.Column("ma50", sa.Double()),
        sa.Column("rsi14", sa.Double()),
        sa.Column("high52", sa.Double()),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "price_histories",
        sa.Column("symbol", sa.Text(), sa.ForeignKey("companies.symbol"), primary_key=True),
        sa.Column("dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.Column("closes", sa.ARRAY(sa.Double()), nullable=False),
        sa.Column("highs", sa.ARRAY(sa.Double()), nullable=False),
    )
    op.create_table(
        "dividends",
        sa.Column("symbol", sa.Text(), sa.ForeignKey("companies.symbol"), primary_key=True),
        sa.Column("ex_date", sa.Date(), primary_key=True),
        sa.Column("pay_date", sa.Date()),
        sa.Column("amount", sa.Double(), nullable=False),
    )
    op.create_table(
        "filings",
        sa.Column("symbol", sa.Text(), sa.ForeignKey("companies.symbol"), primary_key=True),
        sa.Column("access_number", sa.Text(), primary_key=True),
        sa.Column("form", sa.String(20), nullable=False),
        sa.Column("is_amendment", sa.Boolean(), nullable=False),
        sa.Column("filed_date", sa.Date(), nullable=False),
        sa.Column("period_end_date", sa.Date()),
        sa.Column("report_url", sa.Text(), nullable=False),
    )
    op.create_table(
        "rating_changes",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("symbol", sa.Text(), sa.ForeignKey("companies.symbol"), nullable=False),
        sa.Column("firm", sa.Text(), nullable=False),
        sa.Column("firm_search_key", sa.Text(), nullable=False),
        sa.Column("from_grade", sa.Text()),
        sa.Column("to_grade", sa.Text(), nullable=False),
        sa.Column("action", sa.String(20), nullable=False),
        sa.Column("grade_time", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_rating_changes_symbol", "rating_changes", ["symbol"])
    op.create_index("ix_rating_changes_grade_time_id", "rating_changes", ["grade_time", "id"])


def downgrade() -> None:
    for table_name in ("rating_changes", "filings", "dividends", "price_histories", "quotes"):
        op.drop_table(table_name)
