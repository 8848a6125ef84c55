from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum, auto

from sitewarden.sensors.models import Metric

STALE_READING_AGE = timedelta(minutes=30)


@dataclass(frozen=True)
class MetricDefinition:
    """Values outside `minimum` to `maximum` are physically impossible on a worksite."""

    label: str
    unit: str
    minimum: float
    maximum: float
    default_warning_threshold: float | None = None
    default_critical_threshold: float | None = None

    def is_possible_value(self, value: float) -> bool:
        return self.minimum <= value <= self.maximum


METRICS = {
    Metric.NOISE: MetricDefinition("Noise", "dB", 0, 194, 80, 85),
    Metric.PM25: MetricDefinition("PM2.5", "µg/m³", 0, 50_000, 35.5, 125.5),
    Metric.TEMP: MetricDefinition("Temperature", "°C", -90, 100, 32, 38),
    Metric.HUMIDITY: MetricDefinition("Humidity", "%", 0, 100),
    Metric.WIND: MetricDefinition("Wind", "m/s", 0, 120, 9, 12.5),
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
