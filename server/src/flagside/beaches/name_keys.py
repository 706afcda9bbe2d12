"""Reduces a beach name to keys that survive the spelling differences of sources."""

import re
from dataclasses import dataclass
from functools import lru_cache

from flagside.search.normalisation import normalise_name

# Sources put their point anywhere along a beach, so longer beaches need more range.
LONG_BEACH_RADIUS_KM = 12.0
DISTINCTIVE_NAME_RADIUS_KM = 6.0
COMMON_NAME_RADIUS_KM = 2.5

MIN_CONSONANT_COUNT = 5

COMPASS_WORDS = frozenset({"north", "south", "east", "west"})
# Names that recur along the coast, often on neighbouring beaches.
COMMON_NAMES = (
    "back, big, bluff, boat harbour, cowrie, east, first, fishermans, front, home, "
    "horseshoe bay, lagoon, lighthouse, little, long, main, middle, north, ocean, "
    "pebble, pebbly, picnic, rocky, salmon, sandy, second, shell, shelly, short, "
    "south, sunset, surf, town, west, white, wreck"
)
# "Noosa Main Beach" is also known as "Noosa Beach" and, locally, as "Main Beach".
TOWN_BEACH_WORDS = frozenset({"main", "surf", "town", "back", "front", "ocean"})


@dataclass(frozen=True, slots=True)
class NameKeys:
    # Equal for spellings of one name, which match within `radius_km`.
    primary: str
    radius_km: float
    # Primary keys of the shorter names that the same beach may have.
    short_forms: tuple[str, ...]
    # Equal for names that differ only in vowels; None if too short to be distinctive.
    consonants: str | None

    @property
    def alternatives(self) -> tuple[str, ...]:
        return (*self.short_forms, self.consonants) if self.consonants else self.short_forms

    def is_similar(self, other: "NameKeys") -> bool:
        return (
            self.primary in other.short_forms
            or other.primary in self.short_forms
            or (self.consonants is not None and self.consonants == other.consonants)
        )


@lru_cache(maxsize=4096)
def build_name_keys(name: str) -> NameKeys:
    words = normalise_name(name).split() or [name]
    primary = _join_words(words)
    consonants = re.sub("[aeiouy]", "", primary)
    return NameKeys(
        primary=primary,
        radius_km=_get_radius_km(words),
        short_forms=_build_short_forms(words),
        consonants=consonants if len(consonants) >= MIN_CONSONANT_COUNT else None,
    )


def _join_words(words: list[str]) -> str:
    """Fold "Shelley" with "Shelly", "Gordons" with "Gordon", and "North X" with "X North"."""
    ordered_words = sorted(words, key=lambda word: word in COMPASS_WORDS)
    stems = (re.sub("ey$", "y", word.removesuffix("s") or word) for word in ordered_words)
    return re.sub(r"([a-z])\1+", r"\1", "".join(stems))


def _build_short_forms(words: list[str]) -> tuple[str, ...]:
    *leading_words, last_word = words
    if not leading_words:
        return ()
    if last_word in ("bay", "cove"):
        return (_join_words(leading_words),)
    if last_word == "main":
        return (_join_words(leading_words), _join_words([last_word]))
    if last_word in TOWN_BEACH_WORDS:
        return (_join_words([last_word]),)
    return ()


def _get_radius_km(words: list[str]) -> float:
    if words[-1] == "mile" and words[0] not in ("half", "one", "two", "little"):
        return LONG_BEACH_RADIUS_KM
    if _join_words(words) in COMMON_NAME_KEYS:
        return COMMON_NAME_RADIUS_KM
    return DISTINCTIVE_NAME_RADIUS_KM


COMMON_NAME_KEYS = frozenset(_join_words(name.split()) for name in COMMON_NAMES.split(","))
