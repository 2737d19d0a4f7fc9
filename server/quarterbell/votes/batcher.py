"""Groups concurrent requests, so that they share one transaction and one commit."""

import asyncio
from collections.abc import Callable, Sequence
from typing import Generic, TypeVar

from fastapi.concurrency import run_in_threadpool

MAX_BATCH_SIZE = 200

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


class Batcher(Generic[ItemT, ResultT]):
    """A batch holds the items that arrived while the previous one ran, so a lone item never waits.

    `process_batch` runs in a thread and returns a result or an exception for each item, in order.
    """

    def __init__(
        self, process_batch: Callable[[list[ItemT]], Sequence[ResultT | Exception]]
    ) -> None:
        self._process_batch = process_batch
        self._jobs: asyncio.Queue[tuple[ItemT, asyncio.Future[ResultT]]] = asyncio.Queue()

    async def submit_item(self, item: ItemT) -> ResultT:
        future: asyncio.Future[ResultT] = asyncio.get_running_loop().create_future()
        self._jobs.put_nowait((item, future))
        return await future

    async def process_forever(self) -> None:
        while True:
            jobs = [await self._jobs.get()]
            while len(jobs) < MAX_BATCH_SIZE and not self._jobs.empty():
                jobs.append(self._jobs.get_nowait())
            try:
                results = await run_in_threadpool(self._process_batch, [item for item, _ in jobs])
            except Exception as error:
                results = [error] * len(jobs)
            for (_, future), result in zip(jobs, results, strict=True):
                if future.cancelled():
                    continue
                if isinstance(result, Exception):
                    future.set_exception(result)
                else:
                    future.set_result(result)
