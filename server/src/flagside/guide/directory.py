"""Reads and validates a guide directory, which holds articles/*.md and images/*.svg."""

from dataclasses import dataclass
from pathlib import Path

import aiofiles

from flagside.guide.article_parsing import parse_article
from flagside.guide.schemas import MAX_ARTICLE_COUNT, GuideArticle
from flagside.guide.svg_validation import validate_svg
from flagside.imports.errors import InvalidFileError

MAX_FILE_BYTES = 100_000


@dataclass(frozen=True, slots=True)
class Guide:
    articles: list[GuideArticle]
    svgs_by_name: dict[str, str]


async def read_guide(directory: Path) -> Guide:
    """Raise InvalidFileError with one line for each invalid file. Unused images are ignored."""
    guide = Guide(articles=[], svgs_by_name={})
    errors = []
    for path in _list_article_paths(directory):
        try:
            guide.articles.append(parse_article(path.stem, await _read_text(path)))
        except ValueError as error:
            errors.append(f"articles/{path.name}: {error}")
    for name in sorted({name for article in guide.articles for name in article.images}):
        try:
            guide.svgs_by_name[name] = await _read_text(directory / "images" / name)
            validate_svg(guide.svgs_by_name[name])
        except ValueError as error:
            errors.append(f"images/{name}: {error}")
    if errors:
        raise InvalidFileError("\n".join(errors))
    return guide


def _list_article_paths(directory: Path) -> list[Path]:
    paths = sorted(directory.glob("articles/*.md"))
    if not 1 <= len(paths) <= MAX_ARTICLE_COUNT:
        raise InvalidFileError(
            f"{directory / 'articles'} has {len(paths)} .md files; "
            f"expected 1 to {MAX_ARTICLE_COUNT}."
        )
    return paths


async def _read_text(path: Path) -> str:
    try:
        async with aiofiles.open(path, encoding="utf-8-sig") as file:
            text = await file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise ValueError(error.strerror) from error
    except UnicodeDecodeError as error:
        raise ValueError("the file is not UTF-8 text") from error
    if len(text.encode()) > MAX_FILE_BYTES:
        raise ValueError(f"the file is larger than {MAX_FILE_BYTES:,} bytes")
    if "\0" in text:
        raise ValueError("the file contains a NUL character")
    return text
