import os
from urllib.parse import urlsplit

from dev.environment import set_default_environment


def isolate_environment(*, database_suffix: str = "", redis_index: int) -> None:
    """Point DATABASE_URL and REDIS_URL at another database and index on the same servers.

    Idempotent, because a child process inherits the result.
    """
    set_default_environment()
    database_url = urlsplit(os.environ["DATABASE_URL"])
    database_path = database_url.path.removesuffix(database_suffix) + database_suffix
    os.environ["DATABASE_URL"] = database_url._replace(path=database_path).geturl()
    redis_url = urlsplit(os.environ["REDIS_URL"])
    os.environ["REDIS_URL"] = redis_url._replace(path=f"/{redis_index}").geturl()
    os.environ["PLAN_MODEL"] = "catalog"
