"""Every column that references a file, and who may read the file through it.

The uploader may always read a file. A file that no listed column references gets deleted.
"""

from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, bindparam, exists, or_, true
from sqlalchemy.orm import InstrumentedAttribute

from sitewarden.access.table import ACCESS_TABLE, Permission
from sitewarden.documents.models import ProfileDocument
from sitewarden.media.models import MediaFile
from sitewarden.sites.models import Site, SiteAssignment
from sitewarden.updates.models import Update, UpdatePhoto
from sitewarden.users.models import User

CALLER_ID = bindparam("user_id", type_=User.id.type)
CALLER_ROLE = bindparam("role", type_=User.role.type)
UPDATES_RULE = ACCESS_TABLE[Permission.USE_UPDATES]


class MediaReference(NamedTuple):
    column: InstrumentedAttribute[str | None]
    is_readable: ColumnElement[bool]


MEDIA_REFERENCES = [
    # An avatar: every signed-in user.
    MediaReference(User.photo_path, true()),
    # A document: its owner alone.
    MediaReference(ProfileDocument.path, ProfileDocument.user_id == CALLER_ID),
    # A post's photo: the users who may read the updates of its site.
    MediaReference(
        UpdatePhoto.path,
        exists().where(
            Update.id == UpdatePhoto.update_id,
            Site.id == Update.site_id,
            SiteAssignment.site_id == Update.site_id,
            SiteAssignment.user_id == CALLER_ID,
            Site.features.contains([UPDATES_RULE.feature]),
            CALLER_ROLE.in_(UPDATES_RULE.roles),
        ),
    ),
]

IS_UNREFERENCED = and_(
    *(~exists().where(column == MediaFile.path) for column, _ in MEDIA_REFERENCES)
)
IS_READABLE = or_(
    MediaFile.uploader_id == CALLER_ID,
    *(
        exists().where(column == MediaFile.path, is_readable)
        for column, is_readable in MEDIA_REFERENCES
    ),
)
