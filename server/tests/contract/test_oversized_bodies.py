import pytest

from sitewarden.main import MAX_JSON_BODY_BYTES
from sitewarden.media.router import MAX_UPLOAD_BYTES
from tests.support.responses import get_error

CHUNK_BYTES = 1024 * 1024
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'


class EndlessBody:
    def __init__(self, prefix):
        self._prefix = prefix
        self.sent_bytes = 0

    async def __aiter__(self):
        yield self._prefix
        while True:
            self.sent_bytes += CHUNK_BYTES
            yield b"a" * CHUNK_BYTES


@pytest.mark.parametrize("length_header", [{}, {"Content-Length": str(2**40)}])
@pytest.mark.parametrize(
    ("path", "content_type", "prefix", "max_bytes"),
    [
        ("/auth/start", "application/json", b'{"email": "', MAX_JSON_BODY_BYTES),
        ("/media", "multipart/form-data; boundary=b", FILE_PART_HEADER, MAX_UPLOAD_BYTES),
    ],
    ids=["json", "upload"],
)
async def test_endless_body_is_rejected_at_the_limit(
    client, worker_headers, length_header, path, content_type, prefix, max_bytes
):
    body = EndlessBody(prefix)
    headers = worker_headers | length_header | {"Content-Type": content_type}

    response = await client.post(path, content=body, headers=headers)

    assert get_error(response) == (413, "content_too_large")
    assert body.sent_bytes <= max_bytes + CHUNK_BYTES


async def test_many_unknown_fields_get_short_error(client):
    body = dict.fromkeys(map(str, range(10_000)), 0)

    response = await client.post("/auth/start", json=body)

    assert response.is_client_error
    assert len(response.content) < 1000
