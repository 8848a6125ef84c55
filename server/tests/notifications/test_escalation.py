from datetime import UTC, datetime, timedelta

import pytest

from dev.ports import find_free_port
from sitewarden.alerts.models import AlertState, Severity
from sitewarden.clock import get_current_time
from sitewarden.notifications.tasks import send_escalation_mails
from sitewarden.users.models import Role
from tests.support.factories import create_alert, create_user

pytestmark = pytest.mark.usefixtures("supervisor")


async def create_critical_alert(session, site, *, age_minutes=6, **overrides):
    created_at = get_current_time() - timedelta(minutes=age_minutes)
    defaults = {"severity": Severity.CRITICAL, "created_at": created_at}
    return await create_alert(session, site, **defaults | overrides)


async def test_only_active_supervisors_of_site_are_mailed_once(
    session, session_factory, settings, site, supervisor, mailbox
):
    await create_user(session, sites=[site])
    await create_user(session, role=Role.SUPERVISOR, sites=[])
    await create_user(session, role=Role.SUPERVISOR, sites=[site], active=False)
    await create_critical_alert(session, site)

    await send_escalation_mails(session_factory, settings)
    await send_escalation_mails(session_factory, settings)

    assert [mail.to for mail in mailbox] == [supervisor.email]


async def test_mail_states_alert_in_site_time(session, session_factory, settings, site, mailbox):
    await create_critical_alert(session, site, created_at=datetime(2025, 5, 1, 11, 8, tzinfo=UTC))

    await send_escalation_mails(session_factory, settings)

    assert mailbox[0].subject == "Critical alert still open at North Quay"
    assert "Gate left open" in mailbox[0].text
    assert "01 May 2025, 14:08 site time" in mailbox[0].text


@pytest.mark.parametrize(
    "overrides",
    [{"age_minutes": 4}, {"severity": Severity.WARNING}, {"state": AlertState.ACKNOWLEDGED}],
)
async def test_other_alerts_are_not_mailed(
    session, session_factory, settings, site, mailbox, overrides
):
    await create_critical_alert(session, site, **overrides)

    await send_escalation_mails(session_factory, settings)

    assert mailbox == []


async def test_mail_is_retried_after_smtp_failure(
    session, session_factory, settings, site, mailbox, advance_time
):
    await create_critical_alert(session, site)
    unreachable_settings = settings.model_copy(update={"smtp_port": find_free_port()})
    await send_escalation_mails(session_factory, unreachable_settings)
    advance_time(timedelta(seconds=2))

    await send_escalation_mails(session_factory, settings)

    assert len(mailbox) == 1
