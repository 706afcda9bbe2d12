"""Runs a server process on loopback for a test, a benchmark or a check."""

import os
import socket
import subprocess
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import IO

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
START_TIMEOUT_S = 60
STOP_TIMEOUT_S = 15
POLL_INTERVAL_S = 0.05


@dataclass(frozen=True)
class RunningServer:
    url: str
    process_id: int


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until_listening(process: subprocess.Popen[bytes], port: int) -> None:
    deadline_s = time.monotonic() + START_TIMEOUT_S
    while process.poll() is None and time.monotonic() < deadline_s:
        with socket.socket() as probe:
            if probe.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(POLL_INTERVAL_S)
    raise RuntimeError(f"{process.args!r} did not listen on port={port}")


@contextmanager
def run_server(
    command: Sequence[str | Path],
    environment: Mapping[str, str],
    log_file: IO[bytes] | None = None,
    working_directory: Path = SERVER_DIRECTORY,
) -> Iterator[RunningServer]:
    """Run `command --port N` on a free port until the block ends."""
    port = find_free_port()
    process = subprocess.Popen(
        [*command, "--port", str(port)],
        env={**os.environ, **environment},
        cwd=working_directory,
        stdout=log_file,
        stderr=log_file,
    )
    try:
        wait_until_listening(process, port)
        yield RunningServer(f"http://127.0.0.1:{port}", process.pid)
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_S)
        finally:
            process.kill()
