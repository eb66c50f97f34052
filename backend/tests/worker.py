"""Runs the real Celery worker for a test."""

from tests.processes import build_environment, run_module


def run_worker(settings, log_path, **extra_environment):
    """Return an async context manager. Jobs wait in the queue while the worker starts."""
    arguments = ["celery", "-A", "app.worker", "worker", "--loglevel=DEBUG"]
    return run_module(arguments, build_environment(settings) | extra_environment, log_path)
