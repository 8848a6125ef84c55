import json
from typing import TypeVar

from pydantic import BaseModel

from dev.paths import DEMO_DATA_DIRECTORY

Model = TypeVar("Model", bound=BaseModel)


def load_demo_items(name: str, model: type[Model]) -> list[Model]:
    """Reads the JSON array in `dev/demo-data/<name>.json`."""
    items = json.loads((DEMO_DATA_DIRECTORY / f"{name}.json").read_bytes())
    return [model.model_validate(item) for item in items]
