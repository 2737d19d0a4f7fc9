import pytest
from limits import parse
from redis import RedisError

from quarterbell.core.rate_limit import RateLimitedError, enforce_rate_limit

LIMIT = parse("1/hour")


def test_request_past_the_limit_is_rejected(runtime):
    enforce_rate_limit(runtime, LIMIT, "first")

    with pytest.raises(RateLimitedError, match="1 per 1 hour"):
        enforce_rate_limit(runtime, LIMIT, "first")


def test_limit_does_not_fail_open_while_redis_is_down(runtime_without_redis):
    with pytest.raises(RedisError):
        enforce_rate_limit(runtime_without_redis, LIMIT, "first")
