"""Runs the benchmark scenarios on two companies and counts each request's SQL statements."""

import re

import pytest
from sqlalchemy import Engine, event

from benchmarks.companies import CompanySize, generate_company
from benchmarks.endpoints import SCENARIOS
from benchmarks.scenarios.requests import build_requests, merge_batches
from benchmarks.scenarios.writes import INTEGRATION_WRITES

FEW_ROWS = CompanySize(
    site_count=2,
    user_count=6,
    device_count=44,
    alert_count=44,
    update_count=4,
    timesheet_entry_count=12,
    reading_count=20,
)
MANY_ROWS = CompanySize(
    site_count=6,
    user_count=120,
    device_count=1200,
    alert_count=1200,
    update_count=600,
    timesheet_entry_count=1200,
    reading_count=3000,
)

# A count includes the query that authenticates the request.
EXPECTED_QUERY_COUNTS = {
    "Health": 0,
    "Readiness": 2,
    "Profile": 2,
    "Document list": 2,
    "User list, deep page": 2,
    "User search, common": 2,
    "User search, rare": 2,
    "User search, two letters": 2,
    "User search, absent": 2,
    "Site list": 2,
    "Site": 2,
    "Presence": 4,
    "Equipment": 4,
    "Equipment by status": 4,
    "Readings, 24 hours": 4,
    "Readings, 7 days": 4,
    "Forecast": 4,
    "Diary entry": 3,
    "Recent diaries": 3,
    "Alert list": 2,
    "Alert list, deep page": 2,
    "Alert list by site": 3,
    "Alert list by state": 2,
    "Alert list, unresolved": 2,
    "Unread count": 2,
    "Alert": 2,
    "Update list": 3,
    "Update list, deep page": 3,
    "Update": 3,
    "Comment list": 3,
    "Thumbnail": 2,
    "Timesheet, own, 93 days": 4,
    "Timesheet, crew, week": 5,
    "Statistics, today": 4,
    "Statistics, 30 days": 4,
    "Device list, own": 2,
    "Device list, deep page": 2,
    "Device list by status": 2,
    "Device list by holder": 2,
    "Device by asset tag": 2,
    "Device search, common": 2,
    "Device search, model": 2,
    "Device search, tag prefix": 2,
    "Device search, rare": 2,
    "Device search, two letters": 2,
    "Device search, absent": 2,
    "Device search by status": 2,
    "Device counts": 2,
    "Device": 2,
    "Device history": 3,
    "Handover list, deep page": 2,
    "Handover list, own": 2,
    "Handover list, pending": 2,
    "Handover list, decided": 2,
    "Pending handover count": 2,
    "Site list, every site": 2,
    "Alert list, every site": 2,
    "Unread count, every site": 2,
    "Timesheet, crew, 93 days": 5,
    "Start sign-in": 3,
    "Verify code": 5,
    "Refresh tokens": 3,
    "Sign out": 2,
    "Edit profile": 4,
    "Share location": 4,
    "Upload photo": 2,
    "Save document": 4,
    "Delete document": 4,
    "Read alert": 3,
    "Read all alerts": 3,
    "Acknowledge alert": 5,
    "Resolve alert": 5,
    "Post update": 6,
    "Post comment": 6,
    "Add device": 4,
    "Edit device": 2,
    "Delete device": 4,
    "Request handover": 8,
    "Approve handover": 12,
    "Reject handover": 8,
    "Cancel handover": 8,
    "Confirm receipt": 6,
    "Issue device": 7,
    "Return device": 8,
    "Complete repair": 6,
    "Retire device": 6,
    "Upsert site": 7,
    "Upsert user": 9,
    "Upsert sensor": 8,
    "Upsert diary": 5,
    "Upsert device": 7,
    "Upsert timesheet": 9,
    "Delete timesheet": 3,
    "Create alert": 6,
    "Ingest reading": 4,
}


@pytest.fixture
def list_queries(client):
    """Sends a request and returns the execution context of each of its statements."""
    contexts = []

    def record_context(_connection, _cursor, _statement, _parameters, context, _executemany):
        contexts.append(context)

    async def list_request_queries(request):
        contexts.clear()
        response = await client.send(request)
        assert response.is_success, f"{request}: {response.text}"
        return list(contexts)

    event.listen(Engine, "before_cursor_execute", record_context)
    yield list_request_queries
    event.remove(Engine, "before_cursor_execute", record_context)


@pytest.mark.parametrize("size", [FEW_ROWS, MANY_ROWS], ids=["few rows", "many rows"])
async def test_query_counts_do_not_depend_on_row_count(size, settings, list_queries):
    generate_company(settings.database_url, size)

    query_counts = {}
    for scenario in SCENARIOS:
        [request] = await build_requests(scenario, settings, 1)
        query_counts[scenario.name] = len(await list_queries(request))

    assert query_counts == EXPECTED_QUERY_COUNTS


async def test_query_counts_do_not_depend_on_batch_size(settings, list_queries):
    generate_company(settings.database_url, MANY_ROWS)

    query_counts = {}
    for scenario in filter(lambda scenario: scenario.body, INTEGRATION_WRITES):
        requests = await build_requests(scenario, settings, MANY_ROWS.site_count)
        query_counts[scenario.name] = len(await list_queries(merge_batches(requests)))

    assert query_counts == {name: EXPECTED_QUERY_COUNTS[name] for name in query_counts}


async def test_every_statement_is_cacheable(settings, list_queries):
    generate_company(settings.database_url, FEW_ROWS)

    queries = []
    for scenario in SCENARIOS:
        [request] = await build_requests(scenario, settings, 1)
        queries += await list_queries(request)

    uncached_statements = [query.statement for query in queries if not query.compiled.cache_key]
    assert [statement for statement in uncached_statements if "SAVEPOINT" not in statement] == []


def test_every_endpoint_has_a_scenario(app):
    paths = app.openapi()["paths"]
    endpoints = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    covered_endpoints = {remove_parameters(scenario.request_line) for scenario in SCENARIOS}

    assert covered_endpoints == set(map(remove_parameters, endpoints))


def remove_parameters(request_line):
    return re.sub(r"\?.*|(?<=\{)\w+", "", request_line)
