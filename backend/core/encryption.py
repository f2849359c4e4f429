from functools import cache

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings


@cache
def _build_cipher(keys: tuple[str, ...]) -> MultiFernet:
    return MultiFernet([Fernet(key) for key in keys])


def get_cipher() -> MultiFernet:
    """Return the cipher for FIELD_ENCRYPTION_KEYS. A wrong key raises InvalidToken."""
    return _build_cipher(tuple(settings.FIELD_ENCRYPTION_KEYS))
