"""Model fields stored as Fernet tokens. They cannot be filtered or ordered in SQL."""

from typing import TYPE_CHECKING, Any

import orjson
from django.db import models

from core.encryption import get_cipher

if TYPE_CHECKING:
    _TextField = models.Field[str, str]
    _JsonField = models.Field[Any, Any]
else:
    _TextField = _JsonField = models.Field


class EncryptedTextField(_TextField):
    def get_internal_type(self) -> str:
        return "TextField"

    def get_prep_value(self, value: Any) -> str:
        return get_cipher().encrypt(value.encode()).decode()

    def from_db_value(self, value: str | None, *args: Any) -> str | None:
        # value is None only for the missing side of an outer join.
        return None if value is None else get_cipher().decrypt(value).decode()


class EncryptedJsonField(_JsonField):
    def get_internal_type(self) -> str:
        return "TextField"

    def get_prep_value(self, value: Any) -> str:
        return get_cipher().encrypt(orjson.dumps(value)).decode()

    def from_db_value(self, value: str | None, *args: Any) -> Any:
        return None if value is None else orjson.loads(get_cipher().decrypt(value))
