import pytest

from tests.guide.builders import build_svg


async def test_repeated_import_writes_nothing(guide):
    assert "1 articles written" in await guide.run_import()
    output = await guide.run_import()
    assert "0 articles written" in output
    assert "0 images written" in output


async def test_higher_version_replaces_the_article_and_its_image(guide):
    await guide.run_import()
    guide.write_article("rips", version=2)
    guide.write_image("rip.svg", "<g/>")
    await guide.run_import()
    assert await guide.fetch_versions() == {"rips": 2}
    assert await guide.cli.fetch_rows("SELECT svg FROM guide_images") == [(build_svg("<g/>"),)]


async def test_changed_text_needs_a_higher_version(guide):
    await guide.run_import()
    guide.write_article("rips", title="Rip currents")
    output = await guide.run_import(exit_code=1)
    assert "articles/rips.md: the article changed, so version must be above 1" in output


async def test_changed_image_needs_a_higher_version_of_every_article_that_shows_it(guide):
    await guide.run_import()
    (guide.path / "articles" / "rips.md").unlink()
    guide.write_article("cpr")
    guide.write_image("rip.svg", "<g/>")
    assert "articles/rips.md: images/rip.svg changed" in await guide.run_import(exit_code=1)


async def test_lower_version_is_refused_and_nothing_is_written(guide):
    guide.write_article("rips", version=3)
    await guide.run_import()
    guide.write_article("rips", version=2)
    guide.write_article("cpr")
    assert "version=2 is lower than the stored version=3" in await guide.run_import(exit_code=1)
    assert await guide.fetch_versions() == {"rips": 3}


async def test_omitted_article_and_its_image_are_kept(guide):
    await guide.run_import()
    (guide.path / "articles" / "rips.md").unlink()
    guide.write_article("cpr", body="Push.")
    await guide.run_import()
    assert await guide.fetch_versions() == {"rips": 1, "cpr": 1}
    assert await guide.cli.fetch_rows("SELECT name FROM guide_images") == [("rip.svg",)]


async def test_image_that_no_article_shows_is_deleted(guide):
    await guide.run_import()
    guide.write_article("rips", version=2, body="Float.")
    await guide.run_import()
    assert await guide.cli.fetch_rows("SELECT name FROM guide_images") == []


async def test_dry_run_writes_nothing(guide):
    assert "1 articles written" in await guide.run_import("--dry-run")
    assert await guide.fetch_versions() == {}


async def test_every_invalid_file_is_named_and_nothing_is_written(guide):
    guide.write_article("cpr", body="![Hands](hands.svg)")
    guide.write_article("sun", version="two")
    output = await guide.run_import(exit_code=1)
    assert "articles/sun.md: version: Input should be a valid integer" in output
    assert "images/hands.svg: No such file or directory" in output
    assert await guide.fetch_versions() == {}


@pytest.mark.parametrize(
    ("content", "cause"),
    [(b"\xff\xfe", "not UTF-8"), (b"\0", "NUL"), (b"a" * 100_001, "larger than 100,000 bytes")],
    ids=["encoding", "nul", "size"],
)
async def test_unreadable_file_is_refused(guide, content, cause):
    (guide.path / "images" / "rip.svg").write_bytes(content)
    assert cause in await guide.run_import(exit_code=1)


async def test_byte_order_mark_and_crlf_do_not_change_an_article(guide):
    await guide.run_import()
    path = guide.path / "articles" / "rips.md"
    path.write_text(path.read_text(), encoding="utf-8-sig", newline="\r\n")
    assert "1 articles unchanged" in await guide.run_import()


async def test_directory_without_articles_is_refused(guide):
    (guide.path / "articles" / "rips.md").unlink()
    assert "has 0 .md files" in await guide.run_import(exit_code=1)
