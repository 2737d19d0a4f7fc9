from pydantic import Field

from quarterbell.core.schemas import ApiModel
from quarterbell.favorites.schemas import MAX_EDIT_COUNT, RejectedSymbol, SymbolSpelling


class AlertSettings(ApiModel):
    alert_all_favorites: bool = False
    evening_reminder: bool = False
    date_change_email: bool = True


class AlertSettingsEdits(ApiModel):
    """An omitted setting keeps its value."""

    alert_all_favorites: bool | None = None
    evening_reminder: bool | None = None
    date_change_email: bool | None = None


class AlertEdits(ApiModel):
    """Removals apply before additions."""

    additions: list[SymbolSpelling] = Field(default_factory=list, max_length=MAX_EDIT_COUNT)
    removals: list[SymbolSpelling] = Field(default_factory=list, max_length=MAX_EDIT_COUNT)
    settings: AlertSettingsEdits = Field(default_factory=AlertSettingsEdits)


class AlertState(ApiModel):
    symbols: list[str] = Field(
        description="Companies whose bell is on. `alertAllFavorites` does not add to this list."
    )
    settings: AlertSettings
    rejected: list[RejectedSymbol] = Field(
        description="This request's additions that were not stored."
    )
