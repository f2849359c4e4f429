from dev.isolation import isolate_environment

isolate_environment(database_suffix="_e2e", redis_index=13)

from dev.settings import *  # noqa: E402, F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

CELERY_IMPORTS = ["tests.e2e_worker"]
