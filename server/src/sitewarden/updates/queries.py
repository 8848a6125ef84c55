from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.table import Caller, Permission, assert_permission
from sitewarden.database import RowValues, fetch_rows, match_any
from sitewarden.errors import NotFoundError
from sitewarden.pagination import AnySelect, Keyset, Page, PageQuery
from sitewarden.sites.models import Site, SiteAssignment
from sitewarden.updates.models import Comment, Update, UpdatePhoto
from sitewarden.updates.schemas import CommentPayload, CommentResponse, UpdateResponse
from sitewarden.users.models import User
from sitewarden.users.queries import build_user_summary, list_summary_columns

UPDATE_KEYSET = Keyset(Update.created_at, Update.id, descending=True)
COMMENT_KEYSET = Keyset(Comment.created_at, Comment.id)

# The prefix also yields the `author_id` field of a post or comment.
AUTHOR_PREFIX = "author_"
AUTHOR_COLUMNS = list_summary_columns(User, AUTHOR_PREFIX)
PHOTO_PATHS = func.array(
    select(UpdatePhoto.path)
    .where(UpdatePhoto.update_id == Update.id)
    .order_by(UpdatePhoto.photo_index)
    .scalar_subquery()
)

SELECT_UPDATES = (
    select(
        Update.id,
        Update.site_id,
        Update.category,
        Update.text,
        Update.comment_count,
        Update.created_at,
        Site.name.label("site_name"),
        Site.timezone.label("site_timezone"),
        PHOTO_PATHS.label("photo_paths"),
        *AUTHOR_COLUMNS,
    )
    .join_from(Update, Site)
    .join_from(Update, User)
)
SELECT_COMMENTS = select(
    Comment.id, Comment.update_id, Comment.text, Comment.created_at, *AUTHOR_COLUMNS
).join_from(Comment, User)
SELECT_COMMENT_PAYLOADS = SELECT_COMMENTS.add_columns(
    Update.site_id, Update.comment_count
).join_from(Comment, Update)
SELECT_ASSIGNED_SITE_FEATURES = (
    select(Site.features)
    .join_from(Update, Site)
    .join(SiteAssignment)
    .where(Update.id == bindparam("update_id"), SiteAssignment.user_id == bindparam("user_id"))
)


async def authorize_update(session: AsyncSession, caller: Caller, update_id: UUID) -> None:
    """Raises 404 unless the post's site is assigned, and 403 if its updates are turned off."""
    parameters = {"update_id": update_id, "user_id": caller.id}
    site_features = await session.scalar(SELECT_ASSIGNED_SITE_FEATURES, parameters)
    if site_features is None:
        raise NotFoundError(f"Update {update_id} does not exist at the caller's sites.")
    assert_permission(caller.role, Permission.USE_UPDATES, site_features)


async def list_updates(
    session: AsyncSession, site_id: UUID, query: PageQuery
) -> Page[UpdateResponse]:
    statement = _build_update_page_statement(has_cursor=bool(query.cursor))
    return await UPDATE_KEYSET.fetch_page(
        session, statement, query, parameters={"site_id": site_id}, build_item=_build_update
    )


async def list_comments(
    session: AsyncSession, update_id: UUID, query: PageQuery
) -> Page[CommentResponse]:
    statement = _build_comment_page_statement(has_cursor=bool(query.cursor))
    return await COMMENT_KEYSET.fetch_page(
        session, statement, query, parameters={"update_id": update_id}, build_item=_build_comment
    )


async def load_updates(session: AsyncSession, update_ids: Sequence[UUID]) -> list[UpdateResponse]:
    statement = SELECT_UPDATES.where(match_any(Update.id, update_ids))
    return [_build_update(row) for row in await fetch_rows(session, statement)]


async def load_comment_payloads(
    session: AsyncSession, comment_ids: Sequence[UUID]
) -> list[CommentPayload]:
    statement = SELECT_COMMENT_PAYLOADS.where(match_any(Comment.id, comment_ids))
    return [
        CommentPayload.from_row(row, author=build_user_summary(row, AUTHOR_PREFIX))
        for row in await fetch_rows(session, statement)
    ]


@cache
def _build_update_page_statement(*, has_cursor: bool) -> AnySelect:
    statement = SELECT_UPDATES.where(Update.site_id == bindparam("site_id"))
    return UPDATE_KEYSET.paginate_statement(statement, has_cursor=has_cursor)


@cache
def _build_comment_page_statement(*, has_cursor: bool) -> AnySelect:
    statement = SELECT_COMMENTS.where(Comment.update_id == bindparam("update_id"))
    return COMMENT_KEYSET.paginate_statement(statement, has_cursor=has_cursor)


def _build_update(row: RowValues) -> UpdateResponse:
    return UpdateResponse.from_row(
        row, author=build_user_summary(row, AUTHOR_PREFIX), sync_state="sent"
    )


def _build_comment(row: RowValues) -> CommentResponse:
    return CommentResponse.from_row(row, author=build_user_summary(row, AUTHOR_PREFIX))
