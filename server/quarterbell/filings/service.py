from datetime import date
from typing import Annotated

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import select, tuple_

from quarterbell.companies.symbols import resolve_symbol
from quarterbell.core.pagination import Page, build_page, decode_cursor
from quarterbell.core.runtime import Runtime
from quarterbell.core.schemas import NO_NUL_PATTERN
from quarterbell.filings.models import Filing, FilingForm
from quarterbell.filings.schemas import FilingItem

_SORT_KEY: TypeAdapter[tuple[date, str]] = TypeAdapter(
    tuple[date, Annotated[str, StringConstraints(pattern=NO_NUL_PATTERN)]]
)


def list_filings(
    runtime: Runtime, spelling: str, *, form: FilingForm | None, limit: int, cursor: str | None
) -> Page[FilingItem]:
    query = (
        select(Filing)
        .order_by(Filing.filed_date.desc(), Filing.access_number.desc())
        .limit(limit + 1)
    )
    if form:
        query = query.where(Filing.form == form)
    if cursor:
        query = query.where(
            tuple_(Filing.filed_date, Filing.access_number) < decode_cursor(cursor, _SORT_KEY)
        )
    with runtime.sessions() as session:
        filings = session.scalars(query.where(Filing.symbol == resolve_symbol(session, spelling)))
        items = [FilingItem.model_validate(filing) for filing in filings]
    return build_page(items, limit, lambda item: (item.filed_date, item.access_number))
