from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from accounts.models import normalize_email
from core.serializers import CamelCaseSerializer

MAX_PASSWORD_LENGTH = 128


class NormalizedEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: str) -> str:
        return normalize_email(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **kwargs)


class SignUpSerializer(CamelCaseSerializer):
    email = NormalizedEmailField()
    password = PasswordField(validators=[validate_password])


class SignInSerializer(CamelCaseSerializer):
    email = NormalizedEmailField()
    password = PasswordField()


class SessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    user_id = serializers.UUIDField()


class ResetCodeSerializer(CamelCaseSerializer):
    email = NormalizedEmailField()


class ResetConfirmSerializer(CamelCaseSerializer):
    email = NormalizedEmailField()
    code = serializers.CharField(max_length=32)
    password = PasswordField(validators=[validate_password])


class PasswordChangeSerializer(CamelCaseSerializer):
    current_password = PasswordField()
    new_password = PasswordField(validators=[validate_password])
