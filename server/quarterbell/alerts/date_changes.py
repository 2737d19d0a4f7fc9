"""Emails users whose alerted reports moved, because a closed app may miss the change."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import date
from uuid import UUID

from sqlalchemy import Date, Select, cast, exists, func, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from quarterbell.accounts.models import Account
from quarterbell.alerts.models import Alert, AlertPreferences, MailedReportDate
from quarterbell.companies.models import Company
from quarterbell.core.clock import EXCHANGE_TIME_ZONE
from quarterbell.core.runtime import Runtime
from quarterbell.earnings.models import EarningsEvent, EventStatus
from quarterbell.favorites.calendar_export import SESSION_PHRASES
from quarterbell.favorites.models import Favorite
from quarterbell.mail.content import MailContent
from quarterbell.mail.smtp import MailFailedError, send_mail

NOTICE_WINDOW_DAYS = 7


def send_date_change_emails(runtime: Runtime) -> None:
    """Send each user at most one email per exchange date. A later run retries a failed one."""
    pending_users = _select_pending_moves(runtime.get_today()).with_only_columns(Account.id)
    with runtime.sessions() as session:
        user_ids = session.scalars(pending_users).all()
    for user_id in user_ids:
        with suppress(MailFailedError):
            _send_user_email(runtime, user_id)


def _select_pending_moves(today: date) -> Select[str, EarningsEvent, str]:
    """Select the recipient, event and company name of each move that is due for an email."""
    alerts = union_all(
        select(Alert.user_id, Alert.symbol, Alert.added_at),
        select(Favorite.user_id, Favorite.symbol, Favorite.added_at)
        .join(AlertPreferences, AlertPreferences.user_id == Favorite.user_id)
        .where(AlertPreferences.alert_all_favorites),
    ).subquery()
    is_mailed = exists().where(
        MailedReportDate.user_id == Account.id,
        MailedReportDate.event_id == EarningsEvent.id,
        MailedReportDate.date == EarningsEvent.date,
    )
    move_date = cast(func.timezone(EXCHANGE_TIME_ZONE.key, EarningsEvent.moved_at), Date)
    earlier_date = func.least(EarningsEvent.date, EarningsEvent.previous_date)
    return (
        select(Account.email, EarningsEvent, Company.name)
        .distinct()
        .select_from(Account)
        .join(AlertPreferences, AlertPreferences.user_id == Account.id)
        .join(alerts, alerts.c.user_id == Account.id)
        .join(EarningsEvent, EarningsEvent.symbol == alerts.c.symbol)
        .join(Company, Company.symbol == EarningsEvent.symbol)
        .where(
            AlertPreferences.date_change_email,
            AlertPreferences.last_email_date.is_distinct_from(today),
            EarningsEvent.status == EventStatus.SCHEDULED,
            EarningsEvent.date >= today,
            EarningsEvent.moved_at >= alerts.c.added_at,
            earlier_date <= move_date + NOTICE_WINDOW_DAYS,
            ~is_mailed,
        )
    )


def _send_user_email(runtime: Runtime, user_id: UUID) -> None:
    today = runtime.get_today()
    with runtime.sessions.begin() as session:
        # The lock is held while sending, so a concurrent run cannot send the same email.
        preferences = session.get(AlertPreferences, user_id, with_for_update=True)
        rows = session.execute(
            _select_pending_moves(today)
            .where(Account.id == user_id)
            .order_by(EarningsEvent.date, EarningsEvent.symbol)
        ).all()
        if preferences is None or not rows:
            return
        moves = [(event, company_name) for _, event, company_name in rows]
        preferences.last_email_date = today
        _record_mailed_dates(session, user_id, [event for event, _ in moves])
        send_mail(runtime, rows[0].email, _build_mail(moves))


def _record_mailed_dates(session: Session, user_id: UUID, events: Sequence[EarningsEvent]) -> None:
    statement = insert(MailedReportDate).values(
        [{"user_id": user_id, "event_id": event.id, "date": event.date} for event in events]
    )
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[MailedReportDate.user_id, MailedReportDate.event_id],
            set_={"date": statement.excluded.date},
        )
    )


def _format_date(day: date) -> str:
    return f"{day:%A, %b} {day.day}"


def _describe_move(event: EarningsEvent, company_name: str) -> str:
    origin = f" It moved from {_format_date(event.previous_date)}." if event.previous_date else ""
    return (
        f"{company_name} ({event.symbol}) now reports on {_format_date(event.date)}, "
        f"{SESSION_PHRASES[event.session]}.{origin}"
    )


def _build_mail(moves: Sequence[tuple[EarningsEvent, str]]) -> MailContent:
    first_event, _ = moves[0]
    subject = (
        f"{first_event.symbol} earnings moved to {_format_date(first_event.date)}"
        if len(moves) == 1
        else f"{len(moves)} of your earnings dates moved"
    )
    return MailContent(
        subject=subject,
        heading=subject,
        paragraphs=[
            *(_describe_move(event, company_name) for event, company_name in moves),
            "Open Quarterbell to update the alerts on your phone.",
        ],
        footer="To stop these emails, turn them off in Quarterbell under More, then Notifications.",
    )
