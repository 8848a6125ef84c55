import pytest

from tests.support.factories import create_user
from tests.support.responses import collect_pages


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("", ["Alex Mason", "Kim Smith"]),
        ("SMI", ["Kim Smith"]),
        ("weld", ["Kim Smith"]),
        ("%", []),
        ("_", []),
    ],
)
async def test_search_matches_name_or_trade_literally(
    client, session, worker_headers, search, expected_names
):
    await create_user(session, display_name="Kim Smith", trade="Welder")

    response = await client.get("/users", params={"search": search}, headers=worker_headers)

    assert [user["displayName"] for user in response.json()["items"]] == expected_names


async def test_search_pages_through_users_with_equal_names(client, session, worker_headers):
    users = [await create_user(session, display_name="Kim Smith") for _ in range(5)]

    user_ids = await collect_pages(client, "/users", worker_headers, "id", search="kim", limit=2)

    assert user_ids == sorted(str(user.id) for user in users)


async def test_list_omits_inactive_users(client, session, worker, worker_headers):
    await create_user(session, active=False)

    response = await client.get("/users", headers=worker_headers)

    assert [user["id"] for user in response.json()["items"]] == [str(worker.id)]


async def test_list_omits_contact_details(client, worker_headers):
    response = await client.get("/users", headers=worker_headers)

    assert set(response.json()["items"][0]) == {"id", "displayName", "trade", "photoUrl"}
