from base64 import urlsafe_b64encode

import pytest

from sitewarden.alerts.models import AlertState, Severity
from sitewarden.clock import get_current_time
from tests.support.factories import create_alert, create_site, create_user
from tests.support.responses import collect_pages


async def list_messages(client, headers, **params):
    response = await client.get("/alerts", params=params, headers=headers)
    return [alert["message"] for alert in response.json()["items"]]


async def test_list_merges_assigned_sites_newest_first(client, session, site, create_headers):
    second_site = await create_site(session)
    headers = await create_headers(await create_user(session, sites=[site, second_site]))
    for index, alert_site in enumerate([site, second_site, site, await create_site(session)]):
        await create_alert(session, alert_site, message=str(index))

    assert await list_messages(client, headers) == ["2", "1", "0"]


async def test_pages_cover_more_sites_than_one_page_holds(client, session, create_headers):
    sites = [await create_site(session) for _ in range(5)]
    headers = await create_headers(await create_user(session, sites=sites))
    for index, site_index in enumerate([0, 1, 2, 3, 4, 4, 4, 0, 2]):
        await create_alert(session, sites[site_index], message=str(index))

    messages = await collect_pages(client, "/alerts", headers, "message", limit=2)

    assert messages == list("876543210")


async def test_list_filters_by_site(client, session, site, create_headers):
    second_site = await create_site(session)
    headers = await create_headers(await create_user(session, sites=[site, second_site]))
    await create_alert(session, site, message="first")
    await create_alert(session, second_site, message="second")

    assert await list_messages(client, headers, siteId=str(site.id)) == ["first"]


@pytest.mark.parametrize(
    ("params", "expected_messages"),
    [
        ({"severity": "critical"}, ["resolved", "open"]),
        ({"state": "acknowledged"}, ["acknowledged"]),
        ({"severity": "critical", "state": "open"}, ["open"]),
        ({"unresolved": True}, ["acknowledged", "open"]),
    ],
)
async def test_list_filters_by_severity_and_state(
    client, session, site, worker_headers, params, expected_messages
):
    severities = [Severity.CRITICAL, Severity.INFO, Severity.CRITICAL]
    for state, severity in zip(AlertState, severities, strict=True):
        await create_alert(session, site, state=state, severity=severity, message=state.value)

    assert await list_messages(client, worker_headers, **params) == expected_messages


async def test_filter_by_unassigned_site_is_not_found(client, session, worker_headers):
    other_site = await create_site(session)

    response = await client.get(f"/alerts?siteId={other_site.id}", headers=worker_headers)

    assert response.status_code == 404


async def test_pages_cover_alerts_with_equal_times_once(client, session, site, worker_headers):
    created_at = get_current_time()
    alerts = [await create_alert(session, site, created_at=created_at) for _ in range(4)]

    first_page = (await client.get("/alerts?limit=2", headers=worker_headers)).json()
    params = {"limit": 2, "cursor": first_page["nextCursor"]}
    last_page = (await client.get("/alerts", params=params, headers=worker_headers)).json()

    listed_ids = [alert["id"] for alert in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(str(alert.id) for alert in alerts)
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("content", [b"\xff", b"7", b"[1]", b'["today", "x"]', b"[" * 1000])
async def test_forged_cursor_is_rejected(client, worker_headers, content):
    params = {"cursor": urlsafe_b64encode(content).decode()}

    response = await client.get("/alerts", params=params, headers=worker_headers)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")
