import pytest

from tests.support.factories import create_site, create_user


@pytest.fixture
def put_users(client, back_office_headers):
    async def put_user_items(*items):
        body = {"items": items}
        return await client.put("/integration/users", json=body, headers=back_office_headers)

    return put_user_items


def build_item(user, **overrides):
    return {
        "externalId": user.external_id,
        "email": user.email,
        "displayName": user.display_name,
        "role": user.role,
        "trade": user.trade,
    } | overrides


async def get_site_ids(client, headers):
    return (await client.get("/me", headers=headers)).json()["siteIds"]


async def test_site_list_replaces_assignments(client, session, worker, worker_headers, put_users):
    new_site = await create_site(session)

    await put_users(build_item(worker, siteExternalIds=[new_site.external_id] * 2))

    assert await get_site_ids(client, worker_headers) == [str(new_site.id)]


async def test_omitted_site_list_keeps_assignments(client, site, worker, worker_headers, put_users):
    await put_users(build_item(worker, trade="Welder"))

    assert await get_site_ids(client, worker_headers) == [str(site.id)]


async def test_role_change_applies_to_issued_token(client, worker, worker_headers, put_users):
    await put_users(build_item(worker, role="supervisor"))

    profile = (await client.get("/me", headers=worker_headers)).json()

    assert "manage_alerts" in profile["permissions"]


async def test_change_notifies_the_user(worker, put_users, connect_socket):
    socket = await connect_socket(worker)

    await put_users(build_item(worker, siteExternalIds=[]))

    assert await socket.wait_for_event("user:updated") == {"id": str(worker.id)}


async def test_deactivation_disconnects_the_user(worker, put_users, connect_socket):
    socket = await connect_socket(worker)

    await put_users(build_item(worker, active=False))
    await socket.wait_for_disconnect()

    assert socket.events == []


async def test_unknown_site_is_rejected(worker, put_users):
    response = await put_users(build_item(worker, siteExternalIds=["missing"]))

    assert response.json()["detail"] == "items[0].siteExternalIds: 'missing' does not exist"


async def test_email_of_another_user_is_rejected(worker, put_users):
    response = await put_users(build_item(worker, externalId="new", email=worker.email.upper()))

    assert [error["field"] for error in response.json()["errors"]] == ["email"]


async def test_batch_can_exchange_emails(client, session, worker, worker_headers, put_users):
    colleague = await create_user(session)

    await put_users(
        build_item(worker, email=colleague.email), build_item(colleague, email=worker.email)
    )

    assert (await client.get("/me", headers=worker_headers)).json()["email"] == colleague.email
