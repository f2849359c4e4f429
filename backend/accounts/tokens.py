import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from accounts.models import DeviceToken, User

TOKEN_IDLE_TIMEOUT = timedelta(days=90)
# last_used_at is written at most this often, so that most reads cause no write.
LAST_USED_RESOLUTION = timedelta(hours=1)


def _compute_digest(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


def create_token(*, user: User) -> str:
    """Store a new token for `user` and return its key, which cannot be read again."""
    key = secrets.token_urlsafe(32)
    DeviceToken.objects.create(user=user, digest=_compute_digest(key))
    return key


def authenticate_token(*, key: str) -> DeviceToken | None:
    """Return the unexpired token for `key` and record its use."""
    try:
        token = DeviceToken.objects.select_related("user").get(digest=_compute_digest(key))
    except DeviceToken.DoesNotExist:
        return None
    now = timezone.now()
    idle_duration = now - token.last_used_at
    if idle_duration > TOKEN_IDLE_TIMEOUT:
        return None
    if idle_duration > LAST_USED_RESOLUTION:
        DeviceToken.objects.filter(pk=token.pk).update(last_used_at=now)
    return token


def revoke_all_tokens(*, user: User) -> None:
    user.tokens.all().delete()
