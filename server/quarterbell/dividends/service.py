from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from quarterbell.core.database import build_any_condition
from quarterbell.dividends.models import Dividend
from quarterbell.dividends.schemas import UpcomingDividend


def find_next_dividends(
    session: Session, symbols: list[str], today: date
) -> dict[str, UpcomingDividend]:
    dividends = session.scalars(
        select(Dividend)
        .where(build_any_condition(Dividend.symbol, symbols), Dividend.ex_date >= today)
        .order_by(Dividend.ex_date.desc())
    )
    # The earliest dividend of a symbol is the last one assigned.
    return {dividend.symbol: UpcomingDividend.model_validate(dividend) for dividend in dividends}
