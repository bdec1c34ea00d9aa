import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from tests.editor.helpers import post_draft, upload_table
from tests.helpers import OPERATIONS, get_error, substitute_path_parameters
from tsela.auth.models import User

EDITOR_OPERATIONS = [(method, path) for method, path in OPERATIONS if path.startswith("/editor/")]
CATALOGUE_WRITES = [
    (method, path)
    for method in ("POST", "PUT", "PATCH", "DELETE")
    for path in ("/catalogue", "/catalogue/careers", "/catalogue/attachments/{id}")
]


@pytest.fixture
def revoked_editor_client(editor_client, session):
    session.execute(update(User).values(is_editor=False))
    session.commit()
    return editor_client


@pytest.mark.parametrize(
    "operations", [EDITOR_OPERATIONS, CATALOGUE_WRITES], ids=["editor", "catalogue"]
)
@pytest.mark.parametrize(
    ("client_name", "expected"),
    [("guest_client", 401), ("learner_client", 403), ("revoked_editor_client", 403)],
)
def test_refuses_a_non_editor_on_every_route(request, operations, client_name, expected):
    client = request.getfixturevalue(client_name)

    actual = {
        (method, path): client.request(method, substitute_path_parameters(path)).status_code
        for method, path in operations
    }

    assert operations
    assert actual == dict.fromkeys(operations, expected)


def test_catalogue_is_read_only_for_an_editor(editor_client):
    assert editor_client.post("/catalogue/careers", json={}).status_code == 405


def test_refuses_a_guests_upload_before_reading_its_body(app):
    received_messages = []

    async def record_reads(scope, receive, send):
        async def receive_and_record():
            received_messages.append(await receive())
            return received_messages[-1]

        await app(scope, receive_and_record, send)

    response = upload_table(TestClient(record_reads), "course", b"key,name\n")

    assert (response.status_code, received_messages) == (401, [])


def test_acceptance_12_learner_cannot_write_a_career(learner_client, editor_client, session):
    response = post_draft(learner_client, session, "career")

    assert get_error(response) == (403, "forbidden")
    assert editor_client.get("/editor/careers").json()["total"] == 0
