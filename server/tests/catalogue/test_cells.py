from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tsela.catalogue.importing.cells import format_cell, parse_cell
from tsela.catalogue.record_types import RECORD_TYPES

BURSARY = RECORD_TYPES["bursary"]
COURSE = RECORD_TYPES["course"]
TEXTS = st.text("='-@#;\\\"1a \n").map(str.strip).filter(bool)


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-04",
        "2027/03/04",
        "04/03/2027",
        "4.3.2027",
        "4 March 2027",
        "04-Mar-27",
        "2027-03-04 00:00:00",
    ],
)
def test_reads_a_date(text):
    assert parse_cell(BURSARY, "closes_on", text) == date(2027, 3, 4)


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("09/30/2027", "day before the month"),
        ("27/09/30", "four-digit year"),
        ("30 September", "day, month and year"),
        ("September 2027", "day, month and year"),
        ("31/09/2027", "day, month and year"),
        ("46660", "format the cell as a date"),
        ("#N/A", "formula has an error"),
    ],
)
def test_names_the_cause_of_an_unreadable_date(text, cause):
    with pytest.raises(ValueError, match=cause):
        parse_cell(BURSARY, "closes_on", text)


@pytest.mark.parametrize("text", ["350000", "350 000", "R350\u00a0000,00", "R 350,000.00"])
def test_reads_a_rand_amount(text):
    assert parse_cell(BURSARY, "household_income_max_zar", text) == 350_000


@pytest.mark.parametrize("text", ["350.000", "350,50"])
def test_refuses_a_rand_amount_with_decimals(text):
    with pytest.raises(ValueError, match="whole number"):
        parse_cell(BURSARY, "household_income_max_zar", text)


@pytest.mark.parametrize("text", ["3.5", "3,5", "3,50", "3,5E+00"])
def test_reads_a_decimal(text):
    assert parse_cell(COURSE, "duration_years", text) == 3.5


def test_ignores_the_case_and_spacing_of_a_choice():
    assert parse_cell(COURSE, "qual_type", "Higher Certificate") == "higherCertificate"


def test_keeps_an_apostrophe_that_escapes_nothing():
    assert parse_cell(BURSARY, "title", "'n Beurs") == "'n Beurs"


@pytest.mark.parametrize("text", ["02133", "3E1", "R100", "MAR1", "1/2", "true"])
def test_escapes_text_that_excel_would_convert(text):
    assert format_cell(text, ".") == f"'{text}"


@given(TEXTS)
def test_text_survives_a_round_trip(text):
    assert parse_cell(BURSARY, "title", format_cell(text, ".")) == text


@given(st.lists(TEXTS))
def test_list_survives_a_round_trip(documents):
    assert parse_cell(BURSARY, "documents", format_cell(documents, ".")) == documents
