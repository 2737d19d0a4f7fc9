import hmac

from quarterbell.core.runtime import Runtime


def compute_keyed_hash(runtime: Runtime, purpose: str, *values: str) -> str:
    """Return an HMAC of `values` under `SECRET_KEY`. `purpose` separates the uses of the key."""
    key = runtime.settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, "\n".join((purpose, *values)).encode(), "sha256").hex()
