"""Answers the real HTTP client in the provider's wire format, and runs syncs against it."""

from contextlib import contextmanager
from datetime import date

import httpx
from sqlalchemy import event, select

from quarterbell.market_data.client import open_provider
from quarterbell.sync.resources import RESOURCES
from quarterbell.sync.runner import run_sync


def _raise_timeout(_parameters):
    raise httpx.ReadTimeout("timed out")


FAULTS = {
    "429": lambda _: httpx.Response(429, text="Too many requests"),
    "502": lambda _: httpx.Response(502),
    "403": lambda _: httpx.Response(403, json={"error": "No access"}),
    "timeout": _raise_timeout,
    "html": lambda _: httpx.Response(200, html="<html>Maintenance</html>"),
    "truncated": lambda _: httpx.Response(200, text='{"earningsCalendar": [{"symbol": "CR'),
    "empty body": lambda _: httpx.Response(200),
    "error object": lambda _: httpx.Response(200, json={"error": "Try later"}),
}


class FakeProvider:
    def __init__(self, runtime):
        self.runtime = runtime
        self.earnings_rows = []
        # Maps a path to a JSON body, or to a function of the query that returns a body or response.
        self.replies = {"/calendar/earnings": self.build_calendar_reply}
        self.requests = []
        self.sleep_durations = []

    def build_calendar_reply(self, parameters):
        rows = [row for row in self.earnings_rows if row["date"] == parameters["from"]]
        return {"earningsCalendar": rows}

    def open_client(self):
        transport = httpx.MockTransport(self._handle_request)
        return open_provider(self.runtime, transport, self.sleep_durations.append)

    def sync(self, resource_name, **options):
        with self.open_client() as client:
            return run_sync(self.runtime, client, RESOURCES[resource_name], **options)

    def count_requests(self, path):
        return sum(request.url.path == path for request in self.requests)

    def _handle_request(self, request):
        self.requests.append(request)
        reply = self.replies[request.url.path]
        if callable(reply):
            reply = reply(request.url.params)
        return reply if isinstance(reply, httpx.Response) else httpx.Response(200, json=reply)


def build_earnings_row(day=date(2027, 2, 4), **overrides):
    return {
        "symbol": "CROX",
        "date": str(day),
        "hour": "amc",
        "year": 2026,
        "quarter": 4,
        "epsEstimate": 1.2,
        "epsActual": None,
        "revenueEstimate": 900_000_000,
        "revenueActual": None,
    } | overrides


def load_rows(runtime, model):
    with runtime.sessions() as session:
        return session.scalars(select(model).order_by(*model.__table__.primary_key)).all()


@contextmanager
def record_statements(runtime):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(runtime.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(runtime.engine, "before_cursor_execute", record_statement)
