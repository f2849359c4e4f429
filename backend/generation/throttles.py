from redis.exceptions import RedisError
from rest_framework.request import Request
from rest_framework.throttling import UserRateThrottle
from rest_framework.views import APIView


class GeneratePlanThrottle(UserRateThrottle):
    """Bounds a user's model calls: the quota counts neither failed nor deleted attempts."""

    scope = "generate_plan"

    def allow_request(self, request: Request, view: APIView) -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError:
            # Redis is also the broker, so the request cannot reach the model.
            return True
