import pytest
from sqlalchemy import select

from tsela.catalogue.models import Bursary

BURSARIES_CSV = "key,title,funder,fields,source_note\nkaroo,Karoo Bursary,Trust,any,Test data\n"


@pytest.fixture
def run_import(run_command, tmp_path):
    def import_file(file_name, *options, content=BURSARIES_CSV):
        (tmp_path / file_name).write_text(content)
        return run_command("import-catalogue", str(tmp_path / file_name), *options)

    return import_file


@pytest.mark.parametrize(
    "arguments", [["Tsela-Bursaries (1).csv"], ["new.csv", "--kind", "bursary"]]
)
def test_creates_a_draft(run_import, session, arguments):
    run_import(*arguments)

    assert session.scalar(select(Bursary.status)) == "draft"


def test_asks_for_the_kind_if_the_file_name_lacks_it(run_import):
    assert "pass --kind" in run_import("new.csv").output


def test_dry_run_lists_changes_without_writing(run_import, session):
    result = run_import("bursaries.csv", "--dry-run")

    assert "Create karoo" in result.output
    assert session.scalar(select(Bursary)) is None


def test_duplicate_key_writes_nothing(run_import, session):
    result = run_import("bursaries.csv", content=BURSARIES_CSV + "Karoo,Again,Trust,any,Test\n")

    assert "row 3, column key, value 'Karoo': key is used by an earlier row" in result.output
    assert (result.exit_code, session.scalar(select(Bursary))) == (1, None)
