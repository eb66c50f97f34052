"""Run `uvicorn app.main:create_app --factory` with UVICORN_OPTIONS as its defaults.

`python -m app` takes every Uvicorn option, such as `--host`, `--port` and `--workers`.
"""

import uvicorn

from app.core.uvicorn_options import UVICORN_OPTIONS

if __name__ == "__main__":
    uvicorn.main(default_map={"app": "app.main:create_app", "factory": True, **UVICORN_OPTIONS})
