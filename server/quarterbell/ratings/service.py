from datetime import UTC, datetime, time, timedelta
from typing import Annotated

from pydantic import AwareDatetime, StringConstraints, TypeAdapter
from sqlalchemy import ColumnElement, Date, cast, func, select, tuple_
from sqlalchemy.orm import Session

from quarterbell.companies.filters import build_search_condition, build_symbols_condition
from quarterbell.companies.models import Company
from quarterbell.companies.search_key import build_search_key
from quarterbell.companies.symbols import resolve_symbol
from quarterbell.core.database import build_any_condition
from quarterbell.core.pagination import Page, build_page, decode_cursor
from quarterbell.core.runtime import Runtime
from quarterbell.ratings.models import RatingAction, RatingChange
from quarterbell.ratings.schemas import RatingItem, WeeklyRatingCounts

_SORT_KEY: TypeAdapter[tuple[datetime, str]] = TypeAdapter(
    tuple[AwareDatetime, Annotated[str, StringConstraints(pattern=r"^[\w-]+$")]]
)


def list_ratings(
    runtime: Runtime,
    *,
    spelling: str | None,
    symbols: list[str] | None,
    action: RatingAction | None,
    search: str,
    limit: int,
    cursor: str | None,
) -> Page[RatingItem]:
    grade_date = cast(RatingChange.grade_time, Date).label("date")
    query = (
        select(RatingChange.__table__, grade_date, Company.name, Company.logo_url)
        .join(Company)
        .where(build_symbols_condition(symbols))
        .order_by(RatingChange.grade_time.desc(), RatingChange.id.desc())
        .limit(limit + 1)
    )
    if action:
        query = query.where(RatingChange.action == action)
    if cursor:
        last_time, last_id = decode_cursor(cursor, _SORT_KEY)
        query = query.where(tuple_(RatingChange.grade_time, RatingChange.id) < (last_time, last_id))
    with runtime.sessions() as session:
        if spelling is not None:
            query = query.where(RatingChange.symbol == resolve_symbol(session, spelling))
        if search.strip():
            query = query.where(_build_match_condition(session, search))
        items = [RatingItem(**row) for row in session.execute(query).mappings()]
    return build_page(items, limit, lambda item: (item.grade_time, item.id))


def _build_match_condition(session: Session, search: str) -> ColumnElement[bool]:
    """Search the companies first, so that each is tested once and not once for each rating."""
    symbols = session.scalars(select(Company.symbol).where(build_search_condition(search)))
    condition = build_any_condition(RatingChange.symbol, symbols)
    if firm_key := build_search_key(search):
        condition |= RatingChange.firm_search_key.contains(firm_key)
    return condition


def get_weekly_rating_counts(runtime: Runtime, symbols: list[str] | None) -> WeeklyRatingCounts:
    today = runtime.get_today()
    monday = today - timedelta(days=today.weekday())
    query = (
        select(
            func.count().filter(RatingChange.action == RatingAction.UPGRADE),
            func.count().filter(RatingChange.action == RatingAction.DOWNGRADE),
        )
        .join_from(RatingChange, Company)
        .where(RatingChange.grade_time >= datetime.combine(monday, time.min, UTC))
        .where(build_symbols_condition(symbols))
    )
    with runtime.sessions() as session:
        upgrade_count, downgrade_count = session.execute(query).one()
    return WeeklyRatingCounts(
        week_start=monday, upgrade_count=upgrade_count, downgrade_count=downgrade_count
    )
