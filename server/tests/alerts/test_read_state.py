from tests.support.factories import create_alert, create_site


async def get_unread_count(client, headers):
    return (await client.get("/alerts/unread-count", headers=headers)).json()["count"]


async def test_unread_count_excludes_unassigned_sites(client, session, site, worker_headers):
    await create_alert(session, site)
    await create_alert(session, await create_site(session))

    assert await get_unread_count(client, worker_headers) == 1


async def test_reading_an_alert_affects_only_the_caller(
    client, session, site, worker_headers, supervisor_headers
):
    alert = await create_alert(session, site)

    await client.post(f"/alerts/{alert.id}/read", headers=worker_headers)

    assert await get_unread_count(client, worker_headers) == 0
    assert await get_unread_count(client, supervisor_headers) == 1


async def test_read_by_holds_only_the_callers_entry(
    client, session, site, worker, worker_headers, supervisor_headers
):
    read_alert = await create_alert(session, site)
    unread_alert = await create_alert(session, site)
    await client.post(f"/alerts/{read_alert.id}/read", headers=worker_headers)
    await client.post(f"/alerts/{unread_alert.id}/read", headers=supervisor_headers)

    alerts = (await client.get("/alerts", headers=worker_headers)).json()["items"]

    worker_id = str(worker.id)
    assert [alert["readBy"] for alert in alerts] == [{worker_id: False}, {worker_id: True}]


async def test_read_all_leaves_later_alerts_unread(client, session, site, worker_headers):
    await create_alert(session, site)
    await create_alert(session, site)

    await client.post("/alerts/read-all", headers=worker_headers)
    await create_alert(session, site)

    assert await get_unread_count(client, worker_headers) == 1
