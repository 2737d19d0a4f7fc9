"""Market capitalisation classes."""

import math
from enum import StrEnum


class CapClass(StrEnum):
    MEGA = "mega"
    LARGE = "large"
    MID = "mid"
    SMALL = "small"


# USD millions. The lower bound is inclusive and the upper bound exclusive.
CAP_BOUNDS = {
    CapClass.MEGA: (200_000.0, math.inf),
    CapClass.LARGE: (10_000.0, 200_000.0),
    CapClass.MID: (2_000.0, 10_000.0),
    CapClass.SMALL: (0.0, 2_000.0),
}


def get_cap_class(market_cap: float | None) -> CapClass | None:
    if market_cap is None:
        return None
    return next(name for name, (lower, upper) in CAP_BOUNDS.items() if lower <= market_cap < upper)
