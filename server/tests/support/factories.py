"""Commits records with valid defaults, so that a test states only the values it depends on."""

from uuid import uuid4

from sqlalchemy import text

from sitewarden.alerts.models import Alert, AlertSource, AlertState, Severity
from sitewarden.api_keys.service import create_api_key
from sitewarden.clock import get_current_time
from sitewarden.database import Base
from sitewarden.sites.models import Site
from sitewarden.users.models import Role, User


async def save_record(session, record):
    session.add(record)
    await session.commit()
    return record


async def delete_all_records(session_factory):
    tables = reversed(Base.metadata.sorted_tables)
    async with session_factory.begin() as session:
        await session.execute(text("; ".join(f"DELETE FROM {table.name}" for table in tables)))


async def create_site(session, **overrides):
    defaults = {
        "external_id": uuid4().hex,
        "name": "North Quay",
        "lat": 60.17,
        "lng": 24.94,
        "timezone": "Europe/Helsinki",
    }
    return await save_record(session, Site(**defaults | overrides))


async def create_user(session, **overrides):
    defaults = {
        "external_id": uuid4().hex,
        "email": f"{uuid4().hex}@example.com",
        "display_name": "Alex Mason",
        "role": Role.WORKER,
        "trade": "Carpenter",
        "sites": [],
    }
    return await save_record(session, User(**defaults | overrides))


async def create_alert(session, site, *, state=AlertState.OPEN, **overrides):
    defaults = {
        "source": AlertSource.SYSTEM,
        "severity": Severity.WARNING,
        "message": "Gate left open",
        "ack_at": None if state == AlertState.OPEN else get_current_time(),
        "resolved_at": get_current_time() if state == AlertState.RESOLVED else None,
    }
    return await save_record(session, Alert(site_id=site.id, state=state, **defaults | overrides))


async def create_api_key_headers(session, scope):
    key = await create_api_key(session, "Test key", scope)
    await session.commit()
    return build_bearer_headers(key)


def build_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}
