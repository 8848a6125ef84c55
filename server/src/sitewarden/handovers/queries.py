from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import (
    Subquery,
    Uuid,
    bindparam,
    desc,
    func,
    or_,
    select,
    true,
    union,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sitewarden.access.table import Caller, Permission
from sitewarden.database import RowValues, fetch_row, fetch_rows, match_any, match_selected
from sitewarden.devices.models import Device
from sitewarden.devices.readers import (
    build_caller_parameters,
    is_storekeeper,
    match_readable,
    select_colleagues,
)
from sitewarden.devices.subqueries import select_user_field
from sitewarden.errors import NotFoundError
from sitewarden.handovers.models import IS_PENDING, HandoverRequest, HandoverState
from sitewarden.handovers.schemas import (
    HandoverAction,
    HandoverDirection,
    HandoverListQuery,
    HandoverPayload,
    HandoverResponse,
)
from sitewarden.pagination import ROW_LIMIT, AnySelect, Keyset, Page
from sitewarden.users.models import User
from sitewarden.users.queries import build_user_summary, list_summary_columns
from sitewarden.users.schemas import UserSummary

HANDOVER_KEYSET = Keyset(HandoverRequest.created_at, HandoverRequest.id, descending=True)

Requester = aliased(User)
Recipient = aliased(User)

# A request's parties are its requester and its recipient.
PARTY_COLUMNS = (HandoverRequest.from_user_id, HandoverRequest.to_user_id)
DECIDERS = select_colleagues(Permission.DECIDE_HANDOVERS)
HANDOVER_READERS = union_all(
    *(
        select(HandoverRequest.id.label("record_id"), party.label("user_id"))
        for party in PARTY_COLUMNS
    ),
    *(
        select(HandoverRequest.id, DECIDERS.c.user_id).where(DECIDERS.c.colleague_id == party)
        for party in PARTY_COLUMNS
    ),
).subquery()

CALLER_ID = bindparam("user_id", type_=Uuid)
DECIDABLE_PARTY_IDS = select(DECIDERS.c.colleague_id).where(DECIDERS.c.user_id == CALLER_ID)
READABLE_PARTIES = union(select(CALLER_ID.label("id")), DECIDABLE_PARTY_IDS).cte("readable_parties")
DIRECTION_CONDITIONS = {
    HandoverDirection.INCOMING: HandoverRequest.from_user_id != CALLER_ID,
    HandoverDirection.OUTGOING: HandoverRequest.from_user_id == CALLER_ID,
}

SELECT_PAYLOADS = (
    select(
        HandoverRequest.__table__,
        Device.name.label("device_name"),
        Device.type.label("device_type"),
        Device.asset_tag,
        *list_summary_columns(Requester, "requester_"),
        *list_summary_columns(Recipient, "recipient_"),
        select_user_field(HandoverRequest.decided_by).label("decided_by_name"),
    )
    .join_from(HandoverRequest, Device)
    .join(Requester, Requester.id == HandoverRequest.from_user_id)
    .join(Recipient, Recipient.id == HandoverRequest.to_user_id)
)
SELECT_HANDOVERS = SELECT_PAYLOADS.add_columns(
    or_(*(party.in_(DECIDABLE_PARTY_IDS) for party in PARTY_COLUMNS)).label("is_site_decider")
)
SELECT_HANDOVER = SELECT_HANDOVERS.where(
    HandoverRequest.id == bindparam("record_id"), match_readable(HANDOVER_READERS)
)
SELECT_PENDING_COUNT = select(func.count()).where(IS_PENDING)
SELECT_READABLE_PENDING_COUNT = SELECT_PENDING_COUNT.where(
    or_(*(match_selected(party, select(READABLE_PARTIES)) for party in PARTY_COLUMNS))
)


class HandoverNotFoundError(NotFoundError):
    def __init__(self, handover_id: UUID) -> None:
        super().__init__(f"Request {handover_id} does not exist or is not visible to the caller.")


async def list_handovers(
    session: AsyncSession, caller: Caller, query: HandoverListQuery
) -> Page[HandoverResponse]:
    statement = _build_page_statement(
        direction=query.direction,
        state=query.state,
        decided=query.decided,
        can_read_all=is_storekeeper(caller),
        has_cursor=bool(query.cursor),
    )
    return await HANDOVER_KEYSET.fetch_page(
        session,
        statement,
        query,
        parameters={"user_id": caller.id},
        build_item=lambda row: _build_handover(row, caller),
    )


async def get_handover(
    session: AsyncSession, caller: Caller, handover_id: UUID
) -> HandoverResponse:
    parameters = {"record_id": handover_id, **build_caller_parameters(caller)}
    row = await fetch_row(session, SELECT_HANDOVER, parameters)
    if row is None:
        raise HandoverNotFoundError(handover_id)
    return _build_handover(row, caller)


async def count_pending_handovers(session: AsyncSession, caller: Caller) -> int:
    statement = SELECT_PENDING_COUNT if is_storekeeper(caller) else SELECT_READABLE_PENDING_COUNT
    return (await session.execute(statement, {"user_id": caller.id})).scalar_one()


async def load_handover_payloads(
    session: AsyncSession, handover_ids: Sequence[UUID]
) -> list[HandoverPayload]:
    rows = await fetch_rows(
        session, SELECT_PAYLOADS.where(match_any(HandoverRequest.id, handover_ids))
    )
    return [HandoverPayload.from_row(row, **_build_parties(row)) for row in rows]


@cache
def _build_page_statement(
    *,
    direction: HandoverDirection | None,
    state: HandoverState | None,
    decided: bool,
    can_read_all: bool,
    has_cursor: bool,
) -> AnySelect:
    keys = select(HandoverRequest.id, HandoverRequest.created_at)
    if direction:
        keys = keys.where(DIRECTION_CONDITIONS[direction])
    if state == HandoverState.PENDING:
        # A comparison of `state` could not use the partial indexes.
        keys = keys.where(IS_PENDING)
    elif state:
        keys = keys.where(HandoverRequest.state == state)
    if decided:
        keys = keys.where(~IS_PENDING)
    keys = HANDOVER_KEYSET.paginate_statement(keys, has_cursor=has_cursor)

    page_keys = keys.subquery() if can_read_all else _merge_party_pages(keys)
    page = SELECT_HANDOVERS.join(page_keys, page_keys.c.id == HandoverRequest.id)
    return page.order_by(page_keys.c.created_at.desc(), page_keys.c.id.desc())


def _merge_party_pages(keys: AnySelect) -> Subquery:
    """Merges one index-ordered page of `keys` per readable party, so no history is sorted."""
    party_pages = [
        keys.where(party == READABLE_PARTIES.c.id).correlate(READABLE_PARTIES).lateral()
        for party in PARTY_COLUMNS
    ]
    return (
        union(*(select(page).join_from(READABLE_PARTIES, page, true()) for page in party_pages))
        .order_by(desc("created_at"), desc("id"))
        .limit(ROW_LIMIT)
        .subquery()
    )


def _build_parties(row: RowValues) -> dict[str, UserSummary]:
    return {
        "from_user": build_user_summary(row, "requester_"),
        "to_user": build_user_summary(row, "recipient_"),
    }


def _build_handover(row: RowValues, caller: Caller) -> HandoverResponse:
    actions: list[HandoverAction] = []
    if row["state"] == HandoverState.PENDING:
        if is_storekeeper(caller) or row["is_site_decider"]:
            actions += [HandoverAction.APPROVE, HandoverAction.REJECT]
        if row["from_user_id"] == caller.id:
            actions.append(HandoverAction.CANCEL)
    return HandoverResponse.from_row(row, **_build_parties(row), allowed_actions=actions)
