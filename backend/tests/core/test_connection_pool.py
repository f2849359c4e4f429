import psycopg
import pytest
from django.db import connection

from accounts.models import User


@pytest.mark.django_db(transaction=True)
def test_query_succeeds_after_the_server_closes_every_pooled_connection():
    connection.close()
    pool = connection.pool
    pooled_connections = [pool.getconn() for _ in range(pool.max_size)]
    process_ids = [pooled.info.backend_pid for pooled in pooled_connections]
    for pooled in pooled_connections:
        pool.putconn(pooled)
    with psycopg.connect(**connection.get_connection_params()) as other_connection:
        statement = "SELECT pg_terminate_backend(pid, 5000) FROM unnest(%s::int[]) AS pid"
        other_connection.execute(statement, [process_ids])

    assert User.objects.count() == 0
