from functools import cache
from typing import Annotated

from fastapi import Depends
from pydantic import Field

from quarterbell.settings import EnvironmentSettings


class SignInSettings(EnvironmentSettings):
    sign_in_codes_per_address_per_hour: int = Field(default=5, gt=0)
    # Mobile carriers put many phones behind one IP address.
    sign_in_codes_per_client_per_hour: int = Field(default=60, gt=0)


@cache
def get_sign_in_settings() -> SignInSettings:
    return SignInSettings()


SignInSettingsDependency = Annotated[SignInSettings, Depends(get_sign_in_settings)]
