import pytest

from quarterbell import main
from quarterbell.core.runtime import get_process_runtime


def test_api_names_a_missing_secret_and_exits(environment, monkeypatch, capsys):
    monkeypatch.setattr(main, "configure_logging", lambda: None)
    monkeypatch.delenv("SECRET_KEY")
    get_process_runtime.cache_clear()

    with pytest.raises(SystemExit):
        main.create_app()

    assert capsys.readouterr().err == "Invalid environment variables. SECRET_KEY: Field required\n"
