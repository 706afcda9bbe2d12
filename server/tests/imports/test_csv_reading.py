import csv
import io

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from flagside.imports.csv_formats import BEACH_FORMAT
from flagside.imports.csv_records import read_csv_records
from flagside.imports.errors import InvalidFileError
from flagside.imports.text_files import MAX_FILE_MEGABYTES

HEADER = "id,name,state,lat,lng,hazard_rating,summary_reviewed_on"
ROW = "gordons-bay,Gordon's Bay,NSW,-33.916,151.264,3,2026-11-03"


@pytest.fixture(scope="module")
def read_beaches(tmp_path_factory):
    path = tmp_path_factory.mktemp("csv") / "beaches.csv"

    def read_content(content):
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return read_csv_records(path, BEACH_FORMAT)

    return read_content


SPREADSHEET_VARIANTS = {
    "byte order mark": f"\ufeff{HEADER}\n{ROW}\n",
    "CRLF": f"{HEADER}\r\n{ROW}\r\n",
    "CR": f"{HEADER}\r{ROW}\r",
    "tabs": f"{HEADER}\n{ROW}\n".replace(",", "\t"),
    "decimal commas": f"{HEADER}\n{ROW}\n".replace(",", ";").replace(".", ","),
    "title rows": f"Beaches, by id\n\n{HEADER}\n{ROW}\n",
    "separator line": f"sep=,\n{HEADER}\n{ROW}\n",
    "empty rows": f"{HEADER}\n\n,,,,,,\n{ROW}\n  \n",
    "trailing separator": f"{HEADER},\n{ROW},\n",
    "spaces": f"{HEADER}\n{ROW}\n".replace(",", " , "),
    "header words": f"ID,Name,State,Latitude,Longitude,Hazard rating,summaryReviewedOn\n{ROW}",
    "state name": f"{HEADER}\n{ROW.replace('NSW', 'new south wales')}",
    "day-first date": f"{HEADER}\n{ROW.replace('2026-11-03', '3/11/2026')}",
    "whole number with a point": f"{HEADER}\n{ROW.replace(',3,', ',3.0,')}",
    "curly apostrophe": f"{HEADER}\n{ROW}".replace("'", "’"),
}


@pytest.mark.parametrize("variant", SPREADSHEET_VARIANTS)
def test_spreadsheet_variant_reads_as_the_clean_file(read_beaches, variant):
    expected = read_beaches(f"{HEADER}\n{ROW}\n").records
    assert read_beaches(SPREADSHEET_VARIANTS[variant]).records == expected


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "is empty"),
        (HEADER, "no rows"),
        ("name,lat\nBondi,-33.9", "lacks required columns: id"),
        ("id,lat,Latitude\na,-33,-34", "column lat twice"),
        ("id,name\na,Café".encode("cp1252"), "not UTF-8"),
        ('id,name\na,"Bondi\nb,Manly\n', "line 2: invalid CSV"),
        ("id,name,area\na,Bondi", "line 2: the row has 2 of 3 cells"),
        ("id,name,area\na,Bondi, North,", "line 2: the row has more cells"),
        ("id,name\na,", "line 2, column name: must have a value"),
        ("id,name\na,Bon\0di", "column name: must not contain control characters"),
        ("id,lat\na,33.9", r"column lat: .* -9 \(found '33.9'\)"),
        ("id,lat\na,NaN", "column lat: expected a number"),
        ("id,hazard_rating\na,11", "column hazard_rating"),
        ("id,hazard_rating\na,6.5", "column hazard_rating"),
        ("id,facilities\na,toilets;sauna", "column facilities: expected one of toilets"),
        ("id,image_url\na,http://example.org/a.jpg", "column image_url: must start with https"),
        ("id,image_url\na,https://", "column image_url"),
        ("id,tide_station_override\na,atlantis", "column tide_station_override"),
        ("id\na/b", "column id"),
    ],
)
def test_invalid_file_is_refused_with_its_cause(read_beaches, content, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        read_beaches(content)


def test_line_numbers_count_title_rows_and_multiline_cells(read_beaches):
    with pytest.raises(InvalidFileError, match="line 6, column lat"):
        read_beaches('Title\n\nid,summary,lat\na,"One\nTwo",-33\nb,,south\n')


def test_every_bad_row_is_reported(read_beaches):
    with pytest.raises(InvalidFileError) as caught:
        read_beaches("id,lat\na,x\nb,-33\nc,y\n")
    assert [error.line_number for error in caught.value.errors] == [2, 4]


def test_unknown_columns_are_listed(read_beaches):
    assert read_beaches("id,hazard ratng\na,7").ignored_titles == ["hazard ratng"]


def test_oversized_file_is_refused(tmp_path):
    path = tmp_path / "large.csv"
    with path.open("wb") as file:
        file.truncate(MAX_FILE_MEGABYTES * 1_000_000 + 1)
    with pytest.raises(InvalidFileError, match="the limit is"):
        read_csv_records(path, BEACH_FORMAT)


@settings(max_examples=50)
@given(st.text(alphabet='ab,;\t"\n é', max_size=30), st.sampled_from(",;\t"))
def test_summary_survives_any_separator(read_beaches, text, delimiter):
    summary = f"<{text}>"
    content = io.StringIO()
    csv.writer(content, delimiter=delimiter).writerows([["id", "summary"], ["a", summary]])
    assert read_beaches(content.getvalue()).records[0].summary == summary
