from pydantic import Field, SecretStr

from quarterbell.settings import EnvironmentSettings


class SummarizerSettings(EnvironmentSettings):
    # The base URL of a chat-completions server. Without it, summaries are extractive.
    summarizer_url: str | None = Field(default=None, pattern=r"^https?://", repr=False)
    summarizer_model: str = "default"
    summarizer_api_key: SecretStr | None = None
    summarizer_context_tokens: int = Field(default=4096, ge=4096)
    summarizer_timeout_seconds: float = Field(default=120, gt=0)
