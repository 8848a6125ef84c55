from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.table import Caller
from sitewarden.config import Settings
from sitewarden.locations.service import delete_user_locations
from sitewarden.media.service import delete_unreferenced_media, lock_own_uploads
from sitewarden.notifications.service import set_push_token
from sitewarden.profile.schemas import UpdateProfileRequest
from sitewarden.users.models import User


async def update_profile(
    session: AsyncSession, settings: Settings, caller: Caller, changes: UpdateProfileRequest
) -> None:
    user = await session.get_one(User, caller.id, with_for_update={"key_share": True})
    if "phone" in changes.model_fields_set:
        user.phone = changes.phone
    if "photo_path" in changes.model_fields_set:
        await _replace_photo(session, settings, user, changes.photo_path)
    if "share_location" in changes.model_fields_set:
        user.share_location = changes.share_location
        if not changes.share_location:
            await delete_user_locations(session, user.id)
    if "push_token" in changes.model_fields_set:
        await set_push_token(session, caller, changes.push_token)


async def _replace_photo(
    session: AsyncSession, settings: Settings, user: User, photo_path: str | None
) -> None:
    if photo_path:
        await lock_own_uploads(session, user.id, [photo_path], images_only=True)
    previous_path, user.photo_path = user.photo_path, photo_path
    if previous_path:
        await delete_unreferenced_media(session, settings, [previous_path])
