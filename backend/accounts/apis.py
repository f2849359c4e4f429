from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import throttles
from accounts.authentication import get_token
from accounts.models import User
from accounts.password_reset import reset_password
from accounts.serializers import (
    PasswordChangeSerializer,
    ResetCodeSerializer,
    ResetConfirmSerializer,
    SessionSerializer,
    SignInSerializer,
    SignUpSerializer,
)
from accounts.services import change_password, create_account, create_session
from accounts.tasks import send_reset_code_task
from core.apis import PublicApi


class SignUpApi(PublicApi):
    throttle_classes = (throttles.SignUpAddressThrottle,)

    @extend_schema(
        operation_id="signUp", request=SignUpSerializer, responses={201: SessionSerializer}
    )
    def post(self, request: Request) -> Response:
        session = create_account(**SignUpSerializer.parse_data(request.data))
        return Response(SessionSerializer(session).data, status=201)


class SignInApi(PublicApi):
    throttle_classes = (
        throttles.SignInAddressThrottle,
        throttles.SignInEmailThrottle,
        throttles.SignInEmailAddressThrottle,
    )

    @extend_schema(operation_id="signIn", request=SignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        session = create_session(**SignInSerializer.parse_data(request.data))
        return Response(SessionSerializer(session).data)


class SignOutApi(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        get_token(request).delete()
        return Response(status=204)


class ResetRequestApi(PublicApi):
    throttle_classes = (throttles.ResetAddressThrottle, throttles.ResetRequestEmailThrottle)

    @extend_schema(
        operation_id="requestPasswordReset", request=ResetCodeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Emails a code if the account exists. The response does not reveal whether it does."""
        email = ResetCodeSerializer.parse_data(request.data)["email"]
        user_id = User.objects.filter(email=email).values_list("id", flat=True).first()
        # Enqueued for an unknown email too, so that the response time is the same.
        send_reset_code_task.delay(str(user_id) if user_id else None)
        return Response(status=204)


class ResetConfirmApi(PublicApi):
    throttle_classes = (throttles.ResetAddressThrottle, throttles.ResetConfirmEmailThrottle)

    @extend_schema(
        operation_id="confirmPasswordReset", request=ResetConfirmSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Sets the password and signs out every device."""
        reset_password(**ResetConfirmSerializer.parse_data(request.data))
        return Response(status=204)


class PasswordChangeApi(APIView):
    throttle_classes = (throttles.PasswordChangeThrottle,)

    @extend_schema(
        operation_id="changePassword", request=PasswordChangeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Sets the password and signs out every other device."""
        passwords = PasswordChangeSerializer.parse_data(request.data)
        change_password(token=get_token(request), **passwords)
        return Response(status=204)
