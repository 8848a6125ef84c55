import pytest

from tests.support.factories import create_site
from tests.support.updates import create_comment, create_update

READ_PATHS = ["/sites/{site_id}/updates", "/updates/{update_id}", "/updates/{update_id}/comments"]


async def collect_page_texts(client, path, headers):
    pages = []
    parameters = {"limit": 2, "cursor": ""}
    while parameters["cursor"] is not None:
        page = (await client.get(path, params=parameters, headers=headers)).json()
        pages.append([item["text"] for item in page["items"]])
        parameters["cursor"] = page["nextCursor"]
    return pages


async def test_feed_is_paged_newest_first(client, session, site, worker, worker_headers):
    for text in "ABC":
        await create_update(session, site, worker, text=text)

    pages = await collect_page_texts(client, f"/sites/{site.id}/updates", worker_headers)

    assert pages == [["C", "B"], ["A"]]


async def test_feed_omits_other_sites(client, session, site, worker, worker_headers):
    await create_update(session, await create_site(session), worker)

    assert await collect_page_texts(client, f"/sites/{site.id}/updates", worker_headers) == [[]]


async def test_comments_are_paged_oldest_first(client, session, site, worker, worker_headers):
    update = await create_update(session, site, worker)
    for text in "ABC":
        await create_comment(session, update, worker, text=text)

    pages = await collect_page_texts(client, f"/updates/{update.id}/comments", worker_headers)

    assert pages == [["A", "B"], ["C"]]


async def test_update_carries_author_and_site_names(
    client, session, site, supervisor, worker_headers
):
    update = await create_update(session, site, supervisor)

    body = (await client.get(f"/updates/{update.id}", headers=worker_headers)).json()

    assert (body["author"]["displayName"], body["siteName"]) == ("Sam Foreman", "North Quay")


@pytest.mark.parametrize("path", READ_PATHS)
async def test_unassigned_site_is_not_found(client, session, supervisor, worker_headers, path):
    update = await create_update(session, await create_site(session), supervisor)
    url = path.format(site_id=update.site_id, update_id=update.id)

    assert (await client.get(url, headers=worker_headers)).status_code == 404


@pytest.mark.parametrize("path", READ_PATHS)
async def test_site_without_updates_feature_is_forbidden(
    client, session, site, worker, worker_headers, path
):
    site.features = []
    update = await create_update(session, site, worker)
    url = path.format(site_id=site.id, update_id=update.id)

    assert (await client.get(url, headers=worker_headers)).status_code == 403
