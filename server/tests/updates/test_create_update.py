import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from sitewarden.updates.models import Update
from tests.support.factories import create_site
from tests.support.media import PDF_CONTENT, create_media_file
from tests.support.updates import create_update, post_update


async def count_updates(session):
    return await session.scalar(select(func.count(Update.id)))


async def test_update_is_stored_with_photos_in_order(
    client, session, settings, site, worker, worker_headers
):
    paths = [(await create_media_file(session, settings, worker)).path for _ in range(6)]

    response = await post_update(client, worker_headers, site, text=" Rail ", photoPaths=paths)

    expected = {"authorId": str(worker.id), "text": "Rail", "photoPaths": paths}
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


async def test_repeated_id_returns_stored_update(client, site, worker_headers):
    update_id = str(uuid4())
    first_response = await post_update(client, worker_headers, site, id=update_id)

    response = await post_update(client, worker_headers, site, id=update_id, text="Changed")

    assert response.json() == first_response.json()


async def test_concurrent_repeats_store_one_update(client, session, site, worker_headers):
    update_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_update(client, worker_headers, site, id=update_id) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [201] * 4
    assert await count_updates(session) == 1


async def test_id_of_another_author_is_rejected(client, session, site, supervisor, worker_headers):
    update = await create_update(session, site, supervisor)

    response = await post_update(client, worker_headers, site, id=str(update.id))

    assert (response.status_code, response.json()["code"]) == (409, "id_in_use")


async def test_upload_of_another_user_is_rejected_and_stays_private(
    client, session, settings, site, supervisor, worker_headers
):
    photo = await create_media_file(session, settings, supervisor)

    response = await post_update(client, worker_headers, site, photoPaths=[photo.path])

    assert (response.status_code, response.json()["code"]) == (422, "media_not_found")
    assert (await client.get(f"/media/{photo.path}", headers=worker_headers)).status_code == 404


async def test_unknown_photo_stores_nothing(client, session, site, worker_headers):
    response = await post_update(client, worker_headers, site, photoPaths=["missing.jpg"])

    assert response.json()["code"] == "media_not_found"
    assert await count_updates(session) == 0


async def test_pdf_is_rejected_as_photo(client, session, settings, site, worker, worker_headers):
    pdf = await create_media_file(session, settings, worker, PDF_CONTENT)

    response = await post_update(client, worker_headers, site, photoPaths=[pdf.path])

    assert response.json()["code"] == "media_not_image"


async def test_text_limit_counts_code_points(client, site, worker_headers):
    assert (await post_update(client, worker_headers, site, text="🦺" * 2000)).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [("text", " \n"), ("text", "a" * 2001), ("category", "other"), ("photoPaths", ["a"] * 7)],
    ids=["blank text", "long text", "unknown category", "seven photos"],
)
async def test_invalid_field_is_rejected(client, site, worker_headers, field, value):
    response = await post_update(client, worker_headers, site, **{field: value})

    assert [error["field"] for error in response.json()["errors"]] == [field]


async def test_unassigned_site_is_not_found(client, session, worker_headers):
    response = await post_update(client, worker_headers, await create_site(session))

    assert response.status_code == 404


async def test_site_without_updates_feature_is_forbidden(client, session, site, worker_headers):
    site.features = []
    await session.commit()

    assert (await post_update(client, worker_headers, site)).status_code == 403
