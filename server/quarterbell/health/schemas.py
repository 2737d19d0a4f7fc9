from datetime import datetime
from typing import Literal

from quarterbell.core.schemas import ApiModel


class Liveness(ApiModel):
    status: Literal["ok"] = "ok"


class Readiness(ApiModel):
    is_redis_available: bool
    last_successful_syncs: dict[str, datetime | None]
