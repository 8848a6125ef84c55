"""The files in MEDIA_DIRECTORY. Every function blocks."""

import os
from collections.abc import Iterable, Mapping
from pathlib import Path

from sitewarden.media.schemas import MediaSize

TEMPORARY_SUFFIX = ".partial"


def get_file_location(media_directory: Path, path: str, size: MediaSize) -> Path:
    # `path` starts with random hexadecimal digits, which spread files over 256 directories.
    return media_directory / size / path[:2] / path


def write_files(media_directory: Path, path: str, contents: Mapping[MediaSize, bytes]) -> None:
    """Writes every size durably, or raises OSError and leaves no file."""
    try:
        for size, content in contents.items():
            _write_atomically(get_file_location(media_directory, path, size), content)
    except OSError:
        remove_files(media_directory, [path])
        raise


def remove_files(media_directory: Path, paths: Iterable[str]) -> None:
    for path in paths:
        for size in MediaSize:
            location = get_file_location(media_directory, path, size)
            location.unlink(missing_ok=True)
            location.with_suffix(TEMPORARY_SUFFIX).unlink(missing_ok=True)


def _write_atomically(location: Path, content: bytes) -> None:
    location.parent.mkdir(parents=True, exist_ok=True)
    temporary_location = location.with_suffix(TEMPORARY_SUFFIX)
    with temporary_location.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file)
    temporary_location.replace(location)
    _sync_directory(location.parent)


def _sync_directory(directory: Path) -> None:
    """Makes a rename in `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
