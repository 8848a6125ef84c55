from io import BytesIO

from PIL import Image

from dev.seed.media import store_media

PDF_CONTENT = b"%PDF-1.7\n"


def encode_image(image_format="JPEG", *, size=(64, 48), mode="RGB", color="orange", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


async def create_media_file(session, settings, uploader, content=None):
    source = BytesIO(content or encode_image())
    media_file = await store_media(session, settings, uploader.id, source)
    await session.commit()
    return media_file


async def post_media(client, headers, content):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await client.post("/media", files=files, headers=headers)


def list_stored_files(settings):
    return {path for path in settings.media_directory.rglob("*") if path.is_file()}
