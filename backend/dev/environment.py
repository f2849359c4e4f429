"""Local defaults for the variables that production requires."""

import os
from pathlib import Path

DEFAULTS = {
    "SECRET_KEY": "development-only-secret-key",
    "FIELD_ENCRYPTION_KEYS": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://127.0.0.1:5432/stepwell_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "MEDIA_ROOT": str(Path(__file__).resolve().parents[1] / "var" / "media"),
    "PLAN_MODEL": "catalog",
}


def set_default_environment() -> None:
    for name, value in DEFAULTS.items():
        os.environ.setdefault(name, value)
