import asyncio

import pytest
from sqlalchemy import select

from sitewarden.auth.models import AuthSession
from sitewarden.batches import lock_batch_writes
from sitewarden.locations.models import LocationPing
from sitewarden.users.models import User
from tests.support.factories import save_record
from tests.support.media import PDF_CONTENT, create_media_file, list_stored_files
from tests.support.sockets import TIMEOUT_SECONDS


@pytest.fixture
def patch_profile(client, worker_headers):
    return lambda **changes: client.patch("/me", json=changes, headers=worker_headers)


@pytest.mark.parametrize("phone", ["07700 900142", "+358 40 123 4567", "(555) 010-0199"])
async def test_phone_is_stored_as_typed(client, worker_headers, patch_profile, phone):
    await patch_profile(phone=phone)

    assert (await client.get("/me", headers=worker_headers)).json()["phone"] == phone


@pytest.mark.parametrize("phone", ["call me", "1234", "+", "040+1234567", "*21*0401234#", "1" * 18])
async def test_invalid_phone_is_rejected(patch_profile, phone):
    assert (await patch_profile(phone=phone)).status_code == 422


@pytest.mark.parametrize("phone", [None, "", "  "])
async def test_empty_phone_removes_the_number(patch_profile, phone):
    await patch_profile(phone="07700 900142")

    assert (await patch_profile(phone=phone)).json()["phone"] is None


async def test_omitted_fields_keep_their_values(session, settings, worker, patch_profile):
    photo = await create_media_file(session, settings, worker)
    profile = (await patch_profile(phone="12345", photoPath=photo.path, shareLocation=True)).json()

    assert (await patch_profile()).json() == profile


@pytest.mark.parametrize(
    "changes", [{"role": "supervisor"}, {"displayName": "Boss"}, {"email": "a@example.com"}]
)
async def test_administrator_fields_are_rejected(patch_profile, changes):
    assert (await patch_profile(**changes)).status_code == 422


async def test_photo_is_visible_to_colleagues(
    client, session, settings, worker, supervisor_headers, patch_profile
):
    photo = await create_media_file(session, settings, worker)

    photo_url = (await patch_profile(photoPath=photo.path)).json()["photoUrl"]

    assert (await client.get(photo_url, headers=supervisor_headers)).status_code == 200


async def test_another_users_upload_is_rejected_with_every_other_change(
    client, session, settings, supervisor, worker_headers, patch_profile
):
    photo = await create_media_file(session, settings, supervisor)

    response = await patch_profile(phone="07700 900142", photoPath=photo.path)

    assert response.json()["code"] == "media_not_found"
    assert (await client.get("/me", headers=worker_headers)).json()["phone"] is None


async def test_pdf_is_rejected_as_photo(session, settings, worker, patch_profile):
    pdf = await create_media_file(session, settings, worker, PDF_CONTENT)

    assert (await patch_profile(photoPath=pdf.path)).json()["code"] == "media_not_image"


async def test_removing_the_photo_deletes_its_files(session, settings, worker, patch_profile):
    initial_files = list_stored_files(settings)
    await patch_profile(photoPath=(await create_media_file(session, settings, worker)).path)

    response = await patch_profile(photoPath=None)

    assert response.json()["photoUrl"] is None
    assert list_stored_files(settings) == initial_files


async def test_repeating_the_photo_path_keeps_the_file(
    client, session, settings, worker, worker_headers, patch_profile
):
    photo = await create_media_file(session, settings, worker)
    await patch_profile(photoPath=photo.path)

    photo_url = (await patch_profile(photoPath=photo.path)).json()["photoUrl"]

    assert (await client.get(photo_url, headers=worker_headers)).status_code == 200


async def test_turning_sharing_off_deletes_only_the_callers_positions(
    session, worker, supervisor, patch_profile
):
    for user in (worker, supervisor):
        await save_record(session, LocationPing(user_id=user.id, lat=60, lng=25))

    await patch_profile(shareLocation=False)

    assert list(await session.scalars(select(LocationPing.user_id))) == [supervisor.id]


async def test_turning_sharing_off_leaves_no_concurrent_position(
    client, session, worker_headers, patch_profile
):
    await patch_profile(shareLocation=True)
    position = {"lat": 60, "lng": 25}
    requests = [client.put("/me/location", json=position, headers=worker_headers) for _ in range(5)]

    await asyncio.gather(*requests, patch_profile(shareLocation=False))

    assert list(await session.scalars(select(LocationPing))) == []


async def test_push_token_belongs_to_the_callers_sign_in(
    session, worker, create_headers, patch_profile
):
    await create_headers(worker)

    await patch_profile(pushToken="device-token")

    assert set(await session.scalars(select(AuthSession.push_token))) == {"device-token", None}


async def test_push_token_does_not_share_the_lock_of_a_table(client, session, worker_headers):
    await lock_batch_writes(session, User)
    body = {"pushToken": User.__tablename__}

    async with asyncio.timeout(TIMEOUT_SECONDS):
        response = await client.patch("/me", json=body, headers=worker_headers)

    assert response.status_code == 200
