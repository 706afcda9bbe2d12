"""Schemathesis sends valid and invalid requests to every route of a real server process."""

import os
import sys
from pathlib import Path

import httpx
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.databases import create_temporary_database, get_redis_url
from dev.processes import run_server
from flagside.app import build_openapi_document
from tests.builders import BONDI

PUBLISHER_KEY = "schemathesis-publisher-key-0123456789"
HEADERS = {"Authorization": f"Bearer {PUBLISHER_KEY}"}
KNOWN_IDS = {"beachId": "bondi-beach", "reportId": "closure-1"}
# Set FUZZ_EXAMPLE_COUNT for a longer run, which also tries every boundary value.
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))

schema = schemathesis.openapi.from_dict(build_openapi_document())
schema.config.phases.coverage.enabled = "FUZZ_EXAMPLE_COUNT" in os.environ


@pytest.fixture(scope="module")
def server_url(tmp_path_factory):
    with create_temporary_database("fuzz") as database_url:
        environment = {
            "DATABASE_URL": database_url,
            "REDIS_URL": get_redis_url(),
            "REDIS_KEY_PREFIX": f"{Path(database_url).name}:",
            "PUBLISHER_API_KEY": PUBLISHER_KEY,
            "PHOTO_DIRECTORY": str(tmp_path_factory.mktemp("photos")),
            "FORECAST_API_URL": "",
            "MARINE_API_URL": "",
        }
        command = [Path(sys.executable).with_name("flagside"), "serve"]
        with run_server(command, environment) as server:
            create_known_records(server.url)
            yield server.url


def create_known_records(server_url):
    beach = {"name": "Bondi Beach", "area": "Sydney", **BONDI}
    report = {
        "beachId": KNOWN_IDS["beachId"],
        "revision": 1,
        "type": "closure",
        "severity": "major",
        "note": "Dangerous surf.",
        "reportedAt": "2020-01-01T00:00:00Z",
        "expiresAt": None,
    }
    with httpx.Client(base_url=f"{server_url}/publishing", headers=HEADERS, timeout=60) as client:
        client.put(f"/beaches/{KNOWN_IDS['beachId']}", json=beach).raise_for_status()
        client.put(f"/reports/{KNOWN_IDS['reportId']}", json=report).raise_for_status()


@schema.parametrize()
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_is_documented_and_not_a_server_error(case, server_url):
    checks = [not_a_server_error, response_schema_conformance]
    case.call_and_validate(server_url, headers=HEADERS, checks=checks)
    # Generated ids stop at a 404, so repeat the request with ids that exist.
    if known_names := KNOWN_IDS.keys() & (case.path_parameters or {}).keys():
        case.path_parameters |= {name: KNOWN_IDS[name] for name in known_names}
        case.call_and_validate(server_url, headers=HEADERS, checks=checks)
