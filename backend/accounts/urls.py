from django.urls import path

from accounts import apis

urlpatterns = [
    path("auth/signup", apis.SignUpApi.as_view()),
    path("auth/signin", apis.SignInApi.as_view()),
    path("auth/signout", apis.SignOutApi.as_view()),
    path("auth/reset-request", apis.ResetRequestApi.as_view()),
    path("auth/reset-confirm", apis.ResetConfirmApi.as_view()),
    path("auth/change-password", apis.PasswordChangeApi.as_view()),
]
