from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.throttles import AccountExportThrottle
from profiles.deletion import delete_account
from profiles.export import export_account, render_export
from profiles.selectors import get_profile
from profiles.serializers import (
    AccountDeletionSerializer,
    ProfileSerializer,
    ProfileUpdateSerializer,
)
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


class AccountApi(APIView):
    @extend_schema(operation_id="deleteAccount", responses={200: AccountDeletionSerializer})
    def delete(self, request: Request) -> Response:
        """Deletes the account and all its data. Every token of the account then gets 401."""
        delete_account(user=get_user(request))
        return Response(AccountDeletionSerializer({"deleted": True}).data)


class AccountExportApi(APIView):
    throttle_classes = (AccountExportThrottle,)

    @extend_schema(operation_id="exportAccount", responses=OpenApiTypes.OBJECT)
    def get(self, request: Request) -> StreamingHttpResponse:
        """Everything held about the user: the account, an array of rows per table, and photos."""
        user = get_user(request)
        chunks = render_export(user=user, export=export_account(user=user))
        return StreamingHttpResponse(chunks, content_type="application/json")
