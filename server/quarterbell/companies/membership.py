"""Index membership, which determines the covered companies."""

from collections.abc import Mapping, Sequence

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from quarterbell.companies.models import Company
from quarterbell.core.database import build_any_condition
from quarterbell.market_data.records import IndexMembers

# Bounds the number of ORM objects in memory.
BATCH_SIZE = 500


def store_index_members(session: Session, members_by_index: Mapping[str, IndexMembers]) -> None:
    """Add the listed companies, and remove absent ones only from completely loaded indexes."""
    for index, members in members_by_index.items():
        names = {member.symbol: member.name or member.symbol for member in members.constituents}
        symbols = list(names)
        for start_index in range(0, len(symbols), BATCH_SIZE):
            _add_members(session, index, symbols[start_index : start_index + BATCH_SIZE], names)
        if members.is_complete:
            _remove_absent_members(session, index, symbols)


def _add_members(
    session: Session, index: str, symbols: Sequence[str], names: Mapping[str, str]
) -> None:
    query = select(Company).where(build_any_condition(Company.symbol, symbols))
    companies = {company.symbol: company for company in session.scalars(query)}
    for symbol in symbols:
        company = companies.get(symbol) or Company(symbol=symbol, name=names[symbol], indexes=[])
        company.indexes = sorted({*company.indexes, index})
        session.add(company)
    session.flush()


def _remove_absent_members(session: Session, index: str, listed_symbols: Sequence[str]) -> None:
    query = select(Company).where(
        build_member_condition(index), ~build_any_condition(Company.symbol, listed_symbols)
    )
    for company in session.scalars(query):
        company.indexes = [other for other in company.indexes if other != index]


def build_member_condition(index: str) -> ColumnElement[bool]:
    return func.array_position(Company.indexes, index).is_not(None)
