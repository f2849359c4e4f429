from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from profiles.selectors import get_profile
from profiles.serializers import ProfileSerializer, ProfileUpdateSerializer
from profiles.services import update_profile


class ProfileApi(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(get_profile(user=get_user(request))).data)

    @extend_schema(
        operation_id="updateProfile", request=ProfileUpdateSerializer, responses=ProfileSerializer
    )
    def put(self, request: Request) -> Response:
        changes = ProfileUpdateSerializer.parse_data(request.data)
        update_profile(user=get_user(request), changes=changes)
        return self.get(request)
