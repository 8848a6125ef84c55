import math

import pytest

from benchmarks.forecast_backtest import compute_errors
from sitewarden.forecast.prediction import DECAY_HOURS, HISTORY_HOUR_COUNT, Source, predict_values
from sitewarden.sensors.models import Metric

START_HOUR = HISTORY_HOUR_COUNT


def build_history(daily_values):
    return {hour: daily_values[hour % len(daily_values)] for hour in range(START_HOUR)}


def test_regular_day_repeats():
    history = build_history([10] * 12 + [20] * 12)

    values = predict_values(Metric.TEMP, [Source(1, history)], START_HOUR)

    assert values[START_HOUR + 18] - values[START_HOUR + 6] == pytest.approx(10, abs=1)


def test_current_deviation_decays():
    history = build_history([3]) | {START_HOUR: 13}

    values = predict_values(Metric.WIND, [Source(1, history)], START_HOUR)

    assert values[START_HOUR] == pytest.approx(13)
    assert values[START_HOUR + DECAY_HOURS[Metric.WIND]] == pytest.approx(3 + 10 / math.e)


def test_past_spike_does_not_recur():
    history = build_history([10]) | {START_HOUR - 20: 900}

    values = predict_values(Metric.PM25, [Source(1, history)], START_HOUR)

    assert max(values.values()) == pytest.approx(10)


def test_nearer_source_has_more_weight():
    sources = [Source(10, build_history([10])), Source(30, build_history([30]))]

    assert predict_values(Metric.TEMP, sources, START_HOUR)[START_HOUR] == pytest.approx(15)


def test_dust_at_one_of_three_sites_does_not_spread():
    sources = [Source(1, build_history([value])) for value in (10, 12, 130)]

    assert predict_values(Metric.PM25, sources, START_HOUR)[START_HOUR] == pytest.approx(12)


def test_values_stay_physically_possible():
    history = build_history([50] * 12 + [95] * 12) | {START_HOUR + 3: 100}

    values = predict_values(Metric.HUMIDITY, [Source(0, history)], START_HOUR + 3)

    assert max(values.values()) == 100


def test_backtest_sees_no_value_from_forecast_period():
    station = build_history([10]) | {START_HOUR: 30, START_HOUR + 1: 30}

    errors = list(compute_errors(Metric.TEMP, station, [station]))

    assert errors == [(20, 20), (20, 20)]
