from typing import Any

from django.core.management.base import BaseCommand

from dev.demo_data import DEMO_PASSWORD, load_demo_account, read_demo_accounts


class Command(BaseCommand):
    help = "Creates a login for each role, with plans in progress. Run import_resources first."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Demo logins (password: {DEMO_PASSWORD})")
        for account in read_demo_accounts():
            load_demo_account(account=account)
            self.stdout.write(f"  {account.email}")
