"""Settings common to every environment. Secrets and addresses have no default here."""

from pathlib import Path
from typing import Any

from config.environment import env, read_fernet_keys, read_required, read_required_list

BASE_DIR = Path(__file__).resolve().parents[2]

DEBUG = False
SECRET_KEY = read_required("SECRET_KEY")
# The first key encrypts; every key decrypts.
FIELD_ENCRYPTION_KEYS = read_fernet_keys("FIELD_ENCRYPTION_KEYS")
ALLOWED_HOSTS = read_required_list("ALLOWED_HOSTS")

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "assessments",
    "directory",
    "plans",
    "generation",
    "profiles",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "core.middleware.add_response_headers",
    "core.middleware.limit_request_body",
    # Listed after add_response_headers: it sets no ETag on a response already marked no-store.
    "django.middleware.http.ConditionalGetMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
STATIC_URL = "static/"
# Holds the encrypted photos, which are served only through the API.
MEDIA_ROOT = read_required("MEDIA_ROOT")
FILE_UPLOAD_PERMISSIONS = 0o600

# Limits a JSON or form body, and the fields of a multipart body other than files.
DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024
# Limits any body: a 10 MiB photo and its multipart framing.
MAX_REQUEST_BODY_SIZE = 11 * 1024 * 1024
# An upload stays in memory, because Django's temporary files are not encrypted.
FILE_UPLOAD_MAX_MEMORY_SIZE = MAX_REQUEST_BODY_SIZE

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

USE_I18N = False
USE_TZ = True
TIME_ZONE = "America/New_York"

DATABASES = {"default": env.db_url_config(read_required("DATABASE_URL"))}
DATABASES["default"]["ENGINE"] = "core.postgresql"
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=8),
    "timeout": 10,
    # Bounds the reconnection backoff, which by default grows to minutes during an outage.
    "reconnect_timeout": 10,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL = read_required("REDIS_URL")
CACHES = {
    "default": {"BACKEND": "django.core.cache.backends.redis.RedisCache", "LOCATION": REDIS_URL},
    # For derived data that a read needs, so that reads work while Redis is down.
    "process": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"},
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # socket_timeout must exceed the layer's 5 s blocking read, or idle sockets are closed.
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_timeout": 15}]},
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_POOL = "threads"
CELERY_WORKER_CONCURRENCY = 64
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "delete-orphan-files": {
        "task": "plans.tasks.delete_orphan_files_task",
        "schedule": 60 * 60,
    },
    "purge-expired-credentials": {
        "task": "accounts.tasks.purge_expired_credentials_task",
        "schedule": 60 * 60,
    },
}

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

EMAIL_TIMEOUT = 15

PLAN_MODEL = read_required("PLAN_MODEL")
PLAN_MODEL_BASE_URL = env.str("PLAN_MODEL_BASE_URL", default="")
PLAN_MODEL_NAME = env.str("PLAN_MODEL_NAME", default="")
PLAN_MODEL_API_KEY = env.str("PLAN_MODEL_API_KEY", default="")
PLAN_MODEL_MAX_PROMPT_TOKENS = env.int("PLAN_MODEL_MAX_PROMPT_TOKENS", default=6000)

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.OrjsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.renderers.OrjsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "core.openapi.ErrorAwareAutoSchema",
    "EXCEPTION_HANDLER": "core.errors.handle_exception",
    "URL_FORMAT_OVERRIDE": None,
    "NUM_PROXIES": 0,
    # Per-address rates are high because a shelter or a library shares one address.
    "DEFAULT_THROTTLE_RATES": {
        "signup_address": "100/hour",
        "signin_address": "600/hour",
        "signin_email": "60/hour",
        "signin_email_address": "10/minute",
        "reset_address": "200/hour",
        "reset_request_email": "5/hour",
        "reset_confirm_email": "25/hour",
        "password_change": "10/hour",
        "generate_plan": "60/hour",
        "account_export": "10/hour",
        "problem_report": "20/hour",
        "admin_login_address": "30/hour",
        "admin_login_email": "10/hour",
    },
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Stepwell API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "Category": "core.categories.Category",
        "County": "core.counties.COUNTIES",
        "DraftStatus": "assessments.models.DraftStatus",
        "EditablePlanStatus": "plans.serializers.EDITABLE_PLAN_STATUSES",
        "IdDocument": "assessments.answers.IdDocument",
        "PlanStatus": "plans.models.PlanStatus",
        "StepKind": "plans.models.StepKind",
        "YesNoUnknown": "assessments.answers.YesNoUnknown",
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # These libraries install handlers of their own, which do not redact.
    "loggers": {
        "django": {"handlers": []},
        "gunicorn.error": {"handlers": [], "propagate": True},
        "uvicorn": {"handlers": [], "propagate": True},
        # At INFO, this logger writes the client address of every WebSocket.
        "uvicorn.error": {"handlers": [], "level": "WARNING"},
        "uvicorn.access": {"handlers": [], "propagate": False},
    },
    "root": {"handlers": ["console"], "level": "WARNING"},
}
