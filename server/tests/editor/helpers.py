"""Requests that several editor test modules send."""

from tests.factories import build_fields, create_record
from tsela.catalogue.record_types import RECORD_TYPES

PDF_CONTENT = b"%PDF-1.7\n" + b"prospectus " * 100
DATES_CSV = "key,closes_on\nkaroo,31/10/2027\n"
BURSARIES_HEADER = "key,title,funder,fields,source_note\n"


def get_collection_path(kind):
    return f"/editor/{RECORD_TYPES[kind].plural_name}"


def get_record_path(kind, record):
    return f"{get_collection_path(kind)}/{record.id}"


def get_version(record):
    return {"updatedAt": record.updated_at.isoformat()}


def post_draft(client, session, kind, **values):
    references = {}
    if kind == "course":
        references["institution_id"] = create_record(session, "institution").id
    fields = build_fields(kind, **references).model_dump(mode="json")
    return client.post(get_collection_path(kind), json={**fields, **values})


def put_fields(client, kind, record, **values):
    path = get_record_path(kind, record)
    stored = client.get(path).json()
    return client.put(path, json={**stored["fields"], "updatedAt": stored["updatedAt"], **values})


def post_action(client, kind, record, action):
    return client.post(f"{get_record_path(kind, record)}/{action}", json=get_version(record))


def upload_table(client, kind, content, file_name="table.csv"):
    files = {"file": (file_name, content)}
    return client.post("/editor/imports", params={"kind": kind}, files=files)


def apply_job(client, job):
    return client.post(f"/editor/imports/{job['id']}/apply")


def get_job(client, job):
    return client.get(f"/editor/imports/{job['id']}").json()


def build_bursaries_csv(row_count):
    return BURSARIES_HEADER + "".join(
        f"b{index},Fund,Trust,any,Test\n" for index in range(row_count)
    )


def count_bursaries(client, **parameters):
    return client.get("/editor/bursaries", params=parameters).json()["total"]


def upload_attachment(client, kind, record, content=PDF_CONTENT, file_name="form.pdf"):
    path = f"{get_record_path(kind, record)}/attachment"
    return client.put(path, params=get_version(record), files={"file": (file_name, content)})


def download_attachment(client, upload_response):
    return client.get(f"/catalogue/attachments/{upload_response.json()['attachment']['id']}")
