import re
import unicodedata


def normalise_name(text: str) -> str:
    """Return the value of a `search_name` column: lower-case ASCII words."""
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return " ".join(re.findall(r"[a-z0-9]+", ascii_text.lower().replace("'", "")))
