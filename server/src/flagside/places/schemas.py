from flagside.places.models import PlaceKind
from flagside.schemas import Schema


class Place(Schema):
    id: str
    name: str
    kind: PlaceKind
    state: str
    lat: float
    lng: float
