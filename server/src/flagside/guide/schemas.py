from typing import Annotated

from pydantic import Field

from flagside.schemas import Schema

# The app builds file paths from an article's id.
ARTICLE_ID_PATTERN = r"^[a-z0-9-]{1,60}$"
IMAGE_NAME_PATTERN = r"^[a-z0-9-]{1,60}\.svg$"
MAX_ARTICLE_COUNT = 100
MAX_ARTICLE_IMAGE_COUNT = 20

ArticleId = Annotated[str, Field(pattern=ARTICLE_ID_PATTERN)]
ImageName = Annotated[str, Field(pattern=IMAGE_NAME_PATTERN)]
PositiveInteger = Annotated[int, Field(ge=1, le=1_000_000_000)]


class GuideArticleVersion(Schema):
    id: ArticleId
    version: PositiveInteger


class GuideArticleVersions(Schema):
    articles: list[GuideArticleVersion]


class GuideArticle(GuideArticleVersion):
    topic: ArticleId
    title: str = Field(min_length=1, max_length=60)
    summary: str = Field(min_length=1, max_length=200)
    body: str = Field(min_length=1, description="CommonMark.")
    images: list[ImageName] = Field(
        max_length=MAX_ARTICLE_IMAGE_COUNT, description="The images that `body` shows."
    )
    order: PositiveInteger
