from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI
from pydantic import create_model

from sitewarden.realtime.events import EventName, EventSource


def document_live_events(app: FastAPI, event_sources: Mapping[EventName, EventSource]) -> None:
    """Adds the `LiveEvents` schema, from which the app generates its payload types."""
    fields: dict[str, Any] = {
        name.value: source.payload_type for name, source in event_sources.items()
    }

    @app.webhooks.get("live-events", response_model=create_model("LiveEvents", **fields))
    def describe_live_events() -> None:
        """The payload of each Socket.IO event, by event name. This is not an HTTP request."""
