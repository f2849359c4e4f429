import secrets
from datetime import timedelta
from uuid import UUID

from django.core.mail import send_mail
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import PasswordResetCode, User
from accounts.tokens import revoke_all_tokens
from core.database import release_connection
from core.errors import ApiError

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5


def _compute_digest(*, user_id: UUID, code: str) -> str:
    # Keyed with SECRET_KEY: an unkeyed hash of 8 digits is reversible by enumeration.
    return salted_hmac("password-reset", f"{user_id}:{code}", algorithm="sha256").hexdigest()


def send_reset_code(*, user: User) -> None:
    """Replace the user's reset code and email the new one."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    PasswordResetCode.objects.update_or_create(
        user=user,
        defaults={
            "digest": _compute_digest(user_id=user.id, code=code),
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            "attempt_count": 0,
        },
    )
    release_connection()
    send_mail(
        subject="Your Stepwell code",
        message=(
            f"Your code is {code}\n\n"
            f"Type it in the app to set a new password. It works for {CODE_LIFETIME_MINUTES} "
            "minutes.\n\nIf you did not ask for a code, you can ignore this email."
        ),
        from_email=None,
        recipient_list=[user.email],
    )


@transaction.atomic
def _redeem_code(*, email: str, code: str, password: str) -> bool:
    """Set the password if `code` is valid, or count a failed attempt and return False."""
    user = User.objects.select_for_update(no_key=True).filter(email=email).first()
    if user is None:
        return False
    reset_codes = PasswordResetCode.objects.filter(
        user=user, expires_at__gt=timezone.now(), attempt_count__lt=MAX_ATTEMPT_COUNT
    )
    reset_code = reset_codes.first()
    digest = _compute_digest(user_id=user.id, code=code)
    if reset_code is None or not constant_time_compare(reset_code.digest, digest):
        reset_codes.update(attempt_count=F("attempt_count") + 1)
        return False
    user.set_password(password)
    user.save(update_fields=["password"])
    reset_code.delete()
    revoke_all_tokens(user=user)
    return True


def reset_password(*, email: str, code: str, password: str) -> None:
    # Raised outside the transaction, so that the failed attempt is committed.
    if not _redeem_code(email=email, code=code, password=password):
        raise ApiError(
            status_code=400, code="invalid_code", message="The code is wrong or expired."
        )
