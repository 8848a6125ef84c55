from functools import cache
from typing import Any

from sqlalchemy import Label, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.database import RowValues, match_selected
from sitewarden.pagination import AnySelect, Keyset, Page
from sitewarden.search import select_matches
from sitewarden.users.models import User
from sitewarden.users.schemas import UserListQuery, UserSummary

USER_KEYSET = Keyset(User.display_name, User.id)


def build_photo_url(photo_path: str | None) -> str | None:
    return f"/media/{photo_path}" if photo_path else None


def list_summary_columns(user: type[User], prefix: str = "") -> list[Label[Any]]:
    """Returns the columns that `build_user_summary` reads. `user` may be an alias of `User`."""
    columns = (user.id, user.display_name, user.trade, user.photo_path)
    return [column.label(f"{prefix}{column.key}") for column in columns]


def build_user_summary(row: RowValues, prefix: str = "") -> UserSummary:
    return UserSummary(
        id=row[f"{prefix}id"],
        display_name=row[f"{prefix}display_name"],
        trade=row[f"{prefix}trade"],
        photo_url=build_photo_url(row[f"{prefix}photo_path"]),
    )


async def list_active_users(session: AsyncSession, query: UserListQuery) -> Page[UserSummary]:
    statement = _build_page_statement(has_search=bool(query.search), has_cursor=bool(query.cursor))
    return await USER_KEYSET.fetch_page(
        session,
        statement,
        query,
        parameters={"search": query.search},
        build_item=build_user_summary,
    )


@cache
def _build_page_statement(*, has_search: bool, has_cursor: bool) -> AnySelect:
    """Finds the page's ids in the index, then reads only those users."""
    keys = USER_KEYSET.paginate_statement(
        select(User.display_name, User.id).where(User.active), has_cursor=has_cursor
    )
    page_keys = select_matches(keys, User.search_text) if has_search else keys.subquery()
    page = select(*list_summary_columns(User)).where(
        match_selected(User.id, select(page_keys.c.id))
    )
    return page.order_by(User.display_name, User.id)
