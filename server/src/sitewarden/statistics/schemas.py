from datetime import date
from enum import StrEnum
from uuid import UUID

from sitewarden.devices.schemas import DeviceCounts
from sitewarden.schemas import QueryModel, ResponseModel
from sitewarden.timesheets.schemas import HourTotals


class StatisticsPeriod(StrEnum):
    TODAY = "today"
    SEVEN_DAYS = "7d"
    THIRTY_DAYS = "30d"


class StatisticsQuery(QueryModel):
    site_id: UUID
    period: StatisticsPeriod


class TradeHeadcount(ResponseModel):
    trade: str
    count: int


class StatisticsResponse(HourTotals):
    """`equipmentByStatus` is the current state, whatever the period."""

    first_date: date
    last_date: date
    headcount_by_trade: list[TradeHeadcount]
    equipment_by_status: DeviceCounts
