from datetime import date, timedelta
from functools import cache

import holidays

SATURDAY = 5


@cache
def get_holidays(year: int) -> frozenset[date]:
    # The two categories together hold both North Carolina's and the federal office closures.
    return frozenset(
        holidays.country_holidays(
            "US", subdiv="NC", years=year, categories=(holidays.PUBLIC, holidays.GOVERNMENT)
        )
    )


def is_business_day(day: date) -> bool:
    return day.weekday() < SATURDAY and day not in get_holidays(day.year)


def get_business_day_on_or_before(day: date) -> date:
    while not is_business_day(day):
        day -= timedelta(days=1)
    return day
