import asyncio
from uuid import uuid4

import pytest

from tests.support.factories import create_site
from tests.support.updates import create_comment, create_update, post_comment


@pytest.fixture
async def update(session, site, supervisor):
    return await create_update(session, site, supervisor)


async def test_comment_is_stored_with_its_author(client, update, worker, worker_headers):
    response = await post_comment(client, worker_headers, update, text="a" * 500)

    assert response.status_code == 201
    assert response.json().items() >= {"authorId": str(worker.id), "text": "a" * 500}.items()


async def test_repeated_id_returns_stored_comment(client, update, worker_headers):
    comment_id = str(uuid4())
    first_response = await post_comment(client, worker_headers, update, id=comment_id)

    response = await post_comment(client, worker_headers, update, id=comment_id, text="Changed")

    assert response.json() == first_response.json()


async def test_id_of_another_author_is_rejected(
    client, session, update, supervisor, worker_headers
):
    comment = await create_comment(session, update, supervisor, text="Noted")

    response = await post_comment(client, worker_headers, update, id=str(comment.id))

    assert response.status_code == 409


async def test_concurrent_comments_are_all_counted(client, update, worker_headers):
    await asyncio.gather(*(post_comment(client, worker_headers, update) for _ in range(4)))

    response = await client.get(f"/updates/{update.id}", headers=worker_headers)

    assert response.json()["commentCount"] == 4


@pytest.mark.parametrize("text", [" ", "a" * 501], ids=["blank", "long"])
async def test_invalid_text_is_rejected(client, update, worker_headers, text):
    assert (await post_comment(client, worker_headers, update, text=text)).status_code == 422


async def test_update_of_unassigned_site_is_not_found(client, session, supervisor, worker_headers):
    update = await create_update(session, await create_site(session), supervisor)

    assert (await post_comment(client, worker_headers, update)).status_code == 404
