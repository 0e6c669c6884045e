from datetime import datetime

from sqlalchemy import BigInteger, DateTime, Identity, MetaData, SmallInteger, Text, func
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention={"pk": "pk_%(table_name)s"})


class SharedPlay(Base):
    __tablename__ = "shared_plays"

    # The C collation compares bytes, which is the fastest index lookup.
    share_id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    format_version: Mapped[int] = mapped_column(SmallInteger)
    # Validated once and stored as text, so a read neither parses nor serializes it.
    play_json: Mapped[str] = mapped_column(Text)
    share_name: Mapped[str | None] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), server_default=func.now())


class UsageEvent(Base):
    __tablename__ = "usage_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    name: Mapped[str] = mapped_column(Text)
    occurred_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    app_version: Mapped[str] = mapped_column(Text)
