"""Applies edits to a user's favorites. Edits, unlike whole lists, merge across devices."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from quarterbell.accounts.auth import lock_account
from quarterbell.accounts.changes import AccountChange, publish_account_change
from quarterbell.companies.models import Company
from quarterbell.companies.symbols import resolve_symbols
from quarterbell.core.runtime import Runtime
from quarterbell.favorites.models import Favorite
from quarterbell.favorites.schemas import (
    FavoriteAddition,
    FavoriteEdits,
    FavoriteItem,
    FavoriteList,
    RejectedSymbol,
    RejectionReason,
)

MAX_FAVORITES = 200


def list_favorites(runtime: Runtime, user_id: UUID) -> FavoriteList:
    with runtime.sessions() as session:
        return FavoriteList(items=_load_items(session, user_id), rejected=[])


def update_favorites(runtime: Runtime, user_id: UUID, edits: FavoriteEdits) -> FavoriteList:
    with runtime.sessions.begin() as session:
        lock_account(session, user_id)
        previous_items = _load_items(session, user_id)
        removed_symbols = resolve_symbols(session, edits.removals).values()
        session.execute(
            delete(Favorite).where(
                Favorite.user_id == user_id, Favorite.symbol.in_(removed_symbols)
            )
        )
        kept_symbols = {item.symbol for item in previous_items}.difference(removed_symbols)
        symbols = resolve_symbols(session, (addition.symbol for addition in edits.additions))
        accepted, rejected = _select_additions(edits.additions, symbols, kept_symbols)
        _store_additions(session, user_id, accepted, runtime.clock())
        items = _load_items(session, user_id)
    if items != previous_items:
        publish_account_change(runtime, [user_id], AccountChange.FAVORITES)
    return FavoriteList(items=items, rejected=rejected)


def _select_additions(
    additions: Sequence[FavoriteAddition], symbols: Mapping[str, str], kept_symbols: set[str]
) -> tuple[dict[str, datetime], list[RejectedSymbol]]:
    """Accept the earliest additions that fit. `symbols` maps spellings to stored symbols."""
    accepted: dict[str, datetime] = {}
    reasons: dict[str, RejectionReason] = {}
    final_symbols = set(kept_symbols)
    for addition in sorted(additions, key=lambda addition: addition.added_at):
        symbol = symbols.get(addition.symbol)
        if symbol is None:
            reasons[addition.symbol] = RejectionReason.UNKNOWN_SYMBOL
        elif symbol in final_symbols or len(final_symbols) < MAX_FAVORITES:
            final_symbols.add(symbol)
            accepted.setdefault(symbol, addition.added_at)
        else:
            reasons[symbol] = RejectionReason.LIMIT_REACHED
    return accepted, [RejectedSymbol(symbol=key, reason=value) for key, value in reasons.items()]


def _store_additions(
    session: Session, user_id: UUID, added_at_by_symbol: Mapping[str, datetime], now: datetime
) -> None:
    if not added_at_by_symbol:
        return
    statement = insert(Favorite).values(
        [
            # A device's clock can run ahead.
            {"user_id": user_id, "symbol": symbol, "added_at": min(added_at, now).astimezone(UTC)}
            for symbol, added_at in added_at_by_symbol.items()
        ]
    )
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[Favorite.user_id, Favorite.symbol],
            set_={"added_at": func.least(Favorite.added_at, statement.excluded.added_at)},
        )
    )


def _load_items(session: Session, user_id: UUID) -> list[FavoriteItem]:
    rows = session.execute(
        select(Favorite.symbol, Company.name, Favorite.added_at)
        .join(Company)
        .where(Favorite.user_id == user_id)
        .order_by(Favorite.added_at, Favorite.symbol)
    )
    return [FavoriteItem.model_validate(row) for row in rows]
