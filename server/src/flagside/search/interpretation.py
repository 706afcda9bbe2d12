"""Splits a query into the ways in which it can be read."""

from dataclasses import dataclass

from flagside.search.normalisation import STOP_WORDS, normalise_words, split_words

STATES_BY_SUFFIX = {
    "act": "ACT",
    "australian capital territory": "ACT",
    "nsw": "NSW",
    "new south wales": "NSW",
    "nt": "NT",
    "northern territory": "NT",
    "qld": "QLD",
    "queensland": "QLD",
    "sa": "SA",
    "south australia": "SA",
    "tas": "TAS",
    "tasmania": "TAS",
    "tassie": "TAS",
    "vic": "VIC",
    "victoria": "VIC",
    "wa": "WA",
    "west australia": "WA",
    "western australia": "WA",
    "australia": None,
}
MAX_LOCALITY_WORD_COUNT = 3
_LAST_WORDS_OF_BEACH_NAMES = frozenset({"bay", "beach", "cove"})
# Last words that the user may not have finished typing.
_UNFINISHED_STOP_WORDS = frozenset({"b", "be", "bea", "beac"})


@dataclass(frozen=True)
class Interpretation:
    """A normalised `name`, optionally within `state` and near the place `locality`."""

    name: str
    state: str | None = None
    locality: str | None = None


def interpret_query(query: str) -> list[Interpretation]:
    """List the distinct interpretations of `query`; empty if it has no letter or digit.

    The whole query is always one, because a name can end in a state ("Port Victoria").
    """
    words = split_words(query)
    if not words:
        return []
    name_words, state = _split_state(words)
    interpretations = [
        *(Interpretation(name) for name in _list_spellings(words)),
        *(Interpretation(name, state) for name in _list_spellings(name_words)),
        *_split_locality(name_words, state),
    ]
    return list(dict.fromkeys(interpretations))


def interpret_leading_name(query: str) -> list[Interpretation]:
    """Ignore the words after a beach's name: "cylinder beach straddie" gives "cylinder"."""
    words, state = _split_state(split_words(query))
    return [
        Interpretation(normalise_words(words[: index + 1]), state)
        for index in range(1, len(words) - 1)
        if words[index] in _LAST_WORDS_OF_BEACH_NAMES
    ][:1]


def _split_state(words: list[str]) -> tuple[list[str], str | None]:
    """Remove the longest suffix of `words` that names a state and leaves a word."""
    for index in range(1, len(words)):
        suffix = " ".join(words[index:])
        for state_name in (suffix, suffix.removesuffix(" australia")):
            if state_name in STATES_BY_SUFFIX:
                return words[:index], STATES_BY_SUFFIX[state_name]
    return words, None


def _split_locality(words: list[str], state: str | None) -> list[Interpretation]:
    """Read the last words as a nearby place, or the first if "beach" is last.

    Examples: "coogee sydney" and "sydney coogee beach".
    """
    is_locality_first = words[-1] == "beach"
    words = normalise_words(words).split()
    counts = range(1, min(MAX_LOCALITY_WORD_COUNT + 1, len(words)))
    splits = [
        (words[count:], words[:count]) if is_locality_first else (words[:-count], words[-count:])
        for count in counts
    ]
    return [Interpretation(" ".join(name), state, " ".join(locality)) for name, locality in splits]


def _list_spellings(words: list[str]) -> list[str]:
    """List the normal form of `words`, and the other names that they can stand for."""
    *leading_words, last_word = words
    spellings = [
        normalise_words(words),
        normalise_words(["port" if word == "pt" else word for word in words]),
    ]
    if last_word not in STOP_WORDS:
        # An unfinished last word is no abbreviation: "st" also starts "Stanwell Park".
        spellings.append(f"{normalise_words(leading_words)} {last_word}".lstrip())
    if leading_words and last_word in _UNFINISHED_STOP_WORDS:
        spellings.append(normalise_words(leading_words))
    return spellings
