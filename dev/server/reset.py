"""Drops the database and deletes the Redis keys that the environment names."""

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from quarterbell.settings import Settings


def reset_storage(settings: Settings) -> None:
    database_name = sql.Identifier(make_url(settings.database_url).database or "")
    with psycopg.connect(settings.database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database_name))
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)


if __name__ == "__main__":
    reset_storage(Settings())
