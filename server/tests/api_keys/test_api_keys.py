import pytest
from sqlalchemy import update

from sitewarden.api_keys.models import ApiKey, ApiKeyScope
from sitewarden.clock import get_current_time
from tests.support.factories import build_bearer_headers, create_api_key_headers

EMPTY_BATCH = {"items": []}


async def test_command_prints_only_a_usable_key(client, run_command):
    result = await run_command("create-api-key", "Payroll", "--scope", "back-office")

    headers = build_bearer_headers(result.stdout.strip())
    response = await client.put("/integration/sites", json=EMPTY_BATCH, headers=headers)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("method", "path", "expected_status"),
    [("PUT", "/integration/users", 403), ("POST", "/integration/alerts", 200)],
)
async def test_telemetry_scope_is_limited(client, session, method, path, expected_status):
    headers = await create_api_key_headers(session, ApiKeyScope.TELEMETRY)

    response = await client.request(method, path, json=EMPTY_BATCH, headers=headers)

    assert response.status_code == expected_status


async def test_revoked_key_is_rejected(client, session, back_office_headers):
    await session.execute(update(ApiKey).values(revoked_at=get_current_time()))
    await session.commit()

    response = await client.put("/integration/sites", json=EMPTY_BATCH, headers=back_office_headers)

    assert response.status_code == 401
