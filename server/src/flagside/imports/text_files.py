from pathlib import Path

from flagside.imports.errors import InvalidFileError

MAX_FILE_MEGABYTES = 100


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_MEGABYTES * 1_000_000:
        raise InvalidFileError(
            f"The file has {byte_count:,} bytes; the limit is {MAX_FILE_MEGABYTES} MB."
        )


def read_text_file(path: Path) -> str:
    """Return the file's UTF-8 text, with every line ending as a line feed."""
    check_file_size(path.stat().st_size)
    try:
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidFileError(
            f"The file is not UTF-8 text (byte {error.start}). "
            'In a spreadsheet, save it as "CSV UTF-8".'
        ) from error
