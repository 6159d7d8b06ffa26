from threading import Event
from types import SimpleNamespace

import pytest

from tests.support import WAIT_TIMEOUT_SECONDS
from upfront_server.stores import deadline as deadline_module
from upfront_server.stores.base import StoreUnavailableError


@pytest.fixture
def clock(monkeypatch):
    clock = SimpleNamespace(seconds=0, monotonic=lambda: clock.seconds)
    monkeypatch.setattr(deadline_module, "time", clock)
    return clock


def test_calls_share_one_timeout(clock):
    deadline = deadline_module.StoreDeadline(timeout_seconds=60)
    deadline.run_call(lambda: None)
    clock.seconds = 60
    is_released = Event()

    with pytest.raises(StoreUnavailableError, match="timeout of 60 s"):
        deadline.run_call(lambda: is_released.wait(WAIT_TIMEOUT_SECONDS))
    is_released.set()
