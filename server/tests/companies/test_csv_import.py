import pytest

from quarterbell.companies.csv_import import ConstituentsFileError, import_constituents
from quarterbell.companies.models import Company
from tests.factories import create_company
from tests.fake_provider import load_rows


@pytest.fixture
def import_file(runtime, tmp_path):
    def import_content(content, index=None):
        path = tmp_path / "sp400.csv"
        path.write_bytes(content)
        import_constituents(runtime, path, index)
        return {company.symbol: company.indexes for company in load_rows(runtime, Company)}

    return import_content


def test_import_replaces_the_members_of_its_index_only(runtime, import_file):
    create_company(runtime, "AAPL", indexes=["^GSPC"])
    create_company(runtime, "GONE", indexes=["^MID"])

    indexes = import_file(b"\xef\xbb\xbfTicker,Name\r\nCROX,Crocs\r\n")

    assert indexes == {"AAPL": ["^GSPC"], "CROX": ["^MID"], "GONE": []}


@pytest.mark.parametrize(("index", "expected"), [(None, "^SP600"), ("^OTHER", "^OTHER")])
def test_index_comes_from_the_option_before_the_column(import_file, index, expected):
    assert import_file(b"symbol,index\nCROX,sp600\n", index) == {"CROX": [expected]}


@pytest.mark.parametrize("spelling", [b"MOG-A", b"MOG/A", b"mog a", b"MOGA", b"NYSE:MOG.A"])
def test_import_accepts_any_spelling(runtime, import_file, spelling):
    create_company(runtime, "MOG.A", indexes=[])

    assert import_file(b"symbol\n" + spelling) == {"MOG.A": ["^MID"]}


def test_file_with_an_invalid_row_removes_no_member(runtime, import_file):
    create_company(runtime, "KEPT", indexes=["^MID"])

    assert import_file(b"symbol,name\nCROX,Crocs\n,Unknown\n")["KEPT"] == ["^MID"]


@pytest.mark.parametrize(
    "content", [b"", b"symbol\n", b"name\nCrocs\n", b"\xff\xfe", b"symbol\n\0"]
)
def test_unusable_file_is_rejected(import_file, content):
    with pytest.raises(ConstituentsFileError, match=r"sp400\.csv"):
        import_file(content)
