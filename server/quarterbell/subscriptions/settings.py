from pydantic import FilePath

from quarterbell.settings import EnvironmentSettings


class StoreSettings(EnvironmentSettings):
    # The iOS bundle id and the Android package name.
    store_app_id: str = "app.quarterbell"
    store_product_id: str = "premium_monthly"

    # Apple Root CA G3, in DER format.
    apple_root_certificate_path: FilePath | None = None
    # The app's numeric id in App Store Connect.
    apple_app_id: int | None = None
    apple_check_certificate_revocation: bool = True

    google_service_account_path: FilePath | None = None
    google_play_api_url: str = "https://androidpublisher.googleapis.com"
