import pytest
from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

from config.environment import read_fernet_keys


def test_fernet_keys_are_read_in_order(monkeypatch):
    keys = [Fernet.generate_key().decode() for _ in range(2)]
    monkeypatch.setenv("KEYS", ", ".join(keys))

    assert read_fernet_keys("KEYS") == keys


def test_invalid_fernet_key_is_reported_by_index_without_its_value(monkeypatch):
    monkeypatch.setenv("KEYS", f"{Fernet.generate_key().decode()},too-short")

    with pytest.raises(ImproperlyConfigured, match=r"^KEYS\[1\] must be 32 bytes in [^:]*$"):
        read_fernet_keys("KEYS")
