from dataclasses import dataclass, field

import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer

from dev.ports import LOOPBACK_HOST
from sitewarden.auth.sessions import authenticate_caller
from sitewarden.notifications.service import set_push_token


@dataclass
class PushGateway:
    url: str = ""
    response_status: int = 200
    accepted_requests: list = field(default_factory=list)

    def list_messages(self):
        return [message for request in self.accepted_requests for message in request]

    def list_texts(self):
        return [message["message"] for message in self.list_messages()]

    def list_tokens(self):
        return [token for message in self.list_messages() for token in message["tokens"]]

    async def handle_request(self, request):
        if self.response_status == 200:
            self.accepted_requests.append((await request.json())["notifications"])
        return web.json_response({}, status=self.response_status)


@pytest.fixture
async def gateway():
    """An HTTP server on the loopback interface that records requests to Gorush's endpoint."""
    gateway = PushGateway()
    application = web.Application()
    application.router.add_post("/api/push", gateway.handle_request)
    async with TestServer(application, host=LOOPBACK_HOST) as server:
        gateway.url = str(server.make_url("/"))
        yield gateway


@pytest.fixture
def register_phone(session, settings, create_tokens):
    async def sign_in_with_push_token(user, push_token="fcm:token"):
        tokens = await create_tokens(user)
        caller = await authenticate_caller(session, settings, tokens.access_token)
        await set_push_token(session, caller, push_token)
        await session.commit()
        return tokens

    return sign_in_with_push_token
