"""HTTP clients of the outside speech and language processors."""

from app.services.processors.chat_client import ChatRequest
from app.services.processors.errors import InvalidOutputError, ProcessorError
from app.services.processors.session import Processors, open_processors

__all__ = ["ChatRequest", "InvalidOutputError", "ProcessorError", "Processors", "open_processors"]
