"""Form fields. They only collect text: the integration API's schemas validate it."""

from collections.abc import Iterable
from enum import StrEnum
from typing import Any

from wtforms import SelectField, SelectMultipleField, StringField, TextAreaField, widgets

from sitewarden.admin.pickers import Picker

Choices = list[tuple[str, str]]

EXTERNAL_ID_DESCRIPTION = "Imports and other systems refer to it. It can’t be changed later."


def list_enum_choices(members: Iterable[StrEnum]) -> Choices:
    return [(member.value, member.capitalize()) for member in members]


class OptionalField(StringField):
    """Yields None for blank input."""

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = "".join(valuelist).strip() or None


class MultilineField(TextAreaField):
    """Converts the CRLF line ends that browsers submit to LF."""

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = "".join(valuelist).replace("\r\n", "\n")


class ChoiceField(SelectField):
    """Starts blank unless it has a default."""

    def __init__(self, label: str, choices: Choices, **kwargs: Any) -> None:
        blank_choices = [] if "default" in kwargs else [("", "")]
        super().__init__(label, choices=blank_choices + choices, validate_choice=False, **kwargs)


class CheckboxListField(SelectMultipleField):
    option_widget = widgets.CheckboxInput()


class PickerField(StringField):
    """Holds one external id."""

    def __init__(self, label: str, picker: Picker, **kwargs: Any) -> None:
        super().__init__(label, **kwargs)
        self.picker = picker


class MultiplePickerField(SelectMultipleField):
    """Holds a list of external ids."""

    def __init__(self, label: str, picker: Picker, **kwargs: Any) -> None:
        super().__init__(label, validate_choice=False, **kwargs)
        self.picker = picker
