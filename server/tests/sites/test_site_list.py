import pytest

from sitewarden.alerts.models import AlertState, Severity
from sitewarden.sites.models import Feature
from sitewarden.users.models import Role
from tests.support.factories import create_alert, create_site, create_user


async def get_site(client, site, headers):
    return (await client.get(f"/sites/{site.id}", headers=headers)).json()


async def test_list_holds_only_assigned_sites(client, session, site, worker_headers):
    await create_site(session)

    response = await client.get("/sites", headers=worker_headers)

    assert [item["id"] for item in response.json()["items"]] == [str(site.id)]


async def test_unassigned_site_is_not_found(client, session, worker_headers):
    body = await get_site(client, await create_site(session), worker_headers)

    assert body["code"] == "not_found"


@pytest.mark.parametrize(
    ("alerts", "expected_status"),
    [
        ([], "normal"),
        ([(Severity.INFO, AlertState.OPEN)], "normal"),
        ([(Severity.CRITICAL, AlertState.OPEN), (Severity.WARNING, AlertState.OPEN)], "critical"),
        ([(Severity.CRITICAL, AlertState.ACKNOWLEDGED)], "critical"),
        ([(Severity.CRITICAL, AlertState.RESOLVED)], "normal"),
        (
            [(Severity.CRITICAL, AlertState.RESOLVED), (Severity.WARNING, AlertState.OPEN)],
            "warning",
        ),
    ],
)
async def test_status_follows_most_severe_unresolved_alert(
    client, session, site, worker_headers, alerts, expected_status
):
    for severity, state in alerts:
        await create_alert(session, site, severity=severity, state=state)

    assert (await get_site(client, site, worker_headers))["status"] == expected_status


async def test_closed_status_overrides_alerts(client, session, site, worker_headers):
    site.closed = True
    await create_alert(session, site, severity=Severity.CRITICAL)

    assert (await get_site(client, site, worker_headers))["status"] == "closed"


async def test_open_alert_count_includes_acknowledged(client, session, site, worker_headers):
    for state in AlertState:
        await create_alert(session, site, state=state)

    assert (await get_site(client, site, worker_headers))["openAlertCount"] == 2


async def test_most_severe_alert_outranks_newer_one(client, session, site, worker_headers):
    critical_alert = await create_alert(session, site, severity=Severity.CRITICAL)
    await create_alert(session, site, severity=Severity.WARNING)

    body = await get_site(client, site, worker_headers)

    assert body["mostSevereAlert"]["id"] == str(critical_alert.id)


@pytest.mark.parametrize(
    ("role", "site_features", "expected_features"),
    [
        (Role.WORKER, list(Feature), ["updates", "timesheets"]),
        (Role.STOREKEEPER, list(Feature), ["updates", "equipment", "timesheets"]),
        (Role.SUPERVISOR, list(Feature), list(Feature)),
        (Role.SUPERVISOR, [Feature.DIARY], ["diary"]),
    ],
)
async def test_features_depend_on_role_and_site(
    client, session, create_headers, role, site_features, expected_features
):
    site = await create_site(session, features=site_features)
    headers = await create_headers(await create_user(session, role=role, sites=[site]))

    assert (await get_site(client, site, headers))["features"] == expected_features
