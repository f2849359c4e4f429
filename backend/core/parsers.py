from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


# DRF applies DATA_UPLOAD_MAX_MEMORY_SIZE only to subclasses of JSONParser.
class OrjsonParser(JSONParser):
    """Accepts only values that a field error can quote, and that can be rendered again."""

    def parse(self, stream: IO[Any], *args: Any, **kwargs: Any) -> Any:
        try:
            data = orjson.loads(stream.read())
            orjson.dumps(data)
        except orjson.JSONDecodeError as error:
            raise ParseError(f"The JSON body is invalid at position {error.pos}.") from None
        except orjson.JSONEncodeError:
            raise ParseError("The JSON body is nested too deeply.") from None
        return data
