from collections.abc import Mapping

from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from accounts.models import normalize_email


class CredentialThrottle(SimpleRateThrottle):
    """Counts requests by email, client address or both. Redis receives only a keyed digest."""

    uses_email = False
    uses_address = False

    def get_cache_key(self, request: Request, view: APIView) -> str:
        email = request.data.get("email") if isinstance(request.data, Mapping) else None
        identity = (
            normalize_email(str(email)) if self.uses_email else None,
            self.get_ident(request) if self.uses_address else None,
        )
        return f"throttle:{self.scope}:{salted_hmac('throttle', ascii(identity)).hexdigest()}"


class SignUpAddressThrottle(CredentialThrottle):
    scope = "signup_address"
    uses_address = True


class SignInAddressThrottle(CredentialThrottle):
    scope = "signin_address"
    uses_address = True


class SignInEmailThrottle(CredentialThrottle):
    scope = "signin_email"
    uses_email = True


class SignInEmailAddressThrottle(CredentialThrottle):
    scope = "signin_email_address"
    uses_email = True
    uses_address = True


class ResetAddressThrottle(CredentialThrottle):
    scope = "reset_address"
    uses_address = True


class ResetRequestEmailThrottle(CredentialThrottle):
    scope = "reset_request_email"
    uses_email = True


class ResetConfirmEmailThrottle(CredentialThrottle):
    scope = "reset_confirm_email"
    uses_email = True
