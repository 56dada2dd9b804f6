"""The production adapter of `DraftModelGateway`."""

import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from functools import cached_property
from typing import Annotated

import httpx2
import openai
from pydantic import BaseModel, Field, ValidationError

from kasrat.domain.drafting.brief import DraftBrief
from kasrat.domain.limits import MEGABYTE
from kasrat.gateways.draft_model import DraftModelError
from kasrat.gateways.draft_prompt import REPLY_SCHEMA, build_system_message, build_user_message

# The app gives up after 45 s, which leaves 5 s to save the draft and deliver it.
MODEL_TIMEOUT_SECONDS = 40
MAX_COMPLETION_TOKEN_COUNT = 8000
MAX_RESPONSE_BYTES = MEGABYTE


class _Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: Annotated[list[_Choice], Field(min_length=1)]


@dataclass(frozen=True)
class ChatCompletionsDraftModel:
    """Any server that implements the Chat Completions API with a JSON schema."""

    base_url: str
    model_name: str
    api_key: str = field(repr=False)
    timeout_seconds: float = MODEL_TIMEOUT_SECONDS

    def request_draft(self, brief: DraftBrief) -> str:
        # The SDK's timeout applies to each read, so a second thread enforces the total.
        executor = ThreadPoolExecutor(max_workers=1)
        try:
            body = executor.submit(self._fetch_body, brief).result(self.timeout_seconds)
        except TimeoutError as error:
            raise DraftModelError(f"no complete reply in {self.timeout_seconds} s") from error
        except openai.APIStatusError as error:
            raise DraftModelError(f"model responded with status {error.status_code}") from error
        except (openai.OpenAIError, httpx2.HTTPError) as error:
            raise DraftModelError(f"request failed with {type(error).__name__}") from error
        finally:
            executor.shutdown(wait=False)
        return _extract_content(body)

    @cached_property
    def _client(self) -> openai.OpenAI:
        """Shared between requests, because loading its TLS certificates blocks the worker."""
        return openai.OpenAI(
            base_url=self.base_url,
            api_key=self.api_key,
            timeout=self.timeout_seconds,
            max_retries=0,
        )

    def _fetch_body(self, brief: DraftBrief) -> bytes:
        deadline = time.monotonic() + self.timeout_seconds
        body = bytearray()
        with self._client.chat.completions.with_streaming_response.create(
            model=self.model_name,
            messages=[
                {"role": "system", "content": build_system_message(brief)},
                {"role": "user", "content": build_user_message(brief)},
            ],
            response_format={
                "type": "json_schema",
                "json_schema": {"name": "program", "strict": True, "schema": REPLY_SCHEMA},
            },
            max_completion_tokens=MAX_COMPLETION_TOKEN_COUNT,
        ) as response:
            for chunk in response.iter_bytes():
                body += chunk
                if time.monotonic() > deadline:
                    raise TimeoutError
                if len(body) > MAX_RESPONSE_BYTES:
                    raise DraftModelError(f"response exceeds {MAX_RESPONSE_BYTES} bytes")
        return bytes(body)


def _extract_content(body: bytes) -> str:
    try:
        choice = _Completion.model_validate_json(body).choices[0]
    except ValidationError as error:
        raise DraftModelError("response is not a chat completion") from error
    if choice.message.refusal:
        raise DraftModelError("model refused the request")
    if choice.finish_reason != "stop":
        raise DraftModelError(f"finish_reason must be 'stop', got {choice.finish_reason!r:.40}")
    if not choice.message.content:
        raise DraftModelError("reply has no content")
    return choice.message.content
