from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from quarterbell.core.database import Base


class SyncSuccess(Base):
    """The last successful sync of a resource."""

    __tablename__ = "sync_successes"

    resource: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]
