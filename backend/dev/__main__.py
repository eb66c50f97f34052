"""Run the API, the Celery worker, a mail inbox and the fake processors, until Ctrl-C."""

import argparse
import asyncio
import signal
import sys
from asyncio.subprocess import Process
from contextlib import AsyncExitStack
from types import FrameType

import uvicorn
from pydantic import ValidationError

from app.core.config import Settings
from app.core.uvicorn_options import UVICORN_OPTIONS
from dev.api import open_dev_app
from dev.child_processes import run_module
from dev.environment import LOOPBACK_HOST, DevEnvironment, apply_dev_defaults
from dev.prerequisites import PrerequisiteError, check_port, check_redis, prepare_database
from dev.seed import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_account

WORKER_COMMAND = ["celery", "--quiet", "-A", "app.worker", "worker"]
GRACEFUL_SHUTDOWN_SECONDS = 2


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        """Never force the exit: one Ctrl-C arrives from both the terminal and the parent."""
        self.should_exit = True


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default=LOOPBACK_HOST, help="the API's address (%(default)s)")
    parser.add_argument("--port", type=int, default=8000, help="the API's port (%(default)s)")
    parser.add_argument(
        "--processor-port", type=int, default=8001, help="the fake processors' port (%(default)s)"
    )
    parser.add_argument(
        "--api-only", action="store_true", help="start neither the worker nor the fake processors"
    )
    parser.add_argument(
        "--fakes-only",
        action="store_true",
        help="ignore the configured processors, SMTP server and sign-in providers",
    )
    return parser.parse_args()


def list_child_commands(
    arguments: argparse.Namespace, environment: DevEnvironment
) -> list[list[str]]:
    if arguments.api_only:
        return []
    if not environment.uses_fake_processors:
        return [WORKER_COMMAND]
    return [WORKER_COMMAND, ["dev.fake_processors", "--port", str(arguments.processor_port)]]


def print_start_message(arguments: argparse.Namespace, environment: DevEnvironment) -> None:
    print(f"Tolka API: http://{arguments.host}:{arguments.port}")
    print(f"Test login: {DEMO_EMAIL} / {DEMO_PASSWORD}", flush=True)
    if environment.uses_fake_processors:
        print(
            "Demo mode: fake processors answer with a scripted meeting. "
            "Set TRANSCRIPTION_BASE_URL and CHAT_BASE_URL in backend/.env to use real ones.",
            flush=True,
        )


async def watch_child(
    server: uvicorn.Server, child: Process, name: str, failures: list[str]
) -> None:
    """Stop `server` and add to `failures` if `child` exits before it."""
    exit_code = await child.wait()
    if not server.should_exit:
        failures.append(f"Stopped, because {name} exited with code {exit_code}")
        server.should_exit = True


async def run_services(
    arguments: argparse.Namespace, environment: DevEnvironment, settings: Settings
) -> list[str]:
    """Run until a signal arrives or a child exits, and return the failures."""
    await seed_demo_account(settings.database_url)
    failures: list[str] = []
    async with AsyncExitStack() as stack:
        app = await stack.enter_async_context(open_dev_app(settings, environment))
        config = uvicorn.Config(app, arguments.host, arguments.port, **UVICORN_OPTIONS)
        config.timeout_graceful_shutdown = GRACEFUL_SHUTDOWN_SECONDS
        server = DevServer(config)
        # Uvicorn handles signals only while it serves, but the children outlive that.
        for stop_signal in (signal.SIGINT, signal.SIGTERM):
            signal.signal(stop_signal, server.handle_exit)

        watchers = []
        for command in list_child_commands(arguments, environment):
            child = await stack.enter_async_context(run_module(*command))
            watchers.append(asyncio.create_task(watch_child(server, child, command[0], failures)))

        print_start_message(arguments, environment)
        await server.serve()
        for watcher in watchers:
            watcher.cancel()
    return failures


def main() -> None:
    arguments = parse_arguments()
    environment = apply_dev_defaults(arguments.processor_port, fakes_only=arguments.fakes_only)
    try:
        settings = Settings()
        check_port(arguments.host, arguments.port, "--port")
        if environment.uses_fake_processors and not arguments.api_only:
            check_port(LOOPBACK_HOST, arguments.processor_port, "--processor-port")
        check_redis(settings.redis_url, "REDIS_URL")
        prepare_database(settings.database_url, "DATABASE_URL")
    except (PrerequisiteError, ValidationError) as error:
        sys.exit(str(error))
    if arguments.fakes_only:
        settings.apple_client_id = settings.google_client_id = None
    if failures := asyncio.run(run_services(arguments, environment, settings)):
        sys.exit(failures[0])


if __name__ == "__main__":
    main()
