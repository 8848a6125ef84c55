import pytest

from sitewarden.geography import Coordinates, compute_distance_meters


@pytest.mark.parametrize(
    ("start", "end", "expected_km"),
    [
        pytest.param((51.5074, -0.1278), (48.8566, 2.3522), 343.6, id="London to Paris"),
        pytest.param((0, 179.5), (0, -179.5), 111.2, id="across the antimeridian"),
        pytest.param((12, 30), (-12, -150), 20_015.1, id="antipodes"),
    ],
)
def test_distance_follows_the_great_circle(start, end, expected_km):
    distance = compute_distance_meters(Coordinates(*start), Coordinates(*end))

    assert distance / 1000 == pytest.approx(expected_km, abs=0.1)
