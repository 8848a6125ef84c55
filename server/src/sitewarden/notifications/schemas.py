from typing import Annotated

from pydantic import StringConstraints

# Printable ASCII, short enough for the unique index on the column.
PushToken = Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=1024)]
