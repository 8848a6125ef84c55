from datetime import timedelta

from sitewarden.alerts.models import Severity
from sitewarden.clock import get_current_time
from sitewarden.database import POOL_SIZE
from tests.faults.servers import WORKER_COUNT
from tests.support.factories import create_alert, create_user
from tests.support.sockets import wait_until


async def create_overdue_alert(session, site):
    created_at = get_current_time() - timedelta(minutes=6)
    await create_alert(session, site, severity=Severity.CRITICAL, created_at=created_at)


async def test_hanging_sign_in_mails_block_no_request(client, api, session, mail_sink):
    # More mails than the workers have database connections.
    users = [await create_user(session) for _ in range(WORKER_COUNT * POOL_SIZE + 1)]

    with mail_sink.simulate_hang():
        responses = [await client.post("/auth/start", json={"email": user.email}) for user in users]
        await wait_until(lambda: mail_sink.unanswered_count == len(users))

    assert {response.status_code for response in responses} == {202}
    assert "sign_in_mail_failed" not in api.read_log()


async def test_failed_sign_in_mail_is_logged_and_new_code_works(
    client, api, worker, mail_sink, mailbox
):
    with mail_sink.simulate_hang():
        await client.post("/auth/start", json={"email": worker.email})
        await api.wait_for_output("sign_in_mail_failed")
    await client.post("/auth/start", json={"email": worker.email})
    await wait_until(lambda: mailbox)

    response = await client.post(
        "/auth/verify", json={"email": worker.email, "code": mailbox[0].code}
    )

    assert response.status_code == 200


async def test_escalation_mail_is_sent_after_hang(
    session, celery, site, supervisor, mail_sink, mailbox
):
    with mail_sink.simulate_hang():
        await create_overdue_alert(session, site)
        await celery.wait_for_output("notification_failed")
    await wait_until(lambda: mailbox)

    assert [mail.to for mail in mailbox] == [supervisor.email]


async def test_hanging_escalation_mail_delays_no_push(
    session, celery, site, supervisor, register_phone, gateway, mail_sink
):
    await register_phone(supervisor)

    with mail_sink.simulate_hang():
        await create_overdue_alert(session, site)
        await wait_until(lambda: mail_sink.unanswered_count)
        await create_alert(session, site, message="Gas leak")
        await wait_until(lambda: "Gas leak" in gateway.list_texts())

    assert "notification_failed" not in celery.read_log()


async def test_mail_in_progress_when_celery_is_killed_is_sent_after_restart(
    session, celery, site, supervisor, mail_sink, mailbox
):
    with mail_sink.simulate_hang():
        await create_overdue_alert(session, site)
        await wait_until(lambda: mail_sink.unanswered_count)
        celery.stop()
    celery.start()
    await wait_until(lambda: mailbox)

    assert [mail.to for mail in mailbox] == [supervisor.email]
