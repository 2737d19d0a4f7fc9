"""Create the alerts tables"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "alerts",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("symbol", sa.Text(), sa.ForeignKey("companies.symbol"), primary_key=True),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "alert_preferences",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("alert_all_favorites", sa.Boolean(), nullable=False),
        sa.Column("evening_reminder", sa.Boolean(), nullable=False),
        sa.Column("date_change_email", sa.Boolean(), nullable=False),
        sa.Column("last_email_date", sa.Date(), nullable=True),
    )
    op.create_table(
        "mailed_report_dates",
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("alert_preferences.user_id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "event_id",
            sa.Text(),
            sa.ForeignKey("earnings_events.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("date", sa.Date(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("mailed_report_dates")
    op.drop_table("alert_preferences")
    op.drop_table("alerts")
