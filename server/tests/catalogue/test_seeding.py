import pytest
from sqlalchemy import func, select

from tests.factories import update_record
from tsela.catalogue.importing.rows import InvalidRowsError
from tsela.catalogue.importing.seed import seed_catalogue
from tsela.catalogue.models import Course, Institution
from tsela.catalogue.service import get_catalogue_version

INSTITUTIONS_CSV = (
    "key,name,type,country,guide,source_note\n"
    "ku,Karoo University,university,South Africa,Apply online.,Test data\n"
)
COURSES_CSV = (
    "key,institution_key,name,qual_type,field,min_aps,required_subjects,source_note\n"
    "ku-bsc,ku,BSc,degree,science,30,MATH:5(65%),Test data\n"
)


@pytest.fixture
def seed_directory(tmp_path):
    (tmp_path / "institutions.csv").write_text(INSTITUTIONS_CSV)
    (tmp_path / "courses.csv").write_text(COURSES_CSV)
    return tmp_path


def test_publishes_every_row(session, seed_directory):
    assert seed_catalogue(session, seed_directory) == 2
    assert session.scalar(select(Course.status)) == "published"


def test_derives_the_same_id_in_every_database(session, seed_directory):
    seed_catalogue(session, seed_directory)

    assert str(session.scalar(select(Course.id))) == "8704f077-a5f0-59a4-b188-11dbdcfdea11"


def test_second_run_changes_nothing(session, seed_directory):
    seed_catalogue(session, seed_directory)
    version = get_catalogue_version(session)

    assert seed_catalogue(session, seed_directory) == 0
    assert get_catalogue_version(session) == version


def test_keeps_an_editors_change(session, seed_directory):
    seed_catalogue(session, seed_directory)
    update_record(session, "course", session.scalar(select(Course)), min_aps=34)

    seed_catalogue(session, seed_directory)

    assert session.scalar(select(Course.min_aps)) == 34


@pytest.mark.parametrize(
    ("valid_value", "invalid_value", "column"),
    [
        ("30", "43", "min_aps"),
        ("ku", "xu", "institution_key"),
        ("MATH:5(65%)", "MATHS:5", "required_subjects"),
    ],
)
def test_names_the_location_and_value_of_a_bad_cell(
    session, seed_directory, valid_value, invalid_value, column
):
    invalid_csv = COURSES_CSV.replace(f",{valid_value},", f",{invalid_value},")
    (seed_directory / "courses.csv").write_text(invalid_csv)

    with pytest.raises(InvalidRowsError) as error:
        seed_catalogue(session, seed_directory)

    assert f"courses.csv, row 2, column {column}, value '{invalid_value}'" in str(error.value)


def test_writes_nothing_when_a_row_is_bad(session, session_factory, seed_directory):
    (seed_directory / "courses.csv").write_text(COURSES_CSV.replace("degree", "unknown"))

    with session_factory() as seed_session, pytest.raises(InvalidRowsError):
        seed_catalogue(seed_session, seed_directory)

    assert session.scalar(select(func.count(Institution.id))) == 0
