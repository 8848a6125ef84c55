import pytest

from sitewarden.sites.models import Feature
from tests.support.factories import create_site, create_user
from tests.support.media import PDF_CONTENT, create_media_file
from tests.support.updates import create_update


@pytest.fixture
async def photo(session, settings, worker):
    return await create_media_file(session, settings, worker)


@pytest.fixture
async def other_site_headers(session, create_headers):
    return await create_headers(await create_user(session, sites=[await create_site(session)]))


async def get_download_status(client, media_file, headers):
    return (await client.get(f"/media/{media_file.path}", headers=headers)).status_code


async def test_download_needs_token(client, photo):
    assert await get_download_status(client, photo, {}) == 401


async def test_unattached_upload_is_hidden_from_other_users(client, photo, supervisor_headers):
    assert await get_download_status(client, photo, supervisor_headers) == 404


async def test_post_photo_is_visible_to_site_users(
    client, session, site, worker, photo, supervisor_headers
):
    await create_update(session, site, worker, photos=[photo])

    assert await get_download_status(client, photo, supervisor_headers) == 200


async def test_post_photo_is_hidden_from_users_of_other_sites(
    client, session, settings, site, worker, photo, create_headers
):
    other_site = await create_site(session)
    other_site_user = await create_user(session, sites=[other_site])
    other_photo = await create_media_file(session, settings, other_site_user)
    await create_update(session, other_site, other_site_user, photos=[other_photo])
    await create_update(session, site, worker, photos=[photo])

    assert await get_download_status(client, photo, await create_headers(other_site_user)) == 404


async def test_post_photo_is_hidden_when_site_has_no_updates_feature(
    client, session, site, worker, photo, supervisor_headers
):
    site.features = [Feature.DIARY]
    await create_update(session, site, worker, photos=[photo])

    assert await get_download_status(client, photo, supervisor_headers) == 404


async def test_avatar_is_visible_to_every_user(client, session, worker, photo, other_site_headers):
    worker.photo_path = photo.path
    await session.commit()

    assert await get_download_status(client, photo, other_site_headers) == 200


async def test_pdf_has_no_thumbnail(client, session, settings, worker, worker_headers):
    pdf = await create_media_file(session, settings, worker, PDF_CONTENT)

    response = await client.get(f"/media/{pdf.path}?size=thumbnail", headers=worker_headers)

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["%2E%2E", "a%00.jpg", f"{'0' * 32}.jpg"])
async def test_unknown_path_is_not_found(client, worker_headers, path):
    assert (await client.get(f"/media/{path}", headers=worker_headers)).status_code == 404
