from collections.abc import Mapping, Sequence

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.guide import schemas
from flagside.guide.errors import ArticleNotFoundError, ImageNotFoundError
from flagside.guide.models import GuideArticle, GuideImage


async def list_versions(connection: AsyncConnection) -> list[schemas.GuideArticleVersion]:
    rows = await connection.execute(
        select(GuideArticle.id, GuideArticle.version).order_by(GuideArticle.order, GuideArticle.id)
    )
    return [schemas.GuideArticleVersion.model_validate(row) for row in rows.mappings()]


async def list_articles(connection: AsyncConnection) -> list[schemas.GuideArticle]:
    rows = await connection.execute(select(GuideArticle))
    return [schemas.GuideArticle.model_validate(row) for row in rows.mappings()]


async def get_article(connection: AsyncConnection, article_id: str) -> schemas.GuideArticle:
    rows = await connection.execute(select(GuideArticle).where(GuideArticle.id == article_id))
    row = rows.mappings().one_or_none()
    if row is None:
        raise ArticleNotFoundError(article_id)
    return schemas.GuideArticle.model_validate(row)


async def get_svgs_by_name(connection: AsyncConnection) -> dict[str, str]:
    rows = await connection.execute(select(GuideImage.name, GuideImage.svg))
    return {row.name: row.svg for row in rows}


async def get_svg(connection: AsyncConnection, name: str) -> str:
    svg = await connection.scalar(select(GuideImage.svg).where(GuideImage.name == name))
    if svg is None:
        raise ImageNotFoundError(name)
    return svg


async def lock_guide(connection: AsyncConnection) -> None:
    """Block other imports, but not reads, until the transaction ends."""
    await connection.exec_driver_sql(f"LOCK TABLE {GuideArticle.__tablename__} IN EXCLUSIVE MODE")


async def upsert_articles(
    connection: AsyncConnection, articles: Sequence[schemas.GuideArticle]
) -> None:
    for article in articles:
        values = article.model_dump(by_alias=False)
        await connection.execute(
            insert(GuideArticle)
            .values(values)
            .on_conflict_do_update(index_elements=[GuideArticle.id], set_=values)
        )


async def upsert_images(connection: AsyncConnection, svgs_by_name: Mapping[str, str]) -> None:
    for name, svg in svgs_by_name.items():
        await connection.execute(
            insert(GuideImage)
            .values(name=name, svg=svg)
            .on_conflict_do_update(index_elements=[GuideImage.name], set_={"svg": svg})
        )


async def delete_unused_images(connection: AsyncConnection) -> None:
    used_names = select(func.unnest(GuideArticle.images))
    await connection.execute(delete(GuideImage).where(GuideImage.name.not_in(used_names)))
