from dev.environment import set_default_environment

set_default_environment()

from config.settings.base import *  # noqa: E402, F403
from config.settings.base import INSTALLED_APPS, MIDDLEWARE, REST_FRAMEWORK  # noqa: E402

INSTALLED_APPS += ["corsheaders", "dev"]
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")

# Serves the staff admin's styles and scripts.
MIDDLEWARE.insert(1, "whitenoise.middleware.WhiteNoiseMiddleware")
WHITENOISE_USE_FINDERS = True

# The browser preview is served from another port.
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "if-none-match"]
CORS_EXPOSE_HEADERS = ["etag", "retry-after", "x-server-time"]

EMAIL_BACKEND = "dev.mail.PrintingEmailBackend"

REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"]["signup_address"] = None
