"""One time limit for all the store calls of a request."""

import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from upfront_server.stores.base import StoreUnavailableError

ResultT = TypeVar("ResultT")

# A socket timeout bounds neither DNS, nor a slowly sent body, nor the retries inside google-auth.
# Waiting for another thread bounds them all.
_executor = ThreadPoolExecutor(max_workers=64, thread_name_prefix="store")


class StoreDeadline:
    def __init__(self, timeout_seconds: float) -> None:
        self._timeout_seconds = timeout_seconds
        self._expires_at = time.monotonic() + timeout_seconds

    def run_call(self, store_call: Callable[[], ResultT]) -> ResultT:
        future = _executor.submit(store_call)
        try:
            return future.result(timeout=self._expires_at - time.monotonic())
        except TimeoutError:
            future.cancel()
            raise StoreUnavailableError(
                f"Store calls exceeded the timeout of {self._timeout_seconds} s."
            ) from None
