from collections.abc import Mapping

from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle, UserRateThrottle
from rest_framework.views import APIView

from accounts.models import normalize_email


class CredentialThrottle(SimpleRateThrottle):
    """Counts requests by email, client address or both. Redis receives only a keyed digest."""

    uses_email = False
    uses_address = False

    def get_email(self, request: Request) -> str:
        return str(request.data.get("email")) if isinstance(request.data, Mapping) else ""

    def get_cache_key(self, request: Request, view: APIView) -> str:
        identity = (
            normalize_email(self.get_email(request)) if self.uses_email else None,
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


class AdminLoginThrottle(CredentialThrottle):
    """Takes the email from the admin's login form, which is not a DRF view."""

    def __init__(self, email: str) -> None:
        super().__init__()
        self.email = email

    def get_email(self, request: Request) -> str:
        return self.email


class AdminLoginAddressThrottle(AdminLoginThrottle):
    scope = "admin_login_address"
    uses_address = True


class AdminLoginEmailThrottle(AdminLoginThrottle):
    scope = "admin_login_email"
    uses_email = True


class PasswordChangeThrottle(UserRateThrottle):
    scope = "password_change"


class AccountExportThrottle(UserRateThrottle):
    scope = "account_export"
