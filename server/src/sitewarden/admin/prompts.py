import sys

import typer
from pydantic import ValidationError

from sitewarden.admin.schemas import NewCredentials


def read_credentials(email: str) -> NewCredentials:
    """Prompts twice for the password on a terminal, and otherwise reads one line of stdin."""
    if sys.stdin.isatty():
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    else:
        password = sys.stdin.readline().rstrip("\r\n")
    try:
        return NewCredentials(email=email, password=password)
    except ValidationError as error:
        problems = [f"Invalid {item['loc'][0]}: {item['msg']}." for item in error.errors()]
        raise SystemExit("\n".join(problems)) from None
