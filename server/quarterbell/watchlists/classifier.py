"""Separates the entries that can name a US stock from cash, funds, options and the rest."""

import re

from quarterbell.companies.symbols import normalize_symbol
from quarterbell.watchlists.reader import OPTION_PATTERN, Entry
from quarterbell.watchlists.schemas import SkipReason

US_VENUE = r"(NYSE\w*|NASDAQ\w*|AMEX|ARCA|BATS|CBOE|XNYS|XNAS|US)"
US_QUALIFIER_PATTERN = re.compile(rf"^{US_VENUE}:\s*|[:.]{US_VENUE}$| US( EQUITY)?$")
FOREIGN_VENUE_PATTERN = re.compile(
    r"TSXV?|TSE|LSE|ASX|XETRA?|IBIS|EURONEXT.*|SIX|HKEX|SEHK|NSE|BSE"
)
TICKER_PATTERN = re.compile(r"[A-Z]{1,5}([./ -][A-Z])?")
SHARE_CLASS_LETTERS = ("A", "B", "C")

TEXT_RULES = (
    (SkipReason.CASH, re.compile(r"\$\$CASH|CASH[ &_]|\w+\*\*$|PENDING ACTIVITY")),
    (SkipReason.OPTION, OPTION_PATTERN),
    (SkipReason.NOT_A_SYMBOL, re.compile(r"(SUB)?TOTALS?$|N/A$")),
    # Indexes, futures, currency pairs, CUSIPs and the venues that list no stocks.
    (
        SkipReason.NOT_A_STOCK,
        re.compile(
            r"[\^./][A-Z]+$|\w+=[XF]$|\w+[-/](USDT?|EUR)$|\d{3}[A-Z0-9]{5}\d$"
            r"|(SP|DJ|TVC|INDEX|FX\w*|OANDA|CRYPTO\w*|BINANCE|COINBASE|CME\w*|COMEX|NYMEX):"
        ),
    ),
    # Any other venue prefix, or an exchange suffix of two or three letters.
    (SkipReason.FOREIGN_LISTING, re.compile(r"\w+:[\w.-]+$|[\w-]+\.[A-Z]{2,3}$|\d+\.[A-Z]$")),
    (SkipReason.FUND, re.compile(r"[A-Z]{4}X$")),
)
ASSET_TYPE_HEADERS = ("assettype", "assetclass", "assetcategory", "securitytype", "producttype")
ASSET_TYPE_RULES = (
    (SkipReason.OPTION, re.compile(r"OPTION")),
    (SkipReason.CASH, re.compile(r"CASH|MONEY MARKET")),
    (SkipReason.FUND, re.compile(r"ETF|FUND")),
    (SkipReason.NOT_A_STOCK, re.compile(r"BOND|FIXED INCOME|CRYPTO|FOREX|FUTURE")),
)
CASH_DESCRIPTION_PATTERN = re.compile(r"CASH|DOLLAR|MONEY MARKET|SWEEP")


def extract_ticker(entry: Entry) -> str | SkipReason:
    """Return the entry's ticker in dot form, or the reason why it names no US stock."""
    text = US_QUALIFIER_PATTERN.sub("", " ".join(entry.text.upper().split()))
    if reason := _classify_row(entry.cells, text):
        return reason
    for reason, pattern in TEXT_RULES:
        if pattern.match(text):
            return reason
    text = text.removeprefix("$").removesuffix("*")
    if not TICKER_PATTERN.fullmatch(text):
        return SkipReason.NOT_A_SYMBOL
    ticker = normalize_symbol(text)
    # `BA.L` is listed in London, whereas `BF.B` is a share class.
    if "." in text and not ticker.endswith(SHARE_CLASS_LETTERS):
        return SkipReason.FOREIGN_LISTING
    return ticker


def _classify_row(cells: dict[str, str], text: str) -> SkipReason | None:
    asset_type = " ".join(cells.get(header, "") for header in ASSET_TYPE_HEADERS).upper()
    # A column named only "Type" can hold the account type, where "Cash" says nothing of the asset.
    asset_type += " " + cells.get("type", "").upper().replace("CASH", "")
    for reason, pattern in ASSET_TYPE_RULES:
        if pattern.search(asset_type):
            return reason
    if FOREIGN_VENUE_PATTERN.fullmatch(cells.get("exchange", "").upper()):
        return SkipReason.FOREIGN_LISTING
    if text == "CASH" and _is_cash_balance(cells):
        return SkipReason.CASH
    return None


def _is_cash_balance(cells: dict[str, str]) -> bool:
    """Tell a balance row from Pathward Financial, whose symbol is CASH."""
    description = (cells.get("description") or cells.get("name", "")).upper()
    if description.strip("-"):
        return CASH_DESCRIPTION_PATTERN.search(description) is not None
    filled_cell_count = sum(bool(cell.strip("-")) for cell in cells.values())
    return filled_cell_count * 2 < len(cells)
