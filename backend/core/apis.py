from django.core.cache import cache
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class PublicApi(APIView):
    """A route that needs no token, and ignores one that is sent."""

    authentication_classes = ()
    permission_classes = (AllowAny,)


class HealthApi(PublicApi):
    @extend_schema(operation_id="checkHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Succeeds when PostgreSQL and Redis both respond."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        cache.get("health")
        return Response(status=204)
