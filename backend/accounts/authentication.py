from typing import Any, cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import DeviceToken, User
from accounts.tokens import authenticate_token


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        token = authenticate_token(key=key)
        if token is None:
            raise AuthenticationFailed("The token is unknown or expired.")
        return token.user, token


class BearerTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = BearerTokenAuthentication
    name = "bearerAuth"
    priority = 1

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


def get_user(request: Request) -> User:
    """Return the user of a request that passed IsAuthenticated."""
    return cast(User, request.user)


def get_token(request: Request) -> DeviceToken:
    """Return the token of a request that passed IsAuthenticated."""
    return cast(DeviceToken, request.auth)
