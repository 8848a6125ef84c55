"""Sheets of QR labels. labels.css holds their dimensions."""

from collections.abc import Sequence
from typing import NamedTuple

import segno

from sitewarden.devices.models import Device

LABELS_PER_SHEET = 21
MAX_LABEL_COUNT = 10 * LABELS_PER_SHEET


class Label(NamedTuple):
    asset_tag: str
    name: str
    image_url: str


def build_label_sheets(devices: Sequence[Device]) -> list[list[Label]]:
    labels = [_build_label(device) for device in devices]
    start_indexes = range(0, len(labels), LABELS_PER_SHEET)
    return [labels[index : index + LABELS_PER_SHEET] for index in start_indexes]


def _build_label(device: Device) -> Label:
    # `segno.make` would choose Micro QR for a short tag, which phone cameras do not read.
    code = segno.make_qr(device.asset_tag, error="Q", encoding="utf-8")
    return Label(device.asset_tag, device.name, code.svg_data_uri(omitsize=True))
