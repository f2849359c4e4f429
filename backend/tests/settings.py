from urllib.parse import urlsplit

from dev.environment import set_default_environment

set_default_environment()

import os  # noqa: E402

TEST_REDIS_INDEX = 14
os.environ["REDIS_URL"] = (
    urlsplit(os.environ["REDIS_URL"])._replace(path=f"/{TEST_REDIS_INDEX}").geturl()
)
os.environ["PLAN_MODEL"] = "catalog"

from config.settings.base import *  # noqa: E402, F403

EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
