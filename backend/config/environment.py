from typing import Any

import environ
from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

env: Any = environ.Env()


def read_required(name: str) -> str:
    """Return the environment variable `name`, which must be set and not blank."""
    value: str = env.str(name, default="")
    if not value.strip():
        raise ImproperlyConfigured(f"The environment variable {name} must be set and not empty.")
    return value


def read_required_list(name: str) -> list[str]:
    return [item.strip() for item in read_required(name).split(",")]


def read_fernet_keys(name: str) -> list[str]:
    keys = read_required_list(name)
    for index, key in enumerate(keys):
        try:
            Fernet(key)
        except ValueError:
            raise ImproperlyConfigured(
                f"{name}[{index}] must be 32 bytes in URL-safe base64."
            ) from None
    return keys
