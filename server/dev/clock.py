"""A clock whose offset from real time is shared, through a file, by every dev process."""

import os
from datetime import UTC, datetime, timedelta
from pathlib import Path

DEFAULT_STATE_DIRECTORY = Path(__file__).resolve().parents[1] / ".dev-state"


def get_state_directory() -> Path:
    return Path(os.environ.get("DEV_STATE_DIRECTORY") or DEFAULT_STATE_DIRECTORY)


class DevClock:
    def __init__(self) -> None:
        self._offset_path = get_state_directory() / "clock-offset-ms"

    def now(self) -> datetime:
        return datetime.now(UTC) + timedelta(milliseconds=self.get_offset_ms())

    def get_offset_ms(self) -> float:
        try:
            return float(self._offset_path.read_text())
        except FileNotFoundError:
            return 0

    def set_offset_ms(self, offset_ms: float) -> None:
        self._offset_path.parent.mkdir(parents=True, exist_ok=True)
        # The rename is atomic, so another process never reads a partial value.
        temporary_path = self._offset_path.with_suffix(f".{os.getpid()}")
        temporary_path.write_text(str(offset_ms))
        temporary_path.replace(self._offset_path)
