"""Selects the published records that ground a reply."""

import re
from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tsela.advisor.models import SEARCH_VECTORS
from tsela.advisor.record_facts import RetrievedRecord, describe_record
from tsela.advisor.schemas import AdvisorRequest, RecordReference
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.catalogue.service import build_published_filter


def retrieve_records(
    session: Session, request: AdvisorRequest, today: date
) -> list[RetrievedRecord]:
    """Return the best match of each kind."""
    query = func.websearch_to_tsquery("english", " or ".join(re.findall(r"\w+", request.message)))
    records = []
    for kind, vector in SEARCH_VECTORS.items():
        model = RECORD_TYPES[kind].model
        statement = select(model).where(build_published_filter(model), vector.bool_op("@@")(query))
        record = session.scalar(statement.order_by(func.ts_rank(vector, query).desc()).limit(1))
        if record:
            reference = RecordReference(kind=kind, id=record.id)
            records.append(RetrievedRecord(reference, describe_record(record, today)))
    return records
