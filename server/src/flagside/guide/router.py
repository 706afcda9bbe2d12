from typing import Annotated

from fastapi import APIRouter, Path, Response

from flagside.dependencies import DatabaseDep
from flagside.guide import repository
from flagside.guide.schemas import (
    ARTICLE_ID_PATTERN,
    IMAGE_NAME_PATTERN,
    GuideArticle,
    GuideArticleVersions,
)

SVG_MEDIA_TYPE = "image/svg+xml"
SVG_HEADERS = {
    # An image keeps its name when its content changes.
    "Cache-Control": "no-cache",
    "Content-Security-Policy": "default-src 'none'",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/guide", tags=["guide"])


@router.get("/articles")
async def list_guide_articles(database: DatabaseDep) -> GuideArticleVersions:
    """List the version of each safety article."""
    async with database.connect() as connection:
        return GuideArticleVersions(articles=await repository.list_versions(connection))


@router.get("/articles/{articleId}")
async def get_guide_article(
    database: DatabaseDep,
    article_id: Annotated[str, Path(alias="articleId", pattern=ARTICLE_ID_PATTERN)],
) -> GuideArticle:
    """Get the current version of a safety article."""
    async with database.connect() as connection:
        return await repository.get_article(connection, article_id)


@router.get(
    "/images/{name}",
    response_class=Response,
    responses={
        200: {
            "content": {SVG_MEDIA_TYPE: {"schema": {"type": "string"}}},
            "description": "The illustration.",
        }
    },
)
async def get_guide_image(
    database: DatabaseDep, name: Annotated[str, Path(pattern=IMAGE_NAME_PATTERN)]
) -> Response:
    """Get one of an article's `images`."""
    async with database.connect() as connection:
        svg = await repository.get_svg(connection, name)
    return Response(svg, media_type=SVG_MEDIA_TYPE, headers=SVG_HEADERS)
