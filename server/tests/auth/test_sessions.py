from datetime import timedelta

import pytest
from sqlalchemy import select

from sitewarden.auth.models import AuthSession
from sitewarden.auth.tasks import delete_expired_sign_in_data
from tests.support.factories import build_bearer_headers, create_user


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def tokens(user, create_tokens):
    return await create_tokens(user)


async def post_refresh(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def rotate_token(client, refresh_token):
    return (await post_refresh(client, refresh_token)).json()["refreshToken"]


async def get_profile(client, access_token):
    return await client.get("/me", headers=build_bearer_headers(access_token))


async def test_request_without_token_is_rejected(client):
    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_access_token_lasts_fifteen_minutes(
    client, tokens, advance_time, age_minutes, expected_status
):
    advance_time(timedelta(minutes=age_minutes))

    assert (await get_profile(client, tokens.access_token)).status_code == expected_status


async def test_access_token_expires_after_it_was_used(client, tokens, advance_time):
    (await get_profile(client, tokens.access_token)).raise_for_status()

    advance_time(timedelta(minutes=15))

    assert (await get_profile(client, tokens.access_token)).status_code == 401


async def test_refresh_token_is_not_an_access_token(client, tokens):
    assert (await get_profile(client, tokens.refresh_token)).status_code == 401


async def test_access_token_is_not_a_refresh_token(client, tokens):
    assert (await post_refresh(client, tokens.access_token)).status_code == 401


async def test_refresh_can_be_retried_after_lost_response(client, tokens):
    await rotate_token(client, tokens.refresh_token)

    successor = await rotate_token(client, tokens.refresh_token)

    assert (await post_refresh(client, successor)).status_code == 200


async def test_superseded_refresh_token_revokes_session(client, tokens):
    successor = await rotate_token(client, tokens.refresh_token)
    newest_token = await rotate_token(client, successor)

    reuse_response = await post_refresh(client, tokens.refresh_token)

    assert reuse_response.status_code == 401
    assert (await post_refresh(client, newest_token)).status_code == 401


async def test_session_ends_thirty_days_after_sign_in(client, tokens, advance_time):
    advance_time(timedelta(days=29))
    successor = await rotate_token(client, tokens.refresh_token)
    advance_time(timedelta(days=1))

    assert (await post_refresh(client, successor)).status_code == 401


async def test_deactivation_blocks_issued_tokens(client, session, user, tokens):
    user.active = False
    await session.commit()

    assert (await get_profile(client, tokens.access_token)).json()["code"] == "account_inactive"
    assert (await post_refresh(client, tokens.refresh_token)).status_code == 403


async def test_sign_out_revokes_both_tokens(client, tokens):
    await client.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})

    assert (await get_profile(client, tokens.access_token)).status_code == 401
    assert (await post_refresh(client, tokens.refresh_token)).status_code == 401


async def test_sign_out_keeps_other_sessions(client, user, tokens, create_tokens):
    other_tokens = await create_tokens(user)

    await client.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})

    assert (await get_profile(client, other_tokens.access_token)).status_code == 200


async def test_sign_out_with_invalid_token_succeeds(client):
    response = await client.post("/auth/sign-out", json={"refreshToken": "invalid"})

    assert response.status_code == 204


@pytest.mark.usefixtures("tokens")
async def test_cleanup_deletes_only_expired_sessions(
    session, session_factory, settings, create_tokens, advance_time
):
    advance_time(timedelta(days=31))
    recent_user = await create_user(session)
    await create_tokens(recent_user)

    await delete_expired_sign_in_data(session_factory, settings)

    assert list(await session.scalars(select(AuthSession.user_id))) == [recent_user.id]
