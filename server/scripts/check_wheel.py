"""Builds the wheel, installs it outside the checkout, then migrates, imports and serves from it.

Run it from server/: `python -m scripts.check_wheel`. It needs Poetry and the package index.
"""

import os
import subprocess
import venv
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from dev.databases import create_temporary_database, get_redis_url
from dev.processes import SERVER_DIRECTORY, run_server

BEACHES_CSV = "id,name,lat,lng\nbondi-beach,Bondi Beach,-33.891,151.277\n"
# Each path reads data that ships in the wheel, or rows derived from it.
EXPECTED_TEXT_BY_PATH = {
    "/beaches/nearby?lat=-33.9&lng=151.3": '"id":"bondi-beach"',
    "/beaches/bondi-beach/conditions": '"kind":"station"',
    "/search?query=lorne": '"name":"Lorne"',
}


def install_wheel(directory: Path) -> Path:
    """Install the wheel in a new virtual environment, and return its `flagside` executable."""
    build_command = ["poetry", "build", "--quiet", "--format=wheel", f"--output={directory}"]
    subprocess.run(build_command, cwd=SERVER_DIRECTORY, check=True)
    [wheel_path] = directory.glob("*.whl")
    venv.create(directory / "venv", with_pip=True, symlinks=True)
    pip_path = directory / "venv/bin/pip"
    subprocess.run([pip_path, "install", "--quiet", "--no-compile", wheel_path], check=True)
    return directory / "venv/bin/flagside"


def check_installation(executable: Path, directory: Path, database_url: str) -> None:
    environment = {"DATABASE_URL": database_url, "REDIS_URL": get_redis_url(), "PYTHONPATH": ""}
    (directory / "beaches.csv").write_text(BEACHES_CSV)
    for arguments in (["migrate"], ["import", "beaches", "beaches.csv"]):
        subprocess.run(
            [executable, *arguments], env=os.environ | environment, cwd=directory, check=True
        )
    with run_server([executable, "serve"], environment, working_directory=directory) as server:
        for path, expected_text in EXPECTED_TEXT_BY_PATH.items():
            response = httpx.get(server.url + path, timeout=60)
            if expected_text not in response.text:
                raise SystemExit(f"GET {path} lacks {expected_text}: {response.text}")


def check_wheel() -> None:
    with (
        TemporaryDirectory() as directory_name,
        create_temporary_database("wheel", is_migrated=False) as database_url,
    ):
        directory = Path(directory_name)
        check_installation(install_wheel(directory), directory, database_url)
    print("The installed wheel migrates, imports and serves.")


if __name__ == "__main__":
    check_wheel()
