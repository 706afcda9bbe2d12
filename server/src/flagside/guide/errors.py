from http import HTTPStatus

from flagside.errors import DomainError


class ArticleNotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "article_not_found"

    def __init__(self, article_id: str) -> None:
        super().__init__(f"No guide article has article_id={article_id!r}")


class ImageNotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "image_not_found"

    def __init__(self, name: str) -> None:
        super().__init__(f"No guide image has name={name!r}")
