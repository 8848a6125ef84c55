import pytest
from sqlalchemy import update

from sitewarden.sites.models import Feature, Site
from tests.access.expectations import EXPECTED_STATUSES, FEATURE_ROUTES
from tests.support.routes import ROUTES, build_request_template
from tests.support.scenario import Identity

SITE_RECORDS = {"site_id", "alert_id", "update_id"}
DEVICE_RECORDS = {"device_id", "handover_id"}
ALL_RECORDS = SITE_RECORDS | DEVICE_RECORDS | {"available_device_id", "document_id"}
SUPERVISOR_ROUTES = [
    route
    for route, statuses in EXPECTED_STATUSES.items()
    if statuses[Identity.SUPERVISOR] < 300 and statuses[Identity.ANONYMOUS] == 401
]


@pytest.fixture
def call_route(scenario, send_request):
    return lambda route, identity, **options: send_request(
        scenario.build_request(build_request_template(route), identity), **options
    )


def test_expectations_match_route_table():
    assert sorted(EXPECTED_STATUSES) == ROUTES


@pytest.mark.parametrize("route", ROUTES)
async def test_each_identity_gets_expected_status(call_route, route):
    statuses = {identity: (await call_route(route, identity)).status_code for identity in Identity}

    assert statuses == EXPECTED_STATUSES[route]


@pytest.mark.parametrize("feature", Feature)
async def test_disabled_feature_denies_only_its_routes(call_route, feature):
    disable_feature = update(Site).values(features=list(set(Feature) - {feature}))

    denied_routes = {
        route
        for route in SUPERVISOR_ROUTES
        if (await call_route(route, Identity.SUPERVISOR, setup=disable_feature)).is_error
    }

    assert denied_routes == FEATURE_ROUTES[feature]


@pytest.mark.parametrize(
    ("identity", "expected_records"),
    [
        (Identity.WORKER, SITE_RECORDS | DEVICE_RECORDS | {"document_id"}),
        (Identity.COLLEAGUE, SITE_RECORDS),
        (Identity.SUPERVISOR, SITE_RECORDS | DEVICE_RECORDS),
        (Identity.STOREKEEPER, SITE_RECORDS | DEVICE_RECORDS | {"available_device_id"}),
        (Identity.OTHER_SITE_SUPERVISOR, set()),
    ],
)
async def test_reads_reveal_only_visible_records(scenario, call_route, identity, expected_records):
    responses = [await call_route(route, identity) for route in ROUTES if route.startswith("GET")]

    text = "".join(response.text for response in responses if response.is_success)
    assert {name for name in ALL_RECORDS if scenario.references[name] in text} == expected_records
