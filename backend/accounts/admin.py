from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.throttles import AdminLoginAddressThrottle, AdminLoginEmailThrottle


class ThrottledLoginForm(AdminAuthenticationForm):
    def clean(self) -> dict[str, Any]:
        assert self.request is not None
        request = Request(self.request)
        email = self.cleaned_data.get("username", "")
        for throttle in (AdminLoginAddressThrottle(email), AdminLoginEmailThrottle(email)):
            if not throttle.allow_request(request, APIView()):
                raise ValidationError("Too many attempts. Try again later.", code="throttled")
        return super().clean()


admin.site.login_form = ThrottledLoginForm
