import re
from collections import Counter
from urllib.parse import urlparse

import pytest

from tsela.catalogue.enums import RecordKind
from tsela.catalogue.record_types import derive_record_id

# Matches a snake_case token, a Subject:percent pair or a file name.
RAW_VALUE_PATTERN = re.compile(r"[a-z]_[a-z]|[a-z]:\d|\.(?:csv|html|json|m?js|php)\b")


def get_bursary(catalogue, key):
    record_id = derive_record_id(RecordKind.BURSARY, key)
    return next(bursary for bursary in catalogue.bursaries if bursary.id == record_id)


def test_publishes_at_least_185_bursaries(starter_catalogue):
    assert len(starter_catalogue.bursaries) >= 185


def test_titles_are_unique(starter_catalogue):
    title_counts = Counter(bursary.title for bursary in starter_catalogue.bursaries)

    assert [title for title, count in title_counts.items() if count > 1] == []


@pytest.mark.parametrize("field_name", ["url", "study_levels"])
def test_field_is_set_on_every_bursary(starter_catalogue, field_name):
    for bursary in starter_catalogue.bursaries:
        assert getattr(bursary, field_name), bursary.title


def test_only_nsfas_is_featured(starter_catalogue):
    featured = [bursary for bursary in starter_catalogue.bursaries if bursary.is_featured]

    assert featured == [get_bursary(starter_catalogue, "nsfas")]


def test_nsfas_income_cap_is_annual(starter_catalogue):
    assert get_bursary(starter_catalogue, "nsfas").household_income_max_zar == 350_000


def test_aggregator_urls_are_flagged_as_listings(starter_catalogue):
    listing_flags = {
        bursary.is_listing_url
        for bursary in starter_catalogue.bursaries
        if urlparse(bursary.url).hostname == "www.zabursaries.co.za"
    }

    assert listing_flags == {True}


def test_opening_date_requires_a_closing_date(starter_catalogue):
    for bursary in starter_catalogue.bursaries:
        assert bursary.opens_on is None or bursary.closes_on is not None, bursary.title


def test_closing_day_without_a_year_is_only_in_the_source_note(starter_catalogue):
    bursary = get_bursary(starter_catalogue, "a2a-kopano")

    assert bursary.closes_on is None
    assert "30 September" in bursary.source_note


@pytest.mark.parametrize("caveat", ["From one public", "best guess", "not confirmed"])
def test_source_caveat_sets_needs_confirmation(starter_catalogue, caveat):
    confirmation_flags = {
        bursary.needs_confirmation
        for bursary in starter_catalogue.bursaries
        if caveat in bursary.source_note
    }

    assert confirmation_flags == {True}


def test_displayed_text_contains_no_raw_values(starter_catalogue):
    for bursary in starter_catalogue.bursaries:
        texts = [bursary.value_text, bursary.eligibility, bursary.source_note, *bursary.documents]

        assert not RAW_VALUE_PATTERN.search("\n".join(filter(None, texts))), bursary.title
