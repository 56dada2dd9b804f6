"""The language model that drafts a template week."""

from typing import Protocol

from kasrat.domain.drafting.brief import DraftBrief


class DraftModelError(Exception):
    """The model gave no complete reply. The message never quotes the request or the response."""


class DraftModelGateway(Protocol):
    def request_draft(self, brief: DraftBrief) -> str:
        """Return the model's unvalidated reply, or raise DraftModelError."""
