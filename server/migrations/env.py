from alembic import context

from quarterbell.core.database import Base, create_database_engine
from quarterbell.features import import_feature_modules
from quarterbell.settings import DatabaseSettings

import_feature_modules("models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
