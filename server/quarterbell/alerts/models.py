import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from quarterbell.accounts.models import Account
from quarterbell.companies.models import Company
from quarterbell.core.database import Base
from quarterbell.earnings.models import EarningsEvent


class Alert(Base):
    """A company whose bell is on. It applies to each of the company's future reports."""

    __tablename__ = "alerts"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    symbol: Mapped[str] = mapped_column(ForeignKey(Company.symbol), primary_key=True)
    added_at: Mapped[dt.datetime]


class AlertPreferences(Base):
    """Exists for every user who has changed an alert or a setting."""

    __tablename__ = "alert_preferences"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    alert_all_favorites: Mapped[bool]
    evening_reminder: Mapped[bool]
    date_change_email: Mapped[bool]
    # Exchange date of the latest date change email.
    last_email_date: Mapped[dt.date | None]


class MailedReportDate(Base):
    """The report date that the latest email about an event gave to a user."""

    __tablename__ = "mailed_report_dates"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(AlertPreferences.user_id, ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[str] = mapped_column(
        ForeignKey(EarningsEvent.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    date: Mapped[dt.date]
