import pytest
from typer.testing import CliRunner

from quarterbell import cli
from quarterbell.core.runtime import create_runtime
from quarterbell.settings import Settings
from tests.factories import create_company
from tests.fake_provider import FAULTS, FakeProvider


@pytest.fixture
def provider(runtime, monkeypatch):
    provider = FakeProvider(runtime)
    monkeypatch.setattr(cli, "get_process_runtime", lambda: runtime)
    monkeypatch.setattr(cli, "open_provider", lambda _runtime: provider.open_client())
    return provider


def run_command(*arguments):
    return CliRunner().invoke(cli.app, arguments)


def test_sync_prints_progress_and_counts(provider, runtime):
    create_company(runtime)
    provider.replies["/stock/dividend"] = [{"date": "2027-02-08", "amount": 0.26}]

    result = run_command("sync", "dividends")

    assert result.exit_code == 0
    assert "dividends: 1/1" in result.stderr
    assert "dividends: 1 changed, 0 skipped" in result.stdout


def test_failed_resource_fails_the_command_after_the_others_ran(provider, runtime):
    create_company(runtime)
    provider.replies |= {"/quote": FAULTS["403"], "/stock/dividend": []}

    result = run_command("sync", "quotes", "dividends")

    assert result.exit_code == 1
    assert "quotes: failed" in result.stderr
    assert "dividends: 0 changed" in result.stdout


def test_unknown_resource_is_a_usage_error():
    result = run_command("sync", "prices")

    assert result.exit_code == 2
    assert "prices" in result.stderr


def test_missing_setting_is_named(environment, monkeypatch):
    monkeypatch.delenv("MARKET_DATA_URL")
    monkeypatch.setattr(cli, "get_process_runtime", lambda: create_runtime(Settings()))

    result = run_command("sync")

    assert result.exit_code == 1
    assert "MARKET_DATA_URL" in result.stderr


def test_migrate_names_an_unreachable_database(closed_port, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{closed_port}/quarterbell")

    result = run_command("migrate")

    assert result.exit_code == 1
    assert "PostgreSQL at DATABASE_URL is unavailable" in result.stderr


def test_import_prints_the_member_count(provider, tmp_path):
    path = tmp_path / "sp600.csv"
    path.write_text("ticker,name\nCROX,Crocs\nAIR,AAR\n")

    assert run_command("import-constituents", str(path)).stdout == "^SP600: 2 companies\n"
