import re

import pytest

from dev.sample_data.loader import SAMPLE_SOURCE, read_sample_profiles
from flagside.beaches.territory import find_timezone

SUMMARY_FIELD_NAMES = ("summary", "summary_swimming", "summary_surfing", "summary_fishing")


@pytest.fixture(scope="module")
def profiles():
    return read_sample_profiles()


def test_beaches_cover_every_state_and_the_northern_territory(profiles):
    states = {profile.state for profile in profiles}
    assert states >= {"NSW", "NT", "QLD", "SA", "TAS", "VIC", "WA"}


def test_each_timezone_matches_the_position(profiles):
    mismatched_ids = [
        profile.id
        for profile in profiles
        if profile.timezone != find_timezone(profile.lat, profile.lng)
    ]
    assert mismatched_ids == []


def test_each_rating_is_labelled_as_sample_data(profiles):
    sources = {profile.hazard_rating_source for profile in profiles if profile.hazard_rating}
    assert sources == {SAMPLE_SOURCE}


def test_each_summary_is_labelled_as_sample_data(profiles):
    assert {profile.summary_source for profile in profiles if profile.summary} == {SAMPLE_SOURCE}


def test_at_least_40_beaches_have_a_distinct_summary(profiles):
    assert len({profile.summary for profile in profiles if profile.summary}) >= 40


def test_no_summary_calls_a_beach_safe(profiles):
    texts = [getattr(profile, name) or "" for profile in profiles for name in SUMMARY_FIELD_NAMES]
    assert [text for text in texts if re.search(r"\bsafe", text, re.IGNORECASE)] == []
