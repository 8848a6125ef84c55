from sqlalchemy import func, select

from sitewarden.alerts.models import Alert
from sitewarden.api_keys.models import ApiKey
from sitewarden.auth.codes import CODE_LIMIT
from sitewarden.auth.models import SignInChallenge
from sitewarden.clock import get_current_time
from sitewarden.realtime.events import EventName
from tests.support.admin import submit_form
from tests.support.factories import save_record


async def raise_alert(browser, site):
    values = {
        "external_id": "manual-1",
        "site_external_id": site.external_id,
        "severity": "critical",
        "message": "Storm warning",
    }
    await submit_form(browser, "/alert/create", values)


async def test_raised_alert_reaches_assigned_user(admin_browser, site, worker, connect_socket):
    socket = await connect_socket(worker)

    await raise_alert(admin_browser, site)

    payload = await socket.wait_for_event(EventName.ALERT_NEW)
    assert (payload["source"], payload["message"]) == ("system", "Storm warning")


async def test_repeated_submission_raises_one_alert(admin_browser, session, site):
    await raise_alert(admin_browser, site)

    await raise_alert(admin_browser, site)

    assert await session.scalar(select(func.count(Alert.id))) == 1


async def test_sign_out_ends_only_that_users_sessions(
    admin_browser, client, worker, worker_headers, supervisor_headers
):
    await admin_browser.post(f"/user/{worker.id}/sign-out")

    assert (await client.get("/me", headers=worker_headers)).status_code == 401
    assert (await client.get("/me", headers=supervisor_headers)).status_code == 200


async def test_limit_reset_allows_new_code(admin_browser, client, session, worker):
    code_times = [get_current_time()] * CODE_LIMIT.max_count
    await save_record(session, SignInChallenge(email=worker.email, code_times=code_times))

    await admin_browser.post(f"/user/{worker.id}/reset-limits")

    response = await client.post("/auth/start", json={"email": worker.email})
    assert response.status_code == 202


async def test_revoking_key_ends_its_access(admin_browser, client, session, back_office_headers):
    key_id = await session.scalar(select(ApiKey.id))

    await admin_browser.post(f"/api-key/{key_id}/revoke")

    response = await client.put(
        "/integration/sites", json={"items": []}, headers=back_office_headers
    )
    assert response.status_code == 401
