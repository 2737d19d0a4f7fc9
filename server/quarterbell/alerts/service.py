"""Stores which companies a user has alerts for. The app schedules the notifications."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from quarterbell.accounts.auth import lock_account
from quarterbell.accounts.changes import AccountChange, publish_account_change
from quarterbell.alerts.models import Alert, AlertPreferences
from quarterbell.alerts.schemas import AlertEdits, AlertSettings, AlertState
from quarterbell.companies.symbols import resolve_symbols
from quarterbell.core.runtime import Runtime
from quarterbell.favorites.schemas import RejectedSymbol, RejectionReason


def get_alerts(runtime: Runtime, user_id: UUID) -> AlertState:
    with runtime.sessions() as session:
        return _load_state(session, user_id)


def update_alerts(runtime: Runtime, user_id: UUID, edits: AlertEdits) -> AlertState:
    with runtime.sessions.begin() as session:
        lock_account(session, user_id)
        previous_state = _load_state(session, user_id)
        settings = previous_state.settings.model_dump() | edits.settings.model_dump(
            exclude_none=True
        )
        session.merge(AlertPreferences(user_id=user_id, **settings))

        removed_symbols = resolve_symbols(session, edits.removals).values()
        session.execute(
            delete(Alert).where(Alert.user_id == user_id, Alert.symbol.in_(removed_symbols))
        )
        added_symbols = resolve_symbols(session, edits.additions)
        if rows := [
            {"user_id": user_id, "symbol": symbol, "added_at": runtime.clock()}
            for symbol in added_symbols.values()
        ]:
            session.execute(insert(Alert).values(rows).on_conflict_do_nothing())
        state = _load_state(session, user_id)
    if state != previous_state:
        publish_account_change(runtime, [user_id], AccountChange.ALERTS)
    state.rejected = [
        RejectedSymbol(symbol=spelling, reason=RejectionReason.UNKNOWN_SYMBOL)
        for spelling in edits.additions
        if spelling not in added_symbols
    ]
    return state


def _load_state(session: Session, user_id: UUID) -> AlertState:
    symbols = session.scalars(select(Alert.symbol).where(Alert.user_id == user_id)).all()
    preferences = session.get(AlertPreferences, user_id)
    return AlertState(
        symbols=sorted(symbols),
        settings=AlertSettings.model_validate(preferences) if preferences else AlertSettings(),
        rejected=[],
    )
