from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sitewarden.media.schemas import MediaPath
from sitewarden.schemas import RequestModel, RowModel, Text
from sitewarden.updates.models import UpdateCategory
from sitewarden.users.schemas import UserSummary


class CreateUpdateRequest(RequestModel):
    id: UUID | None = None
    category: UpdateCategory
    text: Annotated[Text, Field(min_length=1, max_length=2000)]
    photo_paths: list[MediaPath] = Field(default_factory=list, max_length=6)


class CreateCommentRequest(RequestModel):
    id: UUID | None = None
    text: Annotated[Text, Field(min_length=1, max_length=500)]


@dataclass
class UpdateResponse(RowModel):
    id: UUID
    site_id: UUID
    site_name: str
    site_timezone: str
    author_id: UUID
    author: UserSummary
    category: UpdateCategory
    text: str
    photo_paths: list[str]
    comment_count: int
    created_at: datetime
    # "pending" and "failed" exist only in the app's queue.
    sync_state: Literal["sent"]


@dataclass
class CommentResponse(RowModel):
    id: UUID
    update_id: UUID
    author_id: UUID
    author: UserSummary
    text: str
    created_at: datetime


@dataclass
class CommentPayload(CommentResponse):
    """A new comment, with what a client needs to update its cached copy of the post."""

    site_id: UUID
    comment_count: int
