"""A client of the chat-completions protocol that returns schema-validated replies."""

from dataclasses import dataclass
from typing import TypeVar

import httpx
from pydantic import BaseModel, Field, SecretStr, ValidationError

from quarterbell.summaries.summarizer import SummarizerError

MAX_REPLY_TOKENS = 1000

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message
    finish_reason: str


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


@dataclass(frozen=True)
class ChatClient:
    base_url: str
    model: str
    api_key: SecretStr | None
    timeout_seconds: float

    def request_reply(self, instructions: str, data: str, reply_type: type[ReplyT]) -> ReplyT:
        """Send `instructions` as the system message and `data` as the user message."""
        schema = {"name": reply_type.__name__, "schema": reply_type.model_json_schema()}
        response = self._post_request(
            {
                "model": self.model,
                "messages": [
                    {"role": "system", "content": instructions},
                    {"role": "user", "content": data},
                ],
                "response_format": {"type": "json_schema", "json_schema": schema},
                "max_tokens": MAX_REPLY_TOKENS,
                "temperature": 0,
            }
        )
        try:
            choice = _Completion.model_validate_json(response.content).choices[0]
            if choice.finish_reason != "stop":
                raise SummarizerError(f"Incomplete reply: finish_reason {choice.finish_reason!r}")
            return reply_type.model_validate_json(choice.message.content)
        except ValidationError as error:
            raise SummarizerError(f"Malformed reply: {error.errors()[0]['msg']}") from error

    def _post_request(self, body: dict[str, object]) -> httpx.Response:
        headers = {}
        if self.api_key:
            headers["Authorization"] = f"Bearer {self.api_key.get_secret_value()}"
        try:
            response = httpx.post(
                f"{self.base_url.rstrip('/')}/chat/completions",
                json=body,
                headers=headers,
                timeout=self.timeout_seconds,
            )
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            raise SummarizerError(f"Model request failed: {type(error).__name__}") from error
        if not response.is_success:
            raise SummarizerError(f"Model request failed with status {response.status_code}")
        return response
