from django.contrib.sessions.backends.db import SessionStore
from django.utils import timezone

from accounts.models import DeviceToken, PasswordResetCode
from accounts.tokens import TOKEN_IDLE_TIMEOUT


def purge_expired_credentials() -> None:
    """Delete expired device tokens, reset codes and admin sessions."""
    now = timezone.now()
    DeviceToken.objects.filter(last_used_at__lt=now - TOKEN_IDLE_TIMEOUT).delete()
    PasswordResetCode.objects.filter(expires_at__lte=now).delete()
    SessionStore.clear_expired()
