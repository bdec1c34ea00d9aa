from tests.factories import create_record


def test_reply_references_the_matching_record(guest_client, session):
    career = create_record(session, "career", title="Geologist")

    body = guest_client.post("/advisor", json={"message": "what does a geologist do"}).json()

    assert "Geologist" in body["reply"]
    assert body["references"] == [{"kind": "career", "id": str(career.id)}]
