"""Photo files in the directory that every API worker shares."""

import asyncio
import hashlib
import os
import secrets
from contextlib import suppress
from pathlib import Path

import aiofiles
import aiofiles.os

from flagside.hazards.errors import PhotoNotFoundError

FILE_NAME_PATTERN = r"^[0-9a-f]{64}\.jpg$"


def build_file_name(report_id: str, content: bytes) -> str:
    """Name a file by its content, so that its URL can be cached. No two reports share a file."""
    return hashlib.sha256(report_id.encode() + b"\0" + content).hexdigest() + ".jpg"


class PhotoStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def write_photo(self, file_name: str, content: bytes) -> None:
        """Write and flush a temporary file, then rename it, so that no reader sees a part."""
        await aiofiles.os.makedirs(self._directory, exist_ok=True)
        temporary_name = f"{secrets.token_hex(16)}.tmp"
        try:
            async with aiofiles.open(self._directory / temporary_name, "wb") as file:
                await file.write(content)
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
            await aiofiles.os.replace(self._directory / temporary_name, self._directory / file_name)
        finally:
            await self.delete_photo(temporary_name)

    async def read_photo(self, file_name: str) -> bytes:
        try:
            async with aiofiles.open(self._directory / file_name, "rb") as file:
                return await file.read()
        except FileNotFoundError:
            raise PhotoNotFoundError(file_name) from None

    async def delete_photo(self, file_name: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._directory / file_name)
