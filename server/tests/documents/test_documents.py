import pytest

from tests.support.media import PDF_CONTENT, create_media_file, list_stored_files


@pytest.fixture
def post_document(client, session, settings, worker, worker_headers):
    """Posts a document as the worker. `path` defaults to a new PDF upload."""

    async def post_worker_document(path=None, **overrides):
        path = path or (await create_media_file(session, settings, worker, PDF_CONTENT)).path
        body = {"docType": "certificate", "fileName": "First aid", "path": path} | overrides
        return await client.post("/me/documents", json=body, headers=worker_headers)

    return post_worker_document


async def list_file_names(client, headers):
    documents = (await client.get("/me/documents", headers=headers)).json()["items"]
    return [document["fileName"] for document in documents]


async def test_document_describes_the_stored_file(post_document):
    response = await post_document(docType="license", expiresOn="2030-06-02")

    assert response.status_code == 201
    expected_fields = {
        "docType": "license",
        "expiresOn": "2030-06-02",
        "contentType": "application/pdf",
        "sizeBytes": len(PDF_CONTENT),
    }
    assert response.json().items() >= expected_fields.items()


async def test_documents_are_paged_newest_first(client, worker_headers, post_document):
    for file_name in ("Oldest", "Middle", "Newest"):
        await post_document(fileName=file_name)

    first_page = (await client.get("/me/documents?limit=2", headers=worker_headers)).json()
    query = {"cursor": first_page["nextCursor"]}
    second_page = (await client.get("/me/documents", params=query, headers=worker_headers)).json()

    documents = first_page["items"] + second_page["items"]
    assert [document["fileName"] for document in documents] == ["Newest", "Middle", "Oldest"]


async def test_repeating_a_path_updates_its_document(client, worker_headers, post_document):
    path = (await post_document(fileName="Frist aid")).json()["path"]

    await post_document(path, fileName="First aid")

    assert await list_file_names(client, worker_headers) == ["First aid"]


@pytest.mark.parametrize(
    "overrides",
    [{"docType": "visa"}, {"fileName": " "}, {"fileName": "x" * 201}, {"expiresOn": "2030-02-30"}],
)
async def test_invalid_field_is_rejected(post_document, overrides):
    assert (await post_document(**overrides)).status_code == 422


async def test_another_users_upload_is_rejected(session, settings, supervisor, post_document):
    upload = await create_media_file(session, settings, supervisor)

    response = await post_document(upload.path)

    assert response.status_code == 422
    assert response.json()["code"] == "media_not_found"


async def test_list_excludes_other_users_documents(client, supervisor_headers, post_document):
    await post_document()

    assert await list_file_names(client, supervisor_headers) == []


async def test_only_the_owner_reads_the_file(
    client, worker_headers, supervisor_headers, post_document
):
    url = f"/media/{(await post_document()).json()['path']}"

    assert (await client.get(url, headers=worker_headers)).content == PDF_CONTENT
    assert (await client.get(url, headers=supervisor_headers)).status_code == 404


async def test_deleting_a_document_removes_its_file(
    client, settings, worker_headers, post_document
):
    initial_files = list_stored_files(settings)
    document = (await post_document()).json()

    response = await client.delete(f"/me/documents/{document['id']}", headers=worker_headers)

    assert response.status_code == 204
    assert await list_file_names(client, worker_headers) == []
    assert list_stored_files(settings) == initial_files


async def test_another_user_cannot_delete_a_document(
    client, worker_headers, supervisor_headers, post_document
):
    document = (await post_document(fileName="Passport")).json()

    response = await client.delete(f"/me/documents/{document['id']}", headers=supervisor_headers)

    assert response.status_code == 404
    assert await list_file_names(client, worker_headers) == ["Passport"]
