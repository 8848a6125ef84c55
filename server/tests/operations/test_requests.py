import structlog
from structlog.testing import capture_logs

from sitewarden.main import MAX_JSON_BODY_BYTES


async def test_log_line_carries_the_response_request_id(client):
    with capture_logs(processors=[structlog.contextvars.merge_contextvars]) as entries:
        response = await client.get("/health")

    assert [entry["request_id"] for entry in entries] == [response.headers["X-Request-ID"]]


async def test_log_line_omits_token_and_query_string(client, worker_headers):
    with capture_logs() as entries:
        await client.get("/users?search=confidential", headers=worker_headers)

    assert entries[0]["path"] == "/users"
    assert set(entries[0]) == {"event", "log_level", "method", "path", "status", "duration_ms"}


async def test_unknown_path_returns_error_body(client):
    assert (await client.get("/missing")).json() == {"code": "not_found", "detail": "Not Found"}


async def test_oversized_json_body_is_rejected(client):
    response = await client.post("/auth/start", json={"email": "a" * MAX_JSON_BODY_BYTES})

    assert response.status_code == 413
