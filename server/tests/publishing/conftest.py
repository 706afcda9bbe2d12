import pytest

from dev.task_processes import delete_redis_keys
from tests.publishing.publisher import PUBLISHER_KEY, Publisher


@pytest.fixture
def settings_overrides(tmp_path):
    return {"publisher_api_key": PUBLISHER_KEY, "photo_directory": tmp_path / "photos"}


@pytest.fixture(autouse=True)
def delete_queued_tasks(settings):
    """Each write enqueues Celery tasks, which most tests leave unconsumed."""
    yield
    delete_redis_keys(settings.redis_key_prefix)


@pytest.fixture
async def publisher(client, rows):
    await rows.add_beach("bondi-beach")
    return Publisher(client)
