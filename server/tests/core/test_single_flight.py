import asyncio

import pytest

from quarterbell.core.single_flight import SingleFlight

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


class Counter:
    def __init__(self):
        self.call_count = 0
        self._flight = SingleFlight()

    def start_request(self, key="key"):
        return asyncio.create_task(self._flight.run_once(key, self._count_call))

    async def _count_call(self):
        self.call_count += 1
        await asyncio.sleep(0)
        return self.call_count


async def test_concurrent_callers_share_one_computation():
    counter = Counter()

    assert await asyncio.gather(counter.start_request(), counter.start_request()) == [1, 1]


async def test_each_key_has_its_own_computation():
    counter = Counter()

    await asyncio.gather(counter.start_request("first"), counter.start_request("second"))

    assert counter.call_count == 2


async def test_finished_computation_is_not_reused():
    counter = Counter()
    await counter.start_request()

    assert await counter.start_request() == 2


async def test_cancelled_caller_leaves_the_computation_running():
    counter = Counter()
    first, second = counter.start_request(), counter.start_request()
    await asyncio.sleep(0)

    first.cancel()

    assert await second == 1
