from collections.abc import Sequence
from typing import NamedTuple

from sitewarden.errors import InvalidInputError


class UnreadableFileError(InvalidInputError):
    """The file as a whole cannot be imported."""


class CellError(NamedTuple):
    """`row_number` counts from 1 as in a spreadsheet; `column` is the header as typed."""

    row_number: int
    column: str
    message: str

    def __str__(self) -> str:
        return f"Row {self.row_number}, column '{self.column}': {self.message}"


class InvalidRowsError(InvalidInputError):
    def __init__(self, errors: Sequence[CellError]) -> None:
        row_count = len({error.row_number for error in errors})
        summary = f"Nothing was imported. Rows with errors: {row_count}."
        super().__init__("\n".join([*map(str, sorted(errors)), summary]))
