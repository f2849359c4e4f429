import copy
import logging
import re
import traceback
from collections.abc import Mapping
from typing import Any

REDACTED = "<redacted>"
# To the end of the line: the query string of a malformed request may contain spaces.
QUERY_STRING_PATTERN = re.compile(r"\?\S.*")
# Celery formats an exception's message into the argument of this name.
CELERY_EXCEPTION_KEY = "exc"


def _get_type_name(error: BaseException) -> str:
    return f"{type(error).__module__}.{type(error).__qualname__}"


def _redact_value(value: object) -> object:
    return _get_type_name(value) if isinstance(value, BaseException) else value


def _get_exception_chain(error: BaseException | None) -> list[BaseException]:
    """Return `error` and its causes, the earliest first."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.insert(0, error)
        error = error.__cause__ or error.__context__
    return chain


class RedactingFormatter(logging.Formatter):
    """Omits query strings and exception messages, and keeps exception types and stack frames.

    An exception's message may quote user input: PostgreSQL's quotes the failing row.
    """

    def format(self, record: logging.LogRecord) -> str:
        record = copy.copy(record)
        record.msg = _redact_value(record.msg)
        if isinstance(record.args, Mapping):
            record.args = {
                key: REDACTED if key == CELERY_EXCEPTION_KEY else _redact_value(value)
                for key, value in record.args.items()
            }
        elif record.args:
            record.args = tuple(map(_redact_value, record.args))
        record.msg = QUERY_STRING_PATTERN.sub(f"?{REDACTED}", record.getMessage())
        record.args = None
        # Another handler's formatter may have cached the unredacted traceback.
        record.exc_text = None
        return super().format(record)

    def formatException(self, ei: Any) -> str:  # noqa: N802
        return "\n".join(
            "Traceback (most recent call last):\n"
            + "".join(traceback.format_tb(error.__traceback__))
            + _get_type_name(error)
            for error in _get_exception_chain(ei[1])
        )
