"""The interface through which the syncs read market data."""

from datetime import date
from typing import Literal, Protocol

from quarterbell.market_data.records import (
    EarningsDay,
    FilingPeriod,
    IndexMembers,
    ProviderCandle,
    ProviderDividend,
    ProviderFiling,
    ProviderProfile,
    ProviderQuote,
    ProviderRating,
)
from quarterbell.market_data.transcripts import ProviderTranscript, ProviderTranscriptListing

ReportFrequency = Literal["annual", "quarterly"]


class ProviderError(Exception):
    """A request failed, or its reply was unusable."""


class MarketDataProvider(Protocol):
    """Methods are thread-safe and raise `ProviderError`. Lists omit invalid rows.

    Date ranges are inclusive. None means that the provider does not know the symbol.
    """

    def get_index_members(self, index: str) -> IndexMembers: ...

    def get_profile(self, symbol: str) -> ProviderProfile | None: ...

    def get_earnings_day(self, day: date) -> EarningsDay: ...

    def get_quote(self, symbol: str) -> ProviderQuote | None: ...

    def list_candles(self, symbol: str, start: date, end: date) -> list[ProviderCandle]: ...

    def list_dividends(self, symbol: str, start: date, end: date) -> list[ProviderDividend]: ...

    def list_filings(self, symbol: str, start: date, end: date) -> list[ProviderFiling]: ...

    def list_filing_periods(
        self, symbol: str, frequency: ReportFrequency, start: date, end: date
    ) -> list[FilingPeriod]: ...

    def list_ratings(self, symbol: str, start: date, end: date) -> list[ProviderRating]: ...

    def list_transcripts(self, symbol: str) -> list[ProviderTranscriptListing]: ...

    def get_transcript(self, transcript_id: str) -> ProviderTranscript: ...
