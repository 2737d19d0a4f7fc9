"""The synced resources, in the order in which a full sync runs them."""

from quarterbell.companies.sync import sync_companies
from quarterbell.dividends.sync import sync_dividends
from quarterbell.earnings.sync import poll_actuals, sync_earnings
from quarterbell.filings.sync import sync_filings
from quarterbell.quotes.sync import sync_quotes
from quarterbell.ratings.sync import sync_ratings
from quarterbell.sync.runner import Resource
from quarterbell.transcripts.sync import sync_transcripts

RESOURCES = {
    resource.name: resource
    for resource in (
        Resource("companies", sync_companies),
        Resource("earnings", sync_earnings),
        Resource("actuals", poll_actuals, lock_name="earnings"),
        Resource("quotes", sync_quotes),
        Resource("ratings", sync_ratings),
        Resource("dividends", sync_dividends),
        Resource("filings", sync_filings),
        Resource("transcripts", sync_transcripts),
    )
}
