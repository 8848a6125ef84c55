"""The Socket.IO server of one worker."""

from collections import defaultdict
from collections.abc import Mapping
from typing import Any

import socketio
from pydantic import TypeAdapter
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from sitewarden.access.table import Caller
from sitewarden.auth.sessions import authenticate_caller, filter_valid_session_ids
from sitewarden.config import Settings
from sitewarden.database import SessionFactory
from sitewarden.errors import DomainError, ServiceUnavailableError
from sitewarden.realtime.events import EventName, EventSource, Notification


class SocketGateway:
    def __init__(
        self,
        settings: Settings,
        session_factory: SessionFactory,
        event_sources: Mapping[EventName, EventSource],
    ) -> None:
        self._settings = settings
        self._session_factory = session_factory
        self._event_sources = event_sources
        self._payload_adapters = {
            name: TypeAdapter(source.payload_type) for name, source in event_sources.items()
        }
        self._callers_by_socket_id: dict[str, Caller] = {}
        self._is_accepting = False
        # Polling needs sticky sessions. The origin check is off because no cookie authenticates.
        self._server = socketio.AsyncServer(
            async_mode="asgi", transports=["websocket"], cors_allowed_origins=[]
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)

    def accept_sockets(self) -> None:
        self._is_accepting = True

    async def drop_sockets(self) -> None:
        """Disconnects every socket and refuses new ones until `accept_sockets` is called."""
        self._is_accepting = False
        for socket_id in list(self._callers_by_socket_id):
            await self._server.disconnect(socket_id)

    async def emit_events(self, notification: Notification) -> None:
        if not self._callers_by_socket_id:
            return
        source = self._event_sources[notification.name]
        async with self._session_factory() as session:
            deliveries = await source.load_deliveries(session, notification.record_ids)
            user_ids = {user_id for delivery in deliveries for user_id in delivery.user_ids}
            recipients = {
                socket_id: caller
                for socket_id, caller in self._callers_by_socket_id.items()
                if caller.id in user_ids
            }
            valid_session_ids = await filter_valid_session_ids(
                session, [caller.auth_session_id for caller in recipients.values()]
            )

        socket_ids_by_user_id = defaultdict(list)
        for socket_id, caller in recipients.items():
            if caller.auth_session_id in valid_session_ids:
                socket_ids_by_user_id[caller.id].append(socket_id)
            else:
                await self._server.disconnect(socket_id)
        for payload, audience in deliveries:
            socket_ids = [key for user_id in audience for key in socket_ids_by_user_id[user_id]]
            # An empty `to` would broadcast to every socket.
            if socket_ids:
                data = self._payload_adapters[notification.name].dump_python(payload, mode="json")
                await self._server.emit(notification.name.value, data, to=socket_ids)

    async def _handle_connect(self, socket_id: str, _environ: object, auth: Any = None) -> None:
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            async with self._session_factory() as session:
                caller = await authenticate_caller(session, self._settings, token)
        except DomainError as error:
            raise SocketRefusedError(error.code) from error
        except SQLAlchemyError as error:
            raise SocketRefusedError(ServiceUnavailableError.code) from error
        if not self._is_accepting:
            raise SocketRefusedError(ServiceUnavailableError.code)
        self._callers_by_socket_id[socket_id] = caller

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        self._callers_by_socket_id.pop(socket_id, None)
