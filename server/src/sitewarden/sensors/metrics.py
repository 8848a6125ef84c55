from enum import StrEnum, auto

from sitewarden.sensors.models import Metric

UNITS = {
    Metric.NOISE: "dB",
    Metric.PM25: "µg/m³",
    Metric.TEMP: "°C",
    Metric.HUMIDITY: "%",
    Metric.WIND: "m/s",
}


class ReadingLevel(StrEnum):
    NORMAL = auto()
    WARNING = auto()
    CRITICAL = auto()


def get_reading_level(
    value: float, warning_threshold: float | None, critical_threshold: float | None
) -> ReadingLevel:
    if critical_threshold is not None and value >= critical_threshold:
        return ReadingLevel.CRITICAL
    if warning_threshold is not None and value >= warning_threshold:
        return ReadingLevel.WARNING
    return ReadingLevel.NORMAL
