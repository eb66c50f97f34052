"""Write backend/openapi.json. Needs no settings and no database."""

import json

from app.core.config import BACKEND_DIRECTORY
from app.core.openapi import build_openapi
from app.main import create_app

OPENAPI_FILE = BACKEND_DIRECTORY / "openapi.json"

if __name__ == "__main__":
    document = json.dumps(build_openapi(create_app()), indent=2, ensure_ascii=False)
    OPENAPI_FILE.write_text(f"{document}\n", encoding="utf-8")
