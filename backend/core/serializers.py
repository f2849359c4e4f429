from datetime import datetime
from typing import Any

from django.utils import timezone
from pydantic.alias_generators import to_camel
from rest_framework import serializers


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Fields are declared in snake_case, and are camelCase in JSON, errors and OpenAPI."""

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        camel_case_fields = {}
        for name, field in super().get_fields().items():
            camel_case_name = to_camel(name)
            if camel_case_name != name and field.source is None:
                field.source = name
            camel_case_fields[camel_case_name] = field
        return camel_case_fields

    @classmethod
    def parse_data(cls, data: Any) -> dict[str, Any]:
        """Return `data` validated and keyed in snake_case, or raise ValidationError."""
        serializer = cls(data=data)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class TimestampField(serializers.DateTimeField):
    """A date and time that includes its UTC offset, because the phone's time zone is unknown."""

    default_error_messages = {"naive": "The timestamp must include a UTC offset."}

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            self.fail("naive")
        return super().enforce_timezone(value)


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # "fields" cannot be a class attribute: Serializer defines a property of that name.
        field_errors = serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()), required=False
        )
        return {**super().get_fields(), "fields": field_errors}
