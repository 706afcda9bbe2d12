from pydantic import Field

from flagside.schemas import Schema


class PublishedBeach(Schema):
    beach_id: str = Field(description="The current id, which differs if the path held an alias.")
    is_changed: bool


class PublishedRoster(PublishedBeach):
    added_count: int
    removed_count: int
