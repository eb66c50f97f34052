# One image for the API, the worker and migrations; docs/operating.md has the three commands.

FROM python:3.11-slim AS packages
RUN pip install --no-cache-dir "pdm>=2.30,<3"
WORKDIR /srv/tolka
COPY pyproject.toml pdm.lock ./
RUN python -m venv --without-pip .venv && pdm sync --prod --venv in-project
# The server's user cannot write bytecode, and compiling at each start takes seconds.
RUN python -m compileall -q .venv/lib

FROM python:3.11-slim
RUN useradd --system --uid 10001 tolka
WORKDIR /srv/tolka
COPY --from=packages /srv/tolka/.venv .venv
COPY alembic.ini ./
COPY migrations migrations
COPY app app
ENV PATH="/srv/tolka/.venv/bin:$PATH" PYTHONUNBUFFERED=1 UVICORN_HOST=0.0.0.0
USER tolka
EXPOSE 8000
CMD ["python", "-m", "app"]
