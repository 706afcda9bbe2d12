"""Runs the API under Uvicorn."""

import gc
import resource
from contextlib import suppress

import uvicorn
from fastapi import FastAPI

from flagside.app import create_app
from flagside.clock import SystemClock
from flagside.logs import configure_logging
from flagside.settings import Settings, load_settings

PRODUCTION_APP_FACTORY = "flagside.serving:create_production_app"
MAX_SOCKET_MESSAGE_BYTES = 64 * 1024
MAX_DESCRIPTOR_COUNT = 65_536
# Longer than the 60 s of common proxies, so that the proxy closes an idle connection first.
KEEP_ALIVE_TIMEOUT_S = 75
SHUTDOWN_TIMEOUT_S = 5
# A worker answers no health check while it imports. At the default of 5 s, a busy host would
# kill and restart it without end.
WORKER_HEALTH_CHECK_TIMEOUT_S = 60
GC_ALLOCATION_THRESHOLD = 20_000


def configure_api_process() -> None:
    configure_logging()
    # A response allocates hundreds of objects that reference counting frees. At the default
    # threshold of 700, the cycle collector would scan them on most requests.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_production_app() -> FastAPI:
    configure_api_process()
    return create_app(load_settings(Settings), SystemClock())


def raise_descriptor_limit() -> None:
    """Each socket takes a descriptor, and at the limit Uvicorn drops connections silently."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    ceiling = MAX_DESCRIPTOR_COUNT if hard_limit == resource.RLIM_INFINITY else hard_limit
    with suppress(ValueError):  # macOS refuses a limit above kern.maxfilesperproc.
        resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, ceiling), hard_limit))


def serve_app(app_factory: str, host: str, port: int, worker_count: int = 1) -> None:
    """Serve the app that `app_factory`, a `module:function` path, returns in each worker."""
    configure_logging()
    raise_descriptor_limit()
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        # Uvicorn's access and INFO logs hold query strings, and so positions.
        access_log=False,
        log_config=None,
        log_level="warning",
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_S,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )
