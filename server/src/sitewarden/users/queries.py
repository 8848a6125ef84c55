from typing import Any

from sqlalchemy import Label, RowMapping, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.pagination import Keyset, Page
from sitewarden.users.models import User
from sitewarden.users.schemas import UserListQuery, UserSummary

USER_KEYSET = Keyset(User.display_name, User.id)


def build_photo_url(photo_path: str | None) -> str | None:
    return f"/media/{photo_path}" if photo_path else None


def list_summary_columns(user: type[User], prefix: str = "") -> list[Label[Any]]:
    """Returns the columns that `build_user_summary` reads. `user` may be an alias of `User`."""
    columns = (user.id, user.display_name, user.trade, user.photo_path)
    return [column.label(f"{prefix}{column.key}") for column in columns]


def build_user_summary(row: RowMapping, prefix: str = "") -> UserSummary:
    return UserSummary(
        id=row[f"{prefix}id"],
        display_name=row[f"{prefix}display_name"],
        trade=row[f"{prefix}trade"],
        photo_url=build_photo_url(row[f"{prefix}photo_path"]),
    )


async def list_active_users(session: AsyncSession, query: UserListQuery) -> Page[UserSummary]:
    statement = select(*list_summary_columns(User)).where(User.active)
    if query.search:
        statement = statement.where(
            or_(
                User.display_name.icontains(query.search, autoescape=True),
                User.trade.icontains(query.search, autoescape=True),
            )
        )
    statement = USER_KEYSET.paginate_statement(statement, has_cursor=bool(query.cursor))
    return await USER_KEYSET.fetch_page(
        session, statement, query, parameters={}, build_item=build_user_summary
    )
