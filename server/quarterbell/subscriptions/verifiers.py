"""The stores' verifiers, as FastAPI dependencies. Each is created once per process."""

from collections.abc import Mapping
from functools import cache
from typing import Annotated

from fastapi import Depends

from quarterbell.subscriptions.apple import AppleVerifier
from quarterbell.subscriptions.google import GoogleVerifier
from quarterbell.subscriptions.models import Store
from quarterbell.subscriptions.purchases import PurchaseVerifier
from quarterbell.subscriptions.settings import StoreSettings


@cache
def get_apple_verifier() -> AppleVerifier:
    return AppleVerifier(StoreSettings())


@cache
def get_google_verifier() -> GoogleVerifier:
    return GoogleVerifier(StoreSettings())


AppleVerifierDependency = Annotated[AppleVerifier, Depends(get_apple_verifier)]


def get_purchase_verifiers(
    apple: AppleVerifierDependency, google: Annotated[GoogleVerifier, Depends(get_google_verifier)]
) -> Mapping[Store, PurchaseVerifier]:
    return {Store.APPLE: apple, Store.GOOGLE: google}


PurchaseVerifiersDependency = Annotated[
    Mapping[Store, PurchaseVerifier], Depends(get_purchase_verifiers)
]
