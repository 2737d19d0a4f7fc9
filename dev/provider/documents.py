"""Serves the page of each sample filing."""

from html import escape
from http import HTTPStatus
from pathlib import Path
from string import Template
from typing import Annotated

from fastapi import APIRouter, HTTPException
from fastapi import Path as PathParameter
from fastapi.responses import HTMLResponse

from dev.provider.companies import get_sample_companies
from dev.provider.filings import SampleFiling, list_report_filings
from dev.provider.reports import get_sample_report

router = APIRouter()

_TEMPLATE = Template(Path(__file__).with_name("filing_document.html").read_text())


@router.get("/documents/{symbol}/{year}/{quarter}/{access_number}.htm")
async def get_document(
    symbol: str,
    year: Annotated[int, PathParameter(ge=2000, le=2200)],
    quarter: Annotated[int, PathParameter(ge=1, le=4)],
    access_number: str,
) -> HTMLResponse:
    if company := get_sample_companies().get(symbol):
        for filing in list_report_filings(company, get_sample_report(company, year, quarter)):
            if filing.access_number == access_number:
                # The browser preview reads the page from another origin.
                headers = {"Access-Control-Allow-Origin": "*"}
                return HTMLResponse(_render_document(filing), headers=headers)
    raise HTTPException(HTTPStatus.NOT_FOUND)


def _render_document(filing: SampleFiling) -> str:
    report = filing.report
    company = get_sample_companies()[report.symbol]
    prior_report = get_sample_report(company, report.year - 1, report.quarter)
    return _TEMPLATE.substitute(
        name=escape(company.name),
        symbol=company.symbol,
        exchange=company.exchange,
        form=filing.form,
        filed_date=f"{filing.filed_date:%B} {filing.filed_date.day}, {filing.filed_date.year}",
        period_end=f"{report.period_end:%B %d, %Y}",
        quarter=report.quarter,
        year=report.year,
        prior_year=prior_report.year,
        revenue=f"${report.revenue_actual / 1e6:,.1f}",
        prior_revenue=f"${prior_report.revenue_actual / 1e6:,.1f}",
        eps=f"{report.eps_actual:.2f}",
        prior_eps=f"{prior_report.eps_actual:.2f}",
    )
