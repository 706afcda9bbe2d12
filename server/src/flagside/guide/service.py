from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.guide import repository
from flagside.guide.directory import Guide
from flagside.guide.schemas import GuideArticle
from flagside.imports.errors import InvalidFileError


async def import_guide(connection: AsyncConnection, guide: Guide) -> dict[str, int]:
    """Store `guide` and return counts by label. Stored articles that it omits are kept."""
    await repository.lock_guide(connection)
    stored_articles = await repository.list_articles(connection)
    stored_svgs = await repository.get_svgs_by_name(connection)
    changed_svgs = {
        name: svg for name, svg in guide.svgs_by_name.items() if stored_svgs.get(name) != svg
    }
    articles_by_id = {article.id: article for article in guide.articles}
    errors = [
        f"articles/{stored.id}.md: {error}"
        for stored in stored_articles
        if (
            error := _find_version_error(
                stored, articles_by_id.get(stored.id, stored), changed_svgs
            )
        )
    ]
    if errors:
        raise InvalidFileError("\n".join(errors))

    changed_articles = [article for article in guide.articles if article not in stored_articles]
    await repository.upsert_articles(connection, changed_articles)
    await repository.upsert_images(connection, changed_svgs)
    await repository.delete_unused_images(connection)
    return {
        "articles written": len(changed_articles),
        "articles unchanged": len(guide.articles) - len(changed_articles),
        "images written": len(changed_svgs),
    }


def _find_version_error(
    stored: GuideArticle, imported: GuideArticle, changed_svgs: dict[str, str]
) -> str | None:
    """An app downloads only a higher version, so any other change would never reach it."""
    if imported.version > stored.version:
        return None
    if imported.version < stored.version:
        return f"version={imported.version} is lower than the stored version={stored.version}"
    changed_parts = ["the article"] if imported != stored else []
    changed_parts += [f"images/{name}" for name in stored.images if name in changed_svgs]
    if changed_parts:
        return f"{', '.join(changed_parts)} changed, so version must be above {stored.version}"
    return None
