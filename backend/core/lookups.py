from typing import Any

from django.db.models import Lookup


class InArray(Lookup):
    """`field__in_array=values` is `field__in=values` with one array parameter.

    The ORM resolves and compiles each value of `in` separately, which takes longer than the query.
    """

    lookup_name = "in_array"
    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        column_sql, column_params = self.process_lhs(compiler, connection)
        column_type = self.lhs.output_field.cast_db_type(connection)
        return f"{column_sql} = ANY(%s::{column_type}[])", (*column_params, list(self.rhs))
