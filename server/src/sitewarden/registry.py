"""What each domain contributes to the application."""

from sitewarden.alerts.events import ALERT_EVENT_SOURCE
from sitewarden.alerts.router import router as alerts_router
from sitewarden.auth.router import router as auth_router
from sitewarden.devices.events import DEVICE_DELETION_EVENT_SOURCE, DEVICE_EVENT_SOURCE
from sitewarden.devices.router import router as devices_router
from sitewarden.diary.router import router as diary_router
from sitewarden.documents.router import router as documents_router
from sitewarden.forecast.router import router as forecast_router
from sitewarden.handovers.events import HANDOVER_EVENT_SOURCE
from sitewarden.handovers.router import router as handovers_router
from sitewarden.health.router import router as health_router
from sitewarden.locations.router import router as locations_router
from sitewarden.media.router import router as media_router
from sitewarden.presence.router import router as presence_router
from sitewarden.profile.router import router as profile_router
from sitewarden.realtime.events import EventName
from sitewarden.sensors.events import READING_EVENT_SOURCE
from sitewarden.sensors.router import router as sensors_router
from sitewarden.sites.events import SITE_EVENT_SOURCE
from sitewarden.sites.router import router as sites_router
from sitewarden.statistics.router import router as statistics_router
from sitewarden.timesheets.router import router as timesheets_router
from sitewarden.updates.events import COMMENT_EVENT_SOURCE, UPDATE_EVENT_SOURCE
from sitewarden.updates.router import router as updates_router
from sitewarden.users.events import USER_EVENT_SOURCE
from sitewarden.users.router import router as users_router

# A request is matched against them in order, so the most requested ones come first.
ROUTERS = [
    sites_router,
    alerts_router,
    devices_router,
    auth_router,
    handovers_router,
    documents_router,
    diary_router,
    forecast_router,
    health_router,
    locations_router,
    media_router,
    presence_router,
    profile_router,
    sensors_router,
    statistics_router,
    timesheets_router,
    updates_router,
    users_router,
]

EVENT_SOURCES = {
    EventName.ALERT_NEW: ALERT_EVENT_SOURCE,
    EventName.ALERT_UPDATED: ALERT_EVENT_SOURCE,
    EventName.COMMENT_NEW: COMMENT_EVENT_SOURCE,
    EventName.DEVICE_DELETED: DEVICE_DELETION_EVENT_SOURCE,
    EventName.DEVICE_UPDATED: DEVICE_EVENT_SOURCE,
    EventName.HANDOVER_UPDATED: HANDOVER_EVENT_SOURCE,
    EventName.READING_NEW: READING_EVENT_SOURCE,
    EventName.SITE_UPDATED: SITE_EVENT_SOURCE,
    EventName.UPDATE_NEW: UPDATE_EVENT_SOURCE,
    EventName.USER_UPDATED: USER_EVENT_SOURCE,
}
