from uuid import uuid4

from tests.support.factories import create_site, create_user
from tests.support.updates import create_update, post_comment, post_update


async def test_2000_cyrillic_characters_are_stored_and_delivered(
    client, site, supervisor, worker_headers, connect_socket
):
    socket = await connect_socket(supervisor)

    response = await post_update(client, worker_headers, site, text="Ж" * 2000)

    assert response.json()["text"] == "Ж" * 2000
    assert await socket.wait_for_event("update:new") == response.json()


async def test_repeated_update_is_delivered_once(
    client, site, supervisor, worker_headers, connect_socket
):
    socket = await connect_socket(supervisor)
    update_id = str(uuid4())

    await post_update(client, worker_headers, site, id=update_id)
    await post_update(client, worker_headers, site, id=update_id)

    assert len(await socket.collect_payloads("update:new")) == 1


async def test_comment_is_delivered_to_site_users(
    client, session, site, supervisor, worker_headers, connect_socket
):
    update = await create_update(session, site, supervisor)
    socket = await connect_socket(supervisor)

    response = await post_comment(client, worker_headers, update)

    assert await socket.wait_for_event("comment:new") == response.json()


async def test_events_do_not_reach_users_of_other_sites(
    client, session, site, worker, worker_headers, connect_socket
):
    socket = await connect_socket(await create_user(session, sites=[await create_site(session)]))

    await post_update(client, worker_headers, site)
    await post_comment(client, worker_headers, await create_update(session, site, worker))

    assert await socket.collect_payloads("update:new") == []
    assert await socket.collect_payloads("comment:new") == []
