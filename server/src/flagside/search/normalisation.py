"""The normal form shared by stored names and search queries."""

import re
import unicodedata

# Dropped on both sides, so "Bondi", "Bondi Beach" and "beaches near Bondi" are equal.
STOP_WORDS = frozenset({"at", "beach", "beaches", "bch", "in", "near", "the"})

EXPANSIONS = {
    "ck": "creek",
    "harbor": "harbour",
    "hd": "head",
    "hds": "heads",
    "is": "island",
    "mt": "mount",
    "nth": "north",
    "pt": "point",
    "rd": "road",
    "st": "saint",
    "sth": "south",
    # Numbers that sources and users write both ways, as in "Seven Mile Beach".
    "1": "one",
    "2": "two",
    "3": "three",
    "4": "four",
    "5": "five",
    "6": "six",
    "7": "seven",
    "8": "eight",
    "9": "nine",
    "10": "ten",
    "11": "eleven",
    "12": "twelve",
    "13th": "thirteenth",
    "40": "forty",
    "75": "seventy five",
    "80": "eighty",
    "90": "ninety",
    "1770": "seventeen seventy",
}

# Apostrophes, spacing modifier letters and combining accents: none separates words.
_IGNORED_CHARACTERS = re.compile("['`\u2018\u2019\u02b0-\u036f]")
_WORD = re.compile(r"[^\W_]+")


def split_words(text: str) -> list[str]:
    """Split `text` into lower-case words of letters and digits."""
    folded = unicodedata.normalize("NFKD", text.replace("\u00b4", "'")).casefold()
    return _WORD.findall(_IGNORED_CHARACTERS.sub("", folded).replace("&", " and "))


def normalise_words(words: list[str]) -> str:
    """Join `words` with abbreviations expanded and without stop words, unless all are."""
    significant_words = [word for word in words if word not in STOP_WORDS] or words
    return " ".join(EXPANSIONS.get(word, word) for word in significant_words)


def normalise_name(name: str) -> str:
    """Return the normal form of `name`: "St. Kilda Beach" becomes "saint kilda"."""
    return normalise_words(split_words(name))
