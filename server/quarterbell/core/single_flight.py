"""Lets concurrent requests for the same value share one computation."""

import asyncio
from collections.abc import Callable, Coroutine, Hashable
from typing import Any, Generic, TypeVar

ResultT = TypeVar("ResultT")


class SingleFlight(Generic[ResultT]):
    def __init__(self) -> None:
        self._tasks: dict[Hashable, asyncio.Task[ResultT]] = {}

    async def run_once(
        self, key: Hashable, compute: Callable[[], Coroutine[Any, Any, ResultT]]
    ) -> ResultT:
        """Await the running computation for `key`, or start `compute` if there is none."""
        if key not in self._tasks:
            self._tasks[key] = asyncio.create_task(compute())
            self._tasks[key].add_done_callback(lambda _: self._tasks.pop(key))
        # A cancelled caller must not cancel the computation of the others.
        return await asyncio.shield(self._tasks[key])
