import pytest
from sqlalchemy import select

from sitewarden.alerts.models import Alert


@pytest.fixture
def post_alerts(client, site, back_office_headers):
    async def post_alert_items(*overrides):
        defaults = {
            "externalId": "A-1",
            "siteExternalId": site.external_id,
            "source": "equipment",
            "severity": "critical",
            "message": "Crane overload",
        }
        body = {"items": [defaults | override for override in overrides]}
        return await client.post("/integration/alerts", json=body, headers=back_office_headers)

    return post_alert_items


async def test_repeated_alert_changes_nothing(session, post_alerts):
    first_response = await post_alerts({})

    second_response = await post_alerts({"message": "Changed"})

    assert second_response.json() == first_response.json()
    assert list(await session.scalars(select(Alert.message))) == ["Crane overload"]


async def test_alert_repeated_within_batch_gets_same_id(post_alerts):
    items = (await post_alerts({}, {"externalId": "A-2"}, {})).json()["items"]

    assert items[0] == items[2] != items[1]


async def test_unknown_site_rejects_whole_batch(session, post_alerts):
    response = await post_alerts({}, {"externalId": "A-2", "siteExternalId": "missing"})

    assert response.json()["detail"] == "items[1].siteExternalId: 'missing' does not exist"
    assert list(await session.scalars(select(Alert))) == []
