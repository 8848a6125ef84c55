from enum import StrEnum, auto

from sitewarden.schemas import ResponseModel, ShortText

MediaPath = ShortText


class MediaSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class UploadResponse(ResponseModel):
    path: str
