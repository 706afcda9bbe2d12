import typer
import uvicorn
from pydantic import SecretStr

from dev.clock import DevClock
from dev.databases import get_database_url
from dev.forecast_provider.app import create_provider_app


def serve_provider(port: int = 8001) -> None:
    """Serve /v1/forecast and /v1/marine on the loopback interface."""
    app = create_provider_app(DevClock(), SecretStr(get_database_url()))
    uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning", timeout_graceful_shutdown=1)


if __name__ == "__main__":
    typer.run(serve_provider)
