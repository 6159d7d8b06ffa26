"""Runs the server's commands as an operator does."""

import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from tests.support import WAIT_TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).parent.parent


def run_module(*arguments):
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )


@contextmanager
def start_module(*arguments, **popen_options):
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, text=True, **popen_options) as process:
        try:
            yield process
        finally:
            process.terminate()
