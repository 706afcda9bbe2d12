from sqlalchemy.orm import Mapped, mapped_column

from flagside.database import Base


class GuideArticle(Base):
    __tablename__ = "guide_articles"

    id: Mapped[str] = mapped_column(primary_key=True)
    topic: Mapped[str]
    title: Mapped[str]
    summary: Mapped[str]
    body: Mapped[str]
    images: Mapped[list[str]]
    order: Mapped[int]
    version: Mapped[int]


class GuideImage(Base):
    __tablename__ = "guide_images"

    name: Mapped[str] = mapped_column(primary_key=True)
    svg: Mapped[str]
