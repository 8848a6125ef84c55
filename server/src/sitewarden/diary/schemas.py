import datetime
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sitewarden.schemas import CalendarDate, ExternalId, RequestModel, ResponseModel, RowModel, Text

DiaryText = Annotated[Text, Field(max_length=10_000)]


class DiaryItem(RequestModel):
    site_external_id: ExternalId
    date: CalendarDate
    weather: Annotated[Text, Field(max_length=200)]
    headcount: Annotated[int, Field(ge=0, le=100_000)]
    work_done: DiaryText
    incidents: DiaryText


@dataclass
class DiaryEntryResponse(RowModel):
    id: UUID
    site_id: UUID
    date: datetime.date
    weather: str
    headcount: int
    work_done: str
    incidents: str


class DiaryDay(ResponseModel):
    site_id: UUID
    date: datetime.date
    entry: DiaryEntryResponse | None
