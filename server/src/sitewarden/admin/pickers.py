"""Searchable choices, loaded on demand so that no page lists every site or user."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypedDict

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select
from sqlalchemy.orm import InstrumentedAttribute
from starlette.requests import Request

from sitewarden.admin.web import begin_transaction
from sitewarden.database import match_any
from sitewarden.sites.models import Site
from sitewarden.users.models import User

OPTION_PAGE_SIZE = 50


class Option(TypedDict):
    """An option in Select2's format. `id` is the record's external id."""

    id: str
    text: str


@dataclass(frozen=True)
class Picker:
    name: str
    external_id: InstrumentedAttribute[str]
    label: SQLColumnExpression[str]

    async def search_options(self, request: Request, term: str, page: int) -> list[Option]:
        condition = or_(self.label.icontains(term, autoescape=True), self.external_id == term)
        offset = (page - 1) * OPTION_PAGE_SIZE
        return await self._fetch_options(request, condition, offset=offset, limit=OPTION_PAGE_SIZE)

    async def load_options(self, request: Request, external_ids: Sequence[str]) -> list[Option]:
        condition = match_any(self.external_id, external_ids)
        return await self._fetch_options(request, condition, offset=0, limit=len(external_ids))

    async def _fetch_options(
        self, request: Request, condition: ColumnElement[bool], *, offset: int, limit: int
    ) -> list[Option]:
        statement = (
            select(self.external_id, self.label)
            .where(condition)
            .order_by(self.label, self.external_id)
            .offset(offset)
            .limit(limit)
        )
        async with begin_transaction(request) as session:
            rows = await session.execute(statement)
        return [Option(id=external_id, text=label) for external_id, label in rows]


SITE_PICKER = Picker("sites", Site.external_id, Site.name)
USER_PICKER = Picker("users", User.external_id, User.display_name + " · " + User.email)

PICKERS = {picker.name: picker for picker in (SITE_PICKER, USER_PICKER)}
