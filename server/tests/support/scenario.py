"""One record of every kind at one site, and a caller for every relation to those records."""

from dataclasses import dataclass
from enum import StrEnum, auto

import httpx
import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import async_sessionmaker

from sitewarden.alerts.models import AlertState
from sitewarden.api_keys.models import ApiKeyScope
from sitewarden.auth.codes import create_code
from sitewarden.auth.sessions import start_session
from sitewarden.clock import get_current_time
from sitewarden.devices.models import DeviceStatus
from sitewarden.diary.schemas import DiaryItem
from sitewarden.diary.service import upsert_diary_entries
from sitewarden.documents.models import DocumentType, ProfileDocument
from sitewarden.users.models import Role
from tests.support.devices import create_device, create_handover
from tests.support.factories import (
    build_bearer_headers,
    create_alert,
    create_api_key_headers,
    create_site,
    create_user,
    delete_all_records,
    save_record,
)
from tests.support.media import PDF_CONTENT, create_media_file
from tests.support.routes import DIARY_ITEM, substitute_references
from tests.support.sensors import build_reading, create_sensor, save_readings
from tests.support.timesheets import create_entry
from tests.support.updates import create_comment, create_update


class Identity(StrEnum):
    ANONYMOUS = auto()
    # Owns the document, holds the issued devices and requested the handover.
    WORKER = auto()
    # Another worker of the same site.
    COLLEAGUE = auto()
    SUPERVISOR = auto()
    STOREKEEPER = auto()
    OTHER_SITE_SUPERVISOR = auto()
    INACTIVE_USER = auto()
    BACK_OFFICE_KEY = auto()
    TELEMETRY_KEY = auto()


@dataclass(frozen=True, repr=False)
class Scenario:
    """`references` holds the value of each `{name}` in the requests of `routes.py`."""

    references: dict[str, str]
    headers: dict[Identity, dict[str, str]]

    def build_request(self, template, identity):
        options = substitute_references(template, self.references)
        return httpx.Request(**options, headers=self.headers[identity])


@pytest.fixture(scope="module")
async def scenario(app, settings):
    """Shared by a module's tests, which must not use the fixtures that empty the database."""
    await delete_all_records(app.state.session_factory)
    async with app.state.session_factory() as session:
        return await create_scenario(session, settings)


@pytest.fixture(scope="module")
def send_request(app):
    """Sends a request to the application and rolls back its writes, and those of `setup`."""
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app))
    original_factories = app.state.session_factory, app.state.read_session_factory

    async def send_isolated_request(request, *, setup=None):
        async with app.state.engine.connect() as connection:
            await connection.begin()
            if setup is not None:
                await connection.execute(setup)
            app.state.session_factory = app.state.read_session_factory = async_sessionmaker(
                connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
            )
            try:
                response = await client.send(request)
            finally:
                app.state.session_factory, app.state.read_session_factory = original_factories
            # Checks the deferred constraints, as a commit would.
            await connection.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
        return response

    return send_isolated_request


async def create_scenario(session, settings):
    site, other_site = await create_site(session), await create_site(session)
    users = {
        Identity.WORKER: await create_user(session, sites=[site], share_location=True),
        Identity.COLLEAGUE: await create_user(session, sites=[site]),
        Identity.SUPERVISOR: await create_user(session, role=Role.SUPERVISOR, sites=[site]),
        Identity.STOREKEEPER: await create_user(session, role=Role.STOREKEEPER, sites=[site]),
        Identity.OTHER_SITE_SUPERVISOR: await create_user(
            session, role=Role.SUPERVISOR, sites=[other_site]
        ),
        Identity.INACTIVE_USER: await create_user(
            session, role=Role.SUPERVISOR, sites=[site], active=False
        ),
    }
    worker = users[Identity.WORKER]
    # The other site's sensor is the source of the site's forecast.
    sensors = [await create_sensor(session, site), await create_sensor(session, other_site)]
    await save_readings(session, [build_reading(sensor, 5) for sensor in sensors])
    references = {
        "now": get_current_time().isoformat(),
        "sensor_external_id": sensors[0].external_id,
        **await create_site_records(session, settings, site, worker),
        **await create_user_records(session, settings, worker),
        **await create_device_records(session, worker),
    }
    headers = await create_identity_headers(session, settings, users)
    return Scenario({name: str(value) for name, value in references.items()}, headers)


async def create_site_records(session, settings, site, worker):
    photo = await create_media_file(session, settings, worker)
    update = await create_update(session, site, worker, photos=[photo])
    acknowledged_alert = await create_alert(session, site, state=AlertState.ACKNOWLEDGED)
    diary_item = DiaryItem(**DIARY_ITEM | {"siteExternalId": site.external_id})
    await upsert_diary_entries(session, [diary_item])
    await create_comment(session, update, worker, text="On my way")
    await create_entry(session, worker, site, externalId="shift-1")
    return {
        "site_id": site.id,
        "site_external_id": site.external_id,
        "alert_id": (await create_alert(session, site)).id,
        "acknowledged_alert_id": acknowledged_alert.id,
        "update_id": update.id,
        "photo_path": photo.path,
        "entry_external_id": "shift-1",
    }


async def create_user_records(session, settings, user):
    pdf = await create_media_file(session, settings, user, PDF_CONTENT)
    document = ProfileDocument(
        user_id=user.id, doc_type=DocumentType.ID, file_name="Passport.pdf", path=pdf.path
    )
    return {
        "user_id": user.id,
        "user_external_id": user.external_id,
        "email": user.email,
        "code": await create_code(session, settings, user.email),
        "refresh_token": (await start_session(session, settings, user.id)).refresh_token,
        "document_id": (await save_record(session, document)).id,
    }


async def create_device_records(session, holder):
    recipient = await create_user(session)
    requested_device = await create_device(session, holder=holder)
    return {
        "recipient_id": recipient.id,
        "device_id": (await create_device(session, holder=holder)).id,
        "available_device_id": (await create_device(session)).id,
        "damaged_device_id": (await create_device(session, status=DeviceStatus.REPAIR)).id,
        "handover_id": (await create_handover(session, requested_device, recipient)).id,
    }


async def create_identity_headers(session, settings, users):
    headers = {Identity.ANONYMOUS: {}}
    for identity, user in users.items():
        tokens = await start_session(session, settings, user.id)
        headers[identity] = build_bearer_headers(tokens.access_token)
    return headers | {
        Identity.BACK_OFFICE_KEY: await create_api_key_headers(session, ApiKeyScope.BACK_OFFICE),
        Identity.TELEMETRY_KEY: await create_api_key_headers(session, ApiKeyScope.TELEMETRY),
    }
