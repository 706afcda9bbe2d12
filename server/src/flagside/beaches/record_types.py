"""Field types that published beach, place and roster records share."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ud800-\udfff]")


def clean_text(text: str) -> str:
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError("must not contain control characters")
    if not text.strip():
        raise ValueError("must not be blank")
    return text.strip()


def clean_label(text: str) -> str:
    """Return `text` on one line, with plain apostrophes."""
    return " ".join(clean_text(text).replace("’", "'").split())


# An id is a path segment in the API.
RecordId = Annotated[str, Field(max_length=150, pattern=r"^[A-Za-z0-9][A-Za-z0-9._:-]*$")]
Label = Annotated[str, Field(max_length=200), AfterValidator(clean_label)]
LongText = Annotated[str, Field(max_length=5000), AfterValidator(clean_text)]
