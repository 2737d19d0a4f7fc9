"""Prints one line for each of PostgreSQL and Redis that does not accept a connection."""

import os

import psycopg
from redis import Redis, RedisError

TIMEOUT_SECONDS = 3


def check_postgresql(database_url: str) -> None:
    try:
        psycopg.connect(database_url, dbname="postgres", connect_timeout=TIMEOUT_SECONDS).close()
    except psycopg.Error as error:
        print(
            f"Cannot connect to PostgreSQL ({str(error).splitlines()[0]}). Start it, or set "
            "DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/quarterbell_dev."
        )


def check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, socket_connect_timeout=TIMEOUT_SECONDS).ping()
    except (RedisError, ValueError) as error:
        print(
            f"Cannot connect to Redis ({error}). Start `redis-server`, or set REDIS_URL to "
            "redis://HOST:PORT/0."
        )


if __name__ == "__main__":
    check_postgresql(os.environ["DATABASE_URL"])
    check_redis(os.environ["REDIS_URL"])
