"""Identifies an upload by its content and converts it to the form that is stored."""

from dataclasses import dataclass
from http import HTTPStatus
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener

from sitewarden.errors import DomainError, InvalidInputError
from sitewarden.media.schemas import MediaSize

PDF_SIGNATURE = b"%PDF-"
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PIXEL_COUNT = 100_000_000
MAX_DIMENSIONS = {MediaSize.FULL: (1600, 1600), MediaSize.THUMBNAIL: (640, 640)}
JPEG_QUALITY = 85

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


class UnsupportedMediaTypeError(DomainError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_media_type"


class ImageTooLargeError(InvalidInputError):
    code = "image_too_large"

    def __init__(self) -> None:
        super().__init__(f"The image has more than {MAX_PIXEL_COUNT:,} pixels.")


@dataclass(frozen=True)
class ConvertedFile:
    extension: str
    content_type: str
    contents: dict[MediaSize, bytes]


def convert_file(source: BinaryIO) -> ConvertedFile:
    """Blocks for up to seconds. A PDF is unchanged; an image is encoded again in each size."""
    signature = source.read(len(PDF_SIGNATURE))
    source.seek(0)
    if signature == PDF_SIGNATURE:
        return ConvertedFile("pdf", "application/pdf", {MediaSize.FULL: source.read()})

    try:
        return _convert_image(source)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError, EOFError, IndexError, RuntimeError) as error:
        message = "file is not a valid JPEG, PNG, WebP, HEIC or PDF file."
        raise UnsupportedMediaTypeError(message) from error


def _convert_image(source: BinaryIO) -> ConvertedFile:
    image = _decode_image(source)
    extension, image_format = ("png", "PNG") if image.has_transparency_data else ("jpg", "JPEG")
    contents = {size: _encode_image(image, image_format, size) for size in MediaSize}
    return ConvertedFile(extension, Image.MIME[image_format], contents)


def _decode_image(source: BinaryIO) -> Image.Image:
    """Returns an upright RGB or RGBA image whose only metadata is an RGB colour profile."""
    image: Image.Image = Image.open(source, formats=IMAGE_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise ImageTooLargeError
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None

    if image.mode == "I;16":
        # convert() clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode != mode:
        image = image.convert(mode)
    # Resizing before any other access to the pixels lets the JPEG decoder skip most of them.
    image.thumbnail(MAX_DIMENSIONS[MediaSize.FULL])
    orientation = image.getexif().get(ExifTags.Base.Orientation)
    # exif_transpose serializes every tag again and raises on a malformed one, so it gets only one.
    image = image.copy()
    image.info = {"icc_profile": icc_profile}
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def _encode_image(image: Image.Image, image_format: str, size: MediaSize) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail(MAX_DIMENSIONS[size])
    output = BytesIO()
    resized_image.save(
        output, image_format, quality=JPEG_QUALITY, icc_profile=image.info["icc_profile"]
    )
    return output.getvalue()
