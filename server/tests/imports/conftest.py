import asyncio

import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from flagside.cli import app as command_line


class CommandRunner:
    def __init__(self, database, database_url, directory):
        self.database = database
        self.database_url = database_url
        self.directory = directory

    async def run_command(self, *arguments):
        # A command starts its own event loop, so it needs its own thread.
        return await asyncio.to_thread(
            CliRunner().invoke,
            command_line,
            [str(argument) for argument in arguments],
            env={"DATABASE_URL": self.database_url},
            catch_exceptions=False,
        )

    async def import_file(self, importer, content, *options, exit_code=0):
        """Import `content` as a file, and return the command's output."""
        path = self.directory / "input"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        result = await self.run_command("import", importer, path, *options)
        assert result.exit_code == exit_code, result.output
        return result.output

    async def fetch_rows(self, query):
        async with self.database.connect() as connection:
            return [tuple(row) for row in await connection.execute(text(query))]


@pytest.fixture
def cli(database, database_url, tmp_path):
    return CommandRunner(database, database_url, tmp_path)
