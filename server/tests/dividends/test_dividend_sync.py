from datetime import date

import pytest

from quarterbell.dividends.models import Dividend
from tests.factories import create_company
from tests.fake_provider import FakeProvider, load_rows

ROW = {"date": "2027-02-08", "payDate": "2027-02-11", "amount": 0.26}


@pytest.fixture
def sync_rows(runtime):
    create_company(runtime)
    provider = FakeProvider(runtime)

    def sync_reply(*rows):
        provider.replies["/stock/dividend"] = rows
        provider.sync("dividends")
        return load_rows(runtime, Dividend)

    return sync_reply


def test_dividends_on_one_ex_date_are_summed_after_duplicates_merge(sync_rows):
    [dividend] = sync_rows(ROW, ROW | {"payDate": ""}, ROW | {"amount": 1.1})

    assert (dividend.amount, dividend.pay_date) == (1.36, date(2027, 2, 11))


def test_invalid_pay_date_is_null(sync_rows):
    [dividend] = sync_rows(ROW | {"payDate": "0000-00-00"})

    assert dividend.pay_date is None


def test_rescheduled_dividend_replaces_the_stored_one(sync_rows):
    sync_rows(ROW)

    [dividend] = sync_rows(ROW | {"date": "2027-02-09"})

    assert dividend.ex_date == date(2027, 2, 9)


def test_empty_reply_deletes_nothing(sync_rows):
    sync_rows(ROW)

    assert len(sync_rows()) == 1
