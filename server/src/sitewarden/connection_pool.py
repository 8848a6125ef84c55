import asyncio
from functools import cached_property

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection, exc
from sqlalchemy.util import await_


class FairQueuePool(AsyncAdaptedQueuePool):
    """Hands out connections in request order.

    The base class lets a new caller take a returned connection first, and moves the waiting caller
    to the end of the queue. Under sustained load, some callers then starve until they time out.
    """

    @cached_property
    def _checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    def connect(self) -> PoolProxiedConnection:
        await_(self._acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self._checkout_lock.release()

    async def _acquire_checkout_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self._checkout_lock.acquire()
        except TimeoutError:
            raise exc.TimeoutError(f"No connection was free for {self.timeout()} s.") from None
