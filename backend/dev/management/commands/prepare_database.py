from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 3


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    parameters = connection.get_connection_params()
    parameters.update(dbname="postgres", connect_timeout=CONNECT_TIMEOUT_SECONDS)
    return psycopg.connect(autocommit=True, **parameters)


def find_unreachable_services() -> list[str]:
    """Return one message for each service that does not respond."""
    messages = []
    try:
        connect_to_maintenance_database().close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        messages.append(f"PostgreSQL is unreachable. Start it or set DATABASE_URL. ({reason})")
    try:
        redis.Redis.from_url(
            settings.REDIS_URL, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
        ).ping()
    except redis.RedisError as error:
        messages.append(f"Redis is unreachable. Start it or set REDIS_URL. ({error})")
    return messages


def create_database(*, should_recreate: bool) -> None:
    name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(name)
    with connect_to_maintenance_database() as maintenance:
        if should_recreate:
            maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if maintenance.execute(query, [name]).fetchone() is None:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


class Command(BaseCommand):
    help = "Checks PostgreSQL and Redis, creates the database, migrates it and loads the seed."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--recreate", action="store_true", help="Drop the database and flush Redis first."
        )

    def handle(self, *args: Any, recreate: bool, **options: Any) -> None:
        if messages := find_unreachable_services():
            raise CommandError("\n".join(messages))
        if recreate:
            redis.Redis.from_url(settings.REDIS_URL).flushdb()
        create_database(should_recreate=recreate)
        call_command("migrate", verbosity=0)
        call_command("import_resources")
