from io import StringIO

from alembic import command
from alembic.config import Config

from quarterbell.core.migrations import ALEMBIC_CONFIG_PATH


def test_migrations_match_the_models(database_url):
    output = StringIO()

    command.check(
        Config(ALEMBIC_CONFIG_PATH, stdout=output, attributes={"database_url": database_url})
    )

    assert "No new upgrade operations detected" in output.getvalue()
