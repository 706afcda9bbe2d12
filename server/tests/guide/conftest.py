import pytest

from tests.guide.builders import GuideDirectory
from tests.imports.conftest import CommandRunner


@pytest.fixture
def guide(database, database_url, tmp_path):
    """A valid guide directory with one article and one image."""
    guide = GuideDirectory(tmp_path, CommandRunner(database, database_url, tmp_path))
    guide.write_article("rips")
    guide.write_image("rip.svg")
    return guide
