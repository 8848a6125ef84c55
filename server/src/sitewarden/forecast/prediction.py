"""The forecast method, free of I/O so that the backtest runs the same code.

An hour is identified by its index, the number of hours since the Unix epoch.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from math import exp
from statistics import fmean, median
from typing import NamedTuple

from sitewarden.sensors.metrics import METRICS
from sitewarden.sensors.models import Metric

SECONDS_PER_HOUR = 3600
HOURS_PER_DAY = 24
FORECAST_HOUR_COUNT = 24
HISTORY_HOUR_COUNT = 14 * HOURS_PER_DAY
PROFILE_SMOOTHING_OFFSETS = (-2, -1, 0, 1, 2)
# Nearer sources get the weight of this distance, so that none has an unbounded weight.
MIN_WEIGHTING_DISTANCE_KM = 1

# The time in which a deviation from the usual value falls to 1/e. Noise is local to a site.
DECAY_HOURS = {Metric.TEMP: 36, Metric.PM25: 36, Metric.WIND: 9, Metric.HUMIDITY: 36}
FORECAST_METRICS = list(DECAY_HOURS)


class Source(NamedTuple):
    """A sensor at another site. `hourly_means` maps at least one hour index to a value."""

    distance_km: float
    hourly_means: Mapping[int, float]


def get_hour_index(time: datetime) -> int:
    return int(time.timestamp() // SECONDS_PER_HOUR)


def predict_values(metric: Metric, sources: Sequence[Source], start_hour: int) -> dict[int, float]:
    """Maps each hour index from `start_hour` to the `sources`' value, weighted by nearness."""
    hours = range(start_hour, start_hour + FORECAST_HOUR_COUNT)
    predictions = [_extrapolate_source(source, hours, DECAY_HOURS[metric]) for source in sources]
    weights = [1 / max(source.distance_km, MIN_WEIGHTING_DISTANCE_KM) for source in sources]
    # Work at one site raises its dust many times over, which a mean would spread to the others.
    combine_values = _compute_weighted_median if metric == Metric.PM25 else fmean
    return {
        hour: _clamp_value(
            metric, combine_values([values[hour] for values in predictions], weights)
        )
        for hour in hours
    }


def _extrapolate_source(source: Source, hours: range, decay_hours: float) -> dict[int, float]:
    """Returns each hour's usual value plus the decayed deviation of the newest measured hour."""
    profile = _compute_daily_profile(source.hourly_means)
    newest_hour = max(source.hourly_means)
    deviation = source.hourly_means[newest_hour] - profile[newest_hour % HOURS_PER_DAY]
    return {
        hour: profile[hour % HOURS_PER_DAY]
        + deviation * exp(-abs(hour - newest_hour) / decay_hours)
        for hour in hours
    }


def _compute_daily_profile(hourly_means: Mapping[int, float]) -> list[float]:
    """Returns the smoothed median by hour of day. An unmeasured hour gets the overall median."""
    samples: defaultdict[int, list[float]] = defaultdict(list)
    for hour, value in hourly_means.items():
        samples[hour % HOURS_PER_DAY].append(value)
    medians = [median(samples[hour] or hourly_means.values()) for hour in range(HOURS_PER_DAY)]
    return [
        fmean([medians[(hour + offset) % HOURS_PER_DAY] for offset in PROFILE_SMOOTHING_OFFSETS])
        for hour in range(HOURS_PER_DAY)
    ]


def _compute_weighted_median(values: Sequence[float], weights: Sequence[float]) -> float:
    """Returns the weighted mean of one or two `values`, among which no outlier can be told."""
    if len(values) <= 2:
        return fmean(values, weights)
    return min(values, key=lambda value: fmean([abs(value - other) for other in values], weights))


def _clamp_value(metric: Metric, value: float) -> float:
    return min(max(value, METRICS[metric].minimum), METRICS[metric].maximum)
