from config.settings.base import *  # noqa: F403
from config.settings.base import env

EMAIL_HOST = env.str("EMAIL_HOST")
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
