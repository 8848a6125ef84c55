"""Sliding-window limits per email address, kept in PostgreSQL so that all workers share them."""

from datetime import datetime, timedelta
from typing import NamedTuple, TypeVar

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.clock import get_current_time
from sitewarden.database import Base
from sitewarden.errors import RateLimitError

AddressState = TypeVar("AddressState", bound=Base)


class RateLimit(NamedTuple):
    description: str
    max_count: int
    window: timedelta

    def add_event(self, event_times: list[datetime]) -> list[datetime]:
        """Returns the `event_times` within the window plus now. Raises if the limit is reached."""
        now = get_current_time()
        recent_times = [event_time for event_time in event_times if event_time > now - self.window]
        if len(recent_times) >= self.max_count:
            message = f"The address has reached its limit of {self.max_count} {self.description}."
            raise RateLimitError(message, retry_after=recent_times[0] + self.window - now)
        return [*recent_times, now]


async def lock_address_state(
    session: AsyncSession, model: type[AddressState], email: str
) -> AddressState:
    """Creates the row of `email` or sets its `last_used_at`, which locks it until the commit."""
    statement = (
        insert(model)
        .values(email=email)
        .on_conflict_do_update(index_elements=["email"], set_={"last_used_at": get_current_time()})
        .returning(model)
    )
    return (await session.scalars(statement)).one()
