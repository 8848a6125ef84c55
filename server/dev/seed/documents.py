from datetime import date, timedelta
from io import BytesIO
from typing import Literal

from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.demo_files import load_demo_items
from dev.seed.media import store_media
from dev.seed.organization import SeedContext
from sitewarden.documents.models import DocumentType, ProfileDocument
from sitewarden.schemas import RequestModel
from sitewarden.users.models import User

CARD_SIZE = (1000, 630)
CARD_COLORS = {
    DocumentType.CERTIFICATE: "#1F5C4A",
    DocumentType.LICENSE: "#8A2B1E",
    DocumentType.ID: "#1F4468",
    DocumentType.OTHER: "#463B38",
}


class DemoDocument(RequestModel):
    user_external_id: str
    doc_type: DocumentType
    file_name: str
    format: Literal["JPEG", "PDF"]
    remaining_days: int | None


async def seed_documents(session: AsyncSession, context: SeedContext) -> None:
    today = context.now.date()
    for item in load_demo_items("documents", DemoDocument):
        user = context.users[item.user_external_id]
        expires_on = None if item.remaining_days is None else today + timedelta(item.remaining_days)
        file = BytesIO()
        _draw_card(item, user, expires_on).save(file, item.format, quality=90)
        file.seek(0)
        media_file = await store_media(session, context.settings, user.id, file)
        session.add(
            ProfileDocument(
                user_id=user.id,
                doc_type=item.doc_type,
                file_name=item.file_name,
                path=media_file.path,
                expires_on=expires_on,
            )
        )


def _draw_card(item: DemoDocument, user: User, expires_on: date | None) -> Image.Image:
    color = CARD_COLORS[item.doc_type]
    card = Image.new("RGB", CARD_SIZE, "#FCFBF8")
    canvas = ImageDraw.Draw(card)
    canvas.rectangle((0, 0, card.width, 150), fill=color)
    canvas.text((60, 75), item.file_name, fill="white", font_size=60, anchor="lm")

    # A portrait's frame, head and shoulders.
    canvas.rounded_rectangle((60, 205, 300, 515), radius=20, fill="#E7E5E4")
    canvas.circle((180, 320), radius=58, fill="#A8A29E")
    canvas.pieslice((80, 395, 280, 635), start=180, end=360, fill="#A8A29E")

    fields = {
        "HOLDER": user.display_name,
        "TRADE": user.trade,
        "VALID UNTIL": f"{expires_on:%d %B %Y}" if expires_on else "Further notice",
    }
    for index, (label, value) in enumerate(fields.items()):
        top = 208 + index * 112
        canvas.text((350, top), label, fill=color, font_size=24)
        canvas.text((350, top + 30), value, fill="#1C1917", font_size=46)
    canvas.text((60, 560), "SPECIMEN", fill="#78716C", font_size=24)
    return card
