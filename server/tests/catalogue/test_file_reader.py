import io
import re
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from tsela.catalogue.importing.file_reader import read_table
from tsela.catalogue.importing.table import FileTooLargeError, InvalidFileError

CLEAN_CSV = 'key,source_note,fields\nkaroo,"Café, page 3",law; sport\n'
HEADER = ["key", "source_note", "fields"]
ROW = ["karoo", "Café, page 3", "law; sport"]
EXPECTED_CELLS = [dict(zip(HEADER, ROW, strict=True))]


def read_cells(content):
    content = content.encode() if isinstance(content, str) else content
    return [row.cells for row in read_table("table", content)]


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


VARIANTS = {
    "clean": CLEAN_CSV,
    "byte order mark": CLEAN_CSV.encode("utf-8-sig"),
    "Windows-1252": CLEAN_CSV.encode("cp1252"),
    "UTF-16 with tabs": "\r\n".join(map("\t".join, (HEADER, ROW))).encode("utf-16"),
    "semicolons": 'key;source_note;fields\nkaroo;Café, page 3;"law; sport"\n',
    "title rows": "Key dates; 2027,,\n,,\n" + CLEAN_CSV,
    "empty rows": CLEAN_CSV.replace("\n", "\n\n,,\n"),
    "empty columns": CLEAN_CSV.replace("\n", ",,\n"),
    "header case": CLEAN_CSV.replace("key,source_note", "KEY, Source Note "),
    "camelCase header": CLEAN_CSV.replace("source_note", "sourceNote"),
    "workbook": save_workbook(build_workbook(["Bursaries"], [], HEADER, [], ROW)),
}


@pytest.mark.parametrize("variant", VARIANTS)
def test_reads_a_variant_as_the_clean_file(variant):
    assert read_cells(VARIANTS[variant]) == EXPECTED_CELLS


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        ("", "is empty"),
        ("key,title\na,Tsèla\n".encode("mac_roman"), "save it as CSV UTF-8"),
        ("title,funder\nA,B\n", "no header"),
        ("key,title,Title\n", "'title' appears 2 times"),
        ("key,duration_years\nbsc,3,5\n", "row 2: value '5' has no column header"),
        ('key,title\na,"Open\nb,Next\n', "quotation marks"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00", "unencrypted XLSX"),
        (b"PK\x03\x04 truncated", "not a readable XLSX"),
    ],
)
def test_names_the_cause_of_an_unreadable_file(content, cause):
    with pytest.raises(InvalidFileError, match=cause):
        read_cells(content)


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (date(2027, 3, 4), "mm-dd-yy", "2027-03-04 00:00:00"),
        (0.57, "0%", "57%"),
        (350_000, '"R" #,##0.00', "350000"),
    ],
)
def test_reads_the_value_of_a_formatted_cell(value, number_format, expected):
    workbook = build_workbook(["key", "value"], ["karoo", value])
    workbook.active["B2"].number_format = number_format

    assert read_cells(save_workbook(workbook))[0]["value"] == expected


def save_with_formula_cell(cell_xml):
    """Replace cell B2 in the saved file, because openpyxl cannot write a formula's result."""
    content = save_workbook(build_workbook(["key", "value"], ["karoo", "=1"]))
    output = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(output, "w") as target:
        for name in source.namelist():
            target.writestr(name, re.sub(rb'<c r="B2".*?</c>', cell_xml, source.read(name)))
    return output.getvalue()


@pytest.mark.parametrize(
    ("cell_xml", "expected"),
    [
        (b'<c r="B2"><f>1+1</f><v>2</v></c>', "2"),
        (b'<c r="B2" t="str"><f>""</f><v></v></c>', ""),
    ],
    ids=["number", "empty text"],
)
def test_reads_the_saved_result_of_a_formula(cell_xml, expected):
    assert read_cells(save_with_formula_cell(cell_xml))[0]["value"] == expected


@pytest.mark.parametrize("row", [["karoo", "=A2"], [None, "=A1"]])
def test_refuses_a_formula_without_a_saved_result(row):
    with pytest.raises(InvalidFileError, match="formula in cell B2 has no saved result"):
        read_cells(save_workbook(build_workbook(HEADER, row)))


def test_reads_a_workbook_with_a_merged_title():
    workbook = build_workbook(["Bursaries"], HEADER, ROW)
    workbook.active.merge_cells("A1:C1")

    assert read_cells(save_workbook(workbook)) == EXPECTED_CELLS


def test_refuses_merged_data_cells():
    workbook = build_workbook(HEADER, ROW, ROW)
    workbook.active.merge_cells("B2:B3")

    with pytest.raises(InvalidFileError, match="unmerge the cells B2:B3"):
        read_cells(save_workbook(workbook))


def test_skips_a_sheet_without_records():
    workbook = build_workbook(HEADER, ROW)
    workbook.create_sheet("Notes", 0).append(["Checked in January", "=TODAY()"])

    assert read_cells(save_workbook(workbook)) == EXPECTED_CELLS


def test_refuses_two_sheets_of_records():
    workbook = build_workbook(HEADER, ROW)
    workbook.copy_worksheet(workbook.active)

    with pytest.raises(InvalidFileError, match="several sheets"):
        read_cells(save_workbook(workbook))


def test_refuses_a_workbook_that_expands_past_100_mb():
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(101 * 1024 * 1024))

    with pytest.raises(FileTooLargeError, match="expands past 100 MB"):
        read_cells(output.getvalue())
