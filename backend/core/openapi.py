from typing import Any

from drf_spectacular.openapi import AutoSchema

from core.serializers import ErrorSerializer


class ErrorAwareAutoSchema(AutoSchema):
    """Documents the common error body on every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            reference = self.resolve_serializer(ErrorSerializer(), "response").ref
            content = {"application/json": {"schema": reference}}
            operation["responses"]["4XX"] = {"description": "Refused", "content": content}
            operation["responses"]["503"] = {"description": "Unavailable", "content": content}
        return operation
