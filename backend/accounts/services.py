from dataclasses import dataclass, field
from uuid import UUID

from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction

from accounts.locks import lock_user
from accounts.models import DeviceToken, PasswordResetCode, User
from accounts.tokens import create_token
from core.errors import ApiError


@dataclass(frozen=True, kw_only=True)
class Session:
    user_id: UUID
    token: str = field(repr=False)


def create_account(*, email: str, password: str) -> Session:
    try:
        with transaction.atomic():
            user = User.objects.create_user(email, password)
            return Session(user_id=user.id, token=create_token(user=user))
    except IntegrityError:
        raise ApiError(
            status_code=409, code="email_taken", message="An account with this email exists."
        ) from None


def create_session(*, email: str, password: str) -> Session:
    user = authenticate(email=email, password=password)
    if user is not None:
        with transaction.atomic():
            # A password reset or a deletion may have committed while the hash was computed.
            unchanged_user = User.objects.filter(pk=user.pk, password=user.password)
            if unchanged_user.select_for_update(no_key=True).exists():
                return Session(user_id=user.id, token=create_token(user=user))
    raise ApiError(
        status_code=401, code="invalid_credentials", message="The email or password is wrong."
    )


@transaction.atomic
def change_password(*, token: DeviceToken, current_password: str, new_password: str) -> None:
    """Set the password of the user of `token`, and revoke their other tokens and reset code."""
    user = lock_user(user_id=token.user_id)
    if not user.check_password(current_password):
        # Not 401, which the app treats as an expired session.
        raise ApiError(status_code=400, code="wrong_password", message="currentPassword is wrong.")
    user.set_password(new_password)
    user.save(update_fields=["password"])
    user.tokens.exclude(pk=token.pk).delete()
    PasswordResetCode.objects.filter(user=user).delete()
