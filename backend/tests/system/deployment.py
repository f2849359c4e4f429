"""Runs the Procfile with production settings against its own PostgreSQL and Redis."""

import os
import secrets
import subprocess
import sys
from pathlib import Path

import psycopg
from cryptography.fernet import Fernet
from django.conf import settings

from tests.system.data_stores import create_postgres, create_redis, find_postgres_program
from tests.system.processes import HOST, ManagedProcess, find_free_port, is_listening


def read_procfile():
    lines = (settings.BASE_DIR / "Procfile").read_text().splitlines()
    return dict(line.split(": ", 1) for line in lines)


class Deployment:
    def __init__(self, directory, *, smtp_port, model_url):
        self.directory = directory
        postgres_port, redis_port = find_free_port(), find_free_port()
        self.web_port, self.socket_port = find_free_port(), find_free_port()
        self.database_url = f"postgres://postgres@{HOST}:{postgres_port}/postgres"
        self.redis_url = f"redis://{HOST}:{redis_port}/0"
        self.environment = {
            "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "FIELD_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
            "ALLOWED_HOSTS": HOST,
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "MEDIA_ROOT": str(directory / "media"),
            "PLAN_MODEL": "chat",
            "PLAN_MODEL_BASE_URL": model_url,
            "PLAN_MODEL_NAME": "test-model",
            "EMAIL_HOST": HOST,
            "EMAIL_PORT": str(smtp_port),
            "EMAIL_USE_TLS": "false",
            "DEFAULT_FROM_EMAIL": "stepwell@example.com",
            "PORT": str(self.web_port),
            "SOCKET_PORT": str(self.socket_port),
            "WEB_CONCURRENCY": "2",
        }
        self.processes = {
            "postgres": create_postgres(directory, postgres_port),
            "redis": create_redis(directory, redis_port),
            "web": self._create_process("web", lambda: is_listening(self.web_port)),
            "socket": self._create_process("socket", lambda: is_listening(self.socket_port)),
            "worker": self._create_process("worker"),
            "scheduler": self._create_process("scheduler"),
        }

    def _create_process(self, name, is_ready=lambda: True):
        return ManagedProcess(
            read_procfile()[name],
            log_path=self.directory / f"{name}.log",
            is_ready=is_ready,
            cwd=settings.BASE_DIR,
            env=self.environment,
        )

    def run_command(self, command, **environment_overrides):
        return subprocess.run(
            command,
            shell=True,
            cwd=settings.BASE_DIR,
            env=self.environment | environment_overrides,
            capture_output=True,
            text=True,
            timeout=120,
        )

    def start(self, *names):
        """Start the stopped processes among `names`, or among all if none is given."""
        processes = [self.processes[name] for name in names or self.processes]
        for process in processes:
            process.start()
        for process in processes:
            process.wait_until_ready()

    def stop(self, *names):
        for name in names or reversed(self.processes):
            self.processes[name].stop()

    def execute_sql(self, statement, *parameters):
        with psycopg.connect(self.database_url) as connection:
            cursor = connection.execute(statement, parameters)
            return cursor.fetchall() if cursor.description else None

    def dump_database(self):
        command = [find_postgres_program("pg_dump"), self.database_url]
        return subprocess.check_output(command, text=True)

    def read_logs(self):
        return "".join(process.log_path.read_text() for process in self.processes.values())
