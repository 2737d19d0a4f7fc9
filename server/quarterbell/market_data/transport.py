"""Provider requests with a shared budget, timeouts and retries."""

import math
from collections.abc import Callable
from http import HTTPStatus

import httpx
from limits import RateLimitItemPerMinute, RateLimitItemPerSecond
from pydantic import JsonValue
from pydantic_core import from_json
from tenacity import (
    RetryCallState,
    Retrying,
    retry_if_exception_type,
    stop_after_attempt,
    wait_exponential_jitter,
)

from quarterbell.core.rate_limit import RateLimitedError, enforce_rate_limit
from quarterbell.core.runtime import Runtime
from quarterbell.market_data.provider import ProviderError

MAX_ATTEMPT_COUNT = 4
MAX_RETRY_DELAY_SECONDS = 60
BUDGET_POLL_SECONDS = 0.1

Sleep = Callable[[float], None]


class TransientProviderError(ProviderError):
    def __init__(self, message: str, retry_after_seconds: float = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class ProviderTransport:
    def __init__(self, runtime: Runtime, http_client: httpx.Client, sleep: Sleep) -> None:
        self._runtime = runtime
        self._http_client = http_client
        self._sleep = sleep
        requests_per_minute = runtime.settings.market_data_requests_per_minute
        # The per-second limit spreads the budget over the minute, as the provider rejects bursts.
        self._budgets = (
            RateLimitItemPerSecond(math.ceil(requests_per_minute / 60)),
            RateLimitItemPerMinute(requests_per_minute),
        )

    def get_json(self, path: str, parameters: dict[str, str]) -> JsonValue:
        retrying = Retrying(
            retry=retry_if_exception_type(TransientProviderError),
            stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
            wait=_calculate_retry_delay,
            sleep=self._sleep,
            reraise=True,
        )
        return retrying(self._request_json, path, parameters)

    def _request_json(self, path: str, parameters: dict[str, str]) -> JsonValue:
        self._wait_for_budget()
        try:
            response = self._http_client.get(path, params=parameters)
        except httpx.RequestError as error:
            raise TransientProviderError(f"GET {path} failed: {type(error).__name__}") from None

        message = f"GET {path} returned status {response.status_code}"
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise TransientProviderError(message, self._get_retry_after_seconds(response))
        if response.is_server_error:
            raise TransientProviderError(message)
        if not response.is_success:
            raise ProviderError(message)
        try:
            body: JsonValue = from_json(response.content)
        except ValueError:
            raise TransientProviderError(f"GET {path} returned invalid JSON") from None
        return body

    def _wait_for_budget(self) -> None:
        for budget in self._budgets:
            while True:
                try:
                    enforce_rate_limit(self._runtime, budget, "market-data")
                    break
                except RateLimitedError:
                    self._sleep(BUDGET_POLL_SECONDS)

    def _get_retry_after_seconds(self, response: httpx.Response) -> float:
        if (seconds := response.headers.get("Retry-After", "")).isdecimal():
            return float(seconds)
        if (reset_time := response.headers.get("X-Ratelimit-Reset", "")).isdecimal():
            return float(reset_time) - self._runtime.clock().timestamp()
        return 0


def _calculate_retry_delay(state: RetryCallState) -> float:
    delay = wait_exponential_jitter()(state)
    error = state.outcome.exception() if state.outcome else None
    if isinstance(error, TransientProviderError):
        delay = max(delay, error.retry_after_seconds)
    return min(delay, MAX_RETRY_DELAY_SECONDS)
