from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from tests.factories import build_fields, create_record, update_record
from tsela.catalogue.enums import RecordStatus
from tsela.catalogue.models import ChangeLogEntry
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.catalogue.service import get_catalogue_version, read_catalogue
from tsela.catalogue.writer import RecordWrite, lock_catalogue, write_records
from tsela.errors import ApiError


def write_draft(session):
    write = RecordWrite("geologist", build_fields("career"), RecordStatus.DRAFT, None)
    return write_records(session, RECORD_TYPES["career"], [write], editor_id=None)[0]


def count_log_entries(session):
    return session.scalar(select(func.count(ChangeLogEntry.id)))


@pytest.mark.parametrize("status", ["published", "retired"])
def test_never_returns_a_record_to_draft(session, status):
    career = create_record(session, "career", status=status)

    with pytest.raises(ApiError, match=f"cannot change from {status} to draft"):
        update_record(session, "career", career, status="draft")


def test_refuses_to_create_an_existing_key(session):
    create_record(session, "career", key="geologist")

    with pytest.raises(ApiError, match="updated_at of geologist"):
        write_draft(session)


def test_unchanged_write_is_neither_logged_nor_restamped(session):
    career = create_record(session, "career")
    version = get_catalogue_version(session)

    update_record(session, "career", career)

    assert (get_catalogue_version(session), count_log_entries(session)) == (version, 1)


def test_log_entry_rolls_back_with_its_write(session):
    write_draft(session)

    session.rollback()

    assert count_log_entries(session) == 0


def test_timestamp_increases_when_the_clock_is_behind(session):
    future_time = datetime.now(UTC) + timedelta(hours=1)
    lock_catalogue(session).changed_at = future_time
    session.flush()

    assert write_draft(session).updated_at > future_time


def apply_delta(records, delta):
    for record_type in RECORD_TYPES.values():
        records.update({record["id"]: record for record in delta[record_type.plural_name]})
    records.update({record["id"]: record for record in delta["retiredRecords"]})
    return delta["nextCursor"]


def test_deltas_read_during_concurrent_writes_equal_a_full_read(guest_client, session_factory):
    def write_institutions():
        with session_factory() as session:
            for index in range(8):
                institution = create_record(session, "institution", status="draft")
                course = create_record(session, "course", institution_id=institution.id)
                update_record(session, "institution", institution, status="published")
                update_record(session, "course", course, min_aps=20 + index)
                if index % 2:
                    update_record(session, "institution", institution, status="retired")

    actual, expected = {}, {}
    cursor = apply_delta(actual, guest_client.get("/catalogue").json())
    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(write_institutions) for _ in range(4)]
        is_writing = True
        while is_writing:
            is_writing = not all(writer.done() for writer in writers)
            delta = guest_client.get("/catalogue", params={"since": cursor}).json()
            cursor = apply_delta(actual, delta)

    with session_factory() as session:
        apply_delta(expected, read_catalogue(session, since=None).model_dump(mode="json"))
    assert [writer.exception() for writer in writers] == [None] * 4
    assert actual == expected
