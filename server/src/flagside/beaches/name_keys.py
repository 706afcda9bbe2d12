"""Reduces a beach name to keys that survive the spelling differences of sources."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from difflib import SequenceMatcher
from functools import lru_cache

from flagside.search.normalisation import normalise_name

# Sources put their point anywhere along a beach, so longer beaches need more range.
LONG_BEACH_RADIUS_KM = 12.0
DISTINCTIVE_NAME_RADIUS_KM = 6.0
COMMON_NAME_RADIUS_KM = 2.5
SHORT_FORM_RADIUS_KM = 2.0
SMALL_BEACH_RADIUS_KM = 2.0
MISSPELLING_RADIUS_KM = 1.5
QUALIFIED_NAME_RADIUS_KM = 0.6
DIRECTION_RADIUS_KM = 0.3
MAX_SIMILAR_NAME_RADIUS_KM = SHORT_FORM_RADIUS_KM

# Admits one wrong letter in a word of seven or more, or one missing letter in a shorter word.
MIN_WORD_SIMILARITY = 0.85
MIN_MISSPELT_WORD_LENGTH = 5
AFFIX_LENGTH = 3

COMPASS_WORDS = frozenset({"north", "south", "east", "west"})
# Words that one source adds to a name and another omits: Jan Juc Back Beach is Jan Juc Beach.
QUALIFIER_WORDS = frozenset({"back", "main", "ocean", "surf"})
# Names that recur along the coast, often on neighbouring beaches.
COMMON_NAMES = (
    "back, big, bluff, east, first, front, home, lagoon, lighthouse, long, main, middle, "
    "north, ocean, salmon, sandy, second, south, sunset, surf, town, west, white, wreck"
)
SMALL_BEACH_NAMES = (
    "boat harbour, cowrie, fishermans, horseshoe bay, little, pebble, pebbly, picnic, rocky, "
    "shell, shelly, short"
)
# The other names of "<town> <word> Beach": Noosa Main Beach is also Main Beach and Noosa Beach.
VARIANT_TEMPLATES_BY_LAST_WORD = {
    "back": ("back", "{town} surf", "{town} ocean"),
    "bay": ("{town}",),
    "bluff": ("bluff",),
    "city": ("city", "{town}"),
    "front": ("front",),
    "main": ("main", "{town}"),
    "ocean": ("ocean", "{town} surf"),
    "surf": ("surf",),
    "town": ("town",),
}


@dataclass(frozen=True, slots=True)
class NameKeys:
    stems: tuple[str, ...]
    # Equal for spellings of one name, which match within `radius_km`.
    primary: str
    radius_km: float
    # The primary keys of other names that the same beach may have.
    variants: tuple[str, ...]
    # The primary key without QUALIFIER_WORDS.
    unqualified: str
    # The name's compass word: "North Beach" can be short for North Wollongong Beach.
    direction: str | None

    def list_similarity_keys(self) -> set[str]:
        """Similar names share one of these: a typo leaves one end of the first word intact."""
        affixes = (f"{self.stems[0][:AFFIX_LENGTH]}*", f"*{self.stems[0][-AFFIX_LENGTH:]}")
        keys = (self.primary, self.unqualified, self.direction, *self.variants, *affixes)
        return set(filter(None, keys))

    def is_similar(self, other: "NameKeys", distance_km: float) -> bool:
        """Return whether two unequal names can be one beach's at `distance_km`."""
        if self.primary in other.variants or other.primary in self.variants:
            return distance_km <= SHORT_FORM_RADIUS_KM
        if self.unqualified == other.unqualified:
            return distance_km <= QUALIFIED_NAME_RADIUS_KM
        if self.primary == other.direction or other.primary == self.direction:
            return distance_km <= DIRECTION_RADIUS_KM
        return distance_km <= MISSPELLING_RADIUS_KM and _is_misspelling(self.stems, other.stems)


@lru_cache(maxsize=4096)
def build_name_keys(name: str) -> NameKeys:
    words = normalise_name(name).split() or [name]
    town = " ".join(words[:-1])
    templates = VARIANT_TEMPLATES_BY_LAST_WORD.get(words[-1], ()) if town else ()
    stems = _build_stems(words)
    return NameKeys(
        stems=stems,
        primary="".join(stems),
        radius_km=_get_radius_km(words),
        variants=tuple(_build_key(template.format(town=town).split()) for template in templates),
        unqualified=_build_key([word for word in words if word not in QUALIFIER_WORDS] or words),
        direction=next((word for word in words if word in COMPASS_WORDS), None),
    )


def _build_stems(words: Sequence[str]) -> tuple[str, ...]:
    """Stem `words`, compass words last, so that "North X" equals "X North"."""
    return tuple(map(_build_stem, sorted(words, key=lambda word: word in COMPASS_WORDS)))


@lru_cache(maxsize=16_384)
def _build_stem(word: str) -> str:
    """Fold "shelley" with "shelly", and "gordons" with "gordon"."""
    return re.sub(r"(?<=..)s$|e(?=ys?$)|([a-z])(?=\1)", "", word)


def _build_key(words: Sequence[str]) -> str:
    return "".join(_build_stems(words))


def _is_misspelling(first_stems: Sequence[str], second_stems: Sequence[str]) -> bool:
    return len(first_stems) == len(second_stems) and all(
        first == second
        or (
            min(len(first), len(second)) >= MIN_MISSPELT_WORD_LENGTH
            and (first + second).isalpha()
            and SequenceMatcher(None, first, second).ratio() >= MIN_WORD_SIMILARITY
        )
        for first, second in zip(first_stems, second_stems, strict=True)
    )


def _get_radius_km(words: Sequence[str]) -> float:
    if words[-1] == "mile" and words[0] not in ("half", "one", "two", "little"):
        return LONG_BEACH_RADIUS_KM
    return RADIUS_KM_BY_KEY.get(_build_key(words), DISTINCTIVE_NAME_RADIUS_KM)


RADIUS_KM_BY_KEY = {
    _build_key(name.split()): radius_km
    for names, radius_km in (
        (COMMON_NAMES, COMMON_NAME_RADIUS_KM),
        (SMALL_BEACH_NAMES, SMALL_BEACH_RADIUS_KM),
    )
    for name in names.split(",")
}
