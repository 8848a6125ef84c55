from sitewarden.schemas import RequestModel
from sitewarden.sites.schemas import Latitude, Longitude


class LocationRequest(RequestModel):
    lat: Latitude
    lng: Longitude
