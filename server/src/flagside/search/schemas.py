from pydantic import Field

from flagside.beaches.schemas import BeachListItem
from flagside.places.schemas import Place
from flagside.schemas import Schema
from flagside.timezones import Timezones


class BeachResults(Schema):
    beaches: list[BeachListItem] = Field(
        description="With `date`, each item's `patrolSessions` also has that local date's sessions."
    )
    total_count: int = Field(description="The number of results before the limit.")
    unpublished_count: int = Field(
        description="The number of matching beaches whose roster does not cover `date`."
        " It is 0 without `date`."
    )
    timezones: Timezones = Field(default_factory=dict)


class SearchResults(BeachResults):
    places: list[Place] = Field(description="Up to 3, best first. `date` does not filter them.")


class PlaceBeaches(BeachResults):
    place: Place
