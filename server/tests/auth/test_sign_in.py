import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from sitewarden.auth.codes import reset_sign_in_limits
from tests.support.factories import build_bearer_headers, create_user

EMAIL = "alex@example.com"
UNKNOWN_EMAIL = "unknown@example.com"
WRONG_CODE = "wrong"


@pytest.fixture(autouse=True)
async def user(session):
    return await create_user(session, email=EMAIL)


async def start_sign_in(client, email=EMAIL):
    return await client.post("/auth/start", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def submit_wrong_codes(client, count):
    for _ in range(count):
        await verify_code(client, WRONG_CODE)


@pytest.fixture
def request_code(client, mailbox):
    async def request_mailed_code():
        await start_sign_in(client)
        return mailbox[-1].code

    return request_mailed_code


async def test_mailed_code_yields_valid_access_token(client, request_code):
    result = (await verify_code(client, await request_code())).json()

    response = await client.get("/me", headers=build_bearer_headers(result["accessToken"]))

    assert response.json()["email"] == EMAIL
    assert response.json() == result["user"]


async def test_email_is_trimmed_and_case_insensitive(client, mailbox):
    await start_sign_in(client, "  Alex@Example.COM ")

    response = await verify_code(client, mailbox[0].code, "ALEX@example.com")

    assert response.status_code == 200


@pytest.mark.parametrize("email", ["alex", "a@example.com, b@example.com", "a@example.com\nBcc: b"])
async def test_malformed_email_is_rejected(client, email):
    assert (await start_sign_in(client, email)).status_code == 422


async def test_unknown_address_gets_same_response_as_active_one(client):
    known_response = await start_sign_in(client)
    unknown_response = await start_sign_in(client, UNKNOWN_EMAIL)

    assert known_response.status_code == unknown_response.status_code == 202
    assert known_response.content == unknown_response.content


async def test_unknown_address_gets_no_mail(client, mailbox):
    await start_sign_in(client, UNKNOWN_EMAIL)

    assert mailbox == []


async def test_inactive_account_cannot_start(client, session):
    inactive_user = await create_user(session, active=False)

    response = await start_sign_in(client, inactive_user.email)

    assert (response.status_code, response.json()["code"]) == (403, "account_inactive")


async def test_account_deactivated_after_start_cannot_verify(client, session, user, request_code):
    code = await request_code()
    user.active = False
    await session.commit()

    assert (await verify_code(client, code)).status_code == 403


async def test_code_submitted_twice_concurrently_starts_one_session(client, request_code):
    code = await request_code()

    responses = await asyncio.gather(verify_code(client, code), verify_code(client, code))

    assert sorted(response.status_code for response in responses) == [200, 400]


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(client, request_code, wrong_count, expected_status):
    code = await request_code()
    await submit_wrong_codes(client, wrong_count)

    assert (await verify_code(client, code)).status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
async def test_code_expires_after_ten_minutes(
    client, request_code, advance_time, age_minutes, expected_status
):
    code = await request_code()
    advance_time(timedelta(minutes=age_minutes))

    assert (await verify_code(client, code)).status_code == expected_status


async def test_new_code_replaces_previous_code(client, request_code):
    previous_code = await request_code()
    await request_code()

    assert (await verify_code(client, previous_code)).json()["code"] == "invalid_code"


async def test_code_is_stored_only_as_hash(session, request_code):
    code = await request_code()

    code_hash = await session.scalar(text("SELECT code_hash FROM sign_in_challenges"))

    assert code.encode() not in code_hash


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
async def test_eleventh_code_in_an_hour_is_rate_limited(client, email):
    responses = [await start_sign_in(client, email) for _ in range(11)]

    assert [response.status_code for response in responses] == [202] * 10 + [429]
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 3600


async def test_code_limit_ends_after_an_hour(client, advance_time):
    for _ in range(10):
        await start_sign_in(client)
    advance_time(timedelta(hours=1))

    assert (await start_sign_in(client)).status_code == 202


async def test_twenty_failures_block_a_new_code(client, request_code):
    await submit_wrong_codes(client, 20)

    assert (await verify_code(client, await request_code())).status_code == 429


async def test_successful_sign_in_resets_failure_count(client, request_code):
    await submit_wrong_codes(client, 19)
    await verify_code(client, await request_code())
    await submit_wrong_codes(client, 1)

    assert (await verify_code(client, await request_code())).status_code == 200


async def test_administrator_reset_lifts_failure_limit(client, session, request_code):
    await submit_wrong_codes(client, 20)
    await reset_sign_in_limits(session, EMAIL)
    await session.commit()

    assert (await verify_code(client, await request_code())).status_code == 200
