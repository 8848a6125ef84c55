import asyncio

import pytest

from sitewarden.alerts.models import AlertState
from tests.support.factories import create_alert, create_site

NOTE = {"note": "Gate locked"}


async def test_acknowledge_records_supervisor(client, session, site, supervisor_headers):
    alert = await create_alert(session, site)

    response = await client.post(f"/alerts/{alert.id}/ack", headers=supervisor_headers)

    assert response.json()["state"] == "acknowledged"
    assert response.json()["ackByName"] == "Sam Foreman"


async def test_resolve_records_note_and_author(client, session, site, supervisor_headers):
    alert = await create_alert(session, site, state=AlertState.ACKNOWLEDGED)

    url = f"/alerts/{alert.id}/resolve"
    response = await client.post(url, json=NOTE, headers=supervisor_headers)

    assert response.json()["state"] == "resolved"
    assert response.json()["resolutionNote"] == "Gate locked"
    assert response.json()["resolvedByName"] == "Sam Foreman"


@pytest.mark.parametrize(
    ("state", "action"),
    [
        (AlertState.OPEN, "resolve"),
        (AlertState.ACKNOWLEDGED, "ack"),
        (AlertState.RESOLVED, "ack"),
        (AlertState.RESOLVED, "resolve"),
    ],
)
async def test_out_of_order_action_conflicts(
    client, session, site, supervisor_headers, state, action
):
    alert = await create_alert(session, site, state=state)

    url = f"/alerts/{alert.id}/{action}"
    response = await client.post(url, json=NOTE, headers=supervisor_headers)

    assert (response.status_code, response.json()["code"]) == (409, "alert_state_conflict")


@pytest.mark.parametrize(
    ("note", "expected_status"),
    [("  done  ", 422), ("🚧🚧🚧", 422), ("a\0bcde", 422), ("Fixed", 200)],
)
async def test_note_needs_five_code_points_of_text(
    client, session, site, supervisor_headers, note, expected_status
):
    alert = await create_alert(session, site, state=AlertState.ACKNOWLEDGED)

    url = f"/alerts/{alert.id}/resolve"
    response = await client.post(url, json={"note": note}, headers=supervisor_headers)

    assert response.status_code == expected_status


async def test_concurrent_acknowledgements_succeed_once(client, session, site, supervisor_headers):
    alert = await create_alert(session, site)

    responses = await asyncio.gather(
        *(client.post(f"/alerts/{alert.id}/ack", headers=supervisor_headers) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_worker_cannot_acknowledge(client, session, site, worker_headers):
    alert = await create_alert(session, site)

    response = await client.post(f"/alerts/{alert.id}/ack", headers=worker_headers)

    assert (response.status_code, response.json()["code"]) == (403, "forbidden")


async def test_allowed_actions_depend_on_role(
    client, session, site, worker_headers, supervisor_headers
):
    url = f"/alerts/{(await create_alert(session, site)).id}"

    worker_response = await client.get(url, headers=worker_headers)
    supervisor_response = await client.get(url, headers=supervisor_headers)

    assert worker_response.json()["allowedActions"] == []
    assert supervisor_response.json()["allowedActions"] == ["acknowledge"]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/ack"), ("POST", "/read")])
async def test_alert_of_unassigned_site_is_not_found(
    client, session, supervisor_headers, method, suffix
):
    alert = await create_alert(session, await create_site(session))

    url = f"/alerts/{alert.id}{suffix}"
    response = await client.request(method, url, headers=supervisor_headers)

    assert response.status_code == 404
