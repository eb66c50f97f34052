"""The Celery application and its one task, which runs a summary job."""

import asyncio
import logging

from celery import Celery
from redis.asyncio import Redis

from app.core.config import Settings
from app.core.error_handling import format_without_message
from app.schemas.summary import SummaryRequest, SummaryResponse
from app.services.processors import ProcessorError, open_processors
from app.services.summary.generation import generate_summary
from app.services.summary.job_store import SummaryJob, SummaryJobResult, SummaryJobStore
from app.services.summary.translation import translate_summary

logger = logging.getLogger(__name__)

TASK_NAME = "run_summary_job"
# Jobs wait on the processor and need little CPU, so threads serve many at once.
WORKER_THREADS = 32


def create_celery_app(redis_url: str) -> Celery:
    celery_app = Celery("tolka", broker=redis_url, set_as_current=False)
    celery_app.conf.update(
        task_ignore_result=True,
        worker_pool="threads",
        worker_concurrency=WORKER_THREADS,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )
    return celery_app


def create_worker_app(settings: Settings) -> Celery:
    celery_app = create_celery_app(settings.redis_url)

    # The only argument is an id, because a queued Celery message never expires.
    @celery_app.task(name=TASK_NAME, shared=False)
    def run_summary_job(job_id: str) -> None:
        asyncio.run(process_job(settings, job_id))

    return celery_app


async def process_job(settings: Settings, job_id: str) -> None:
    async with Redis.from_url(settings.redis_url) as redis:
        store = SummaryJobStore(redis, settings.secret_key)
        try:
            job = await store.take_job(job_id)
            if job is None:
                return
            result = SummaryJobResult(summary=await _compute_summary(settings, job))
        except ProcessorError as error:
            result = SummaryJobResult(error=str(error))
        except TimeoutError:
            result = SummaryJobResult(error="the job exceeded SUMMARY_TIMEOUT_SECONDS")
        except Exception as error:
            # Celery would log the exception's message, which can quote meeting content.
            logger.error("Summary job %s raised %s", job_id, format_without_message(error))
            result = SummaryJobResult(error="the worker failed")
        if result.error:
            logger.warning("Summary job %s failed: %s", job_id, result.error)
        await store.put_result(job_id, result)


async def _compute_summary(settings: Settings, job: SummaryJob) -> SummaryResponse:
    async with (
        asyncio.timeout(settings.summary_timeout_seconds),
        open_processors(settings) as processors,
    ):
        if isinstance(job.request, SummaryRequest):
            return await generate_summary(processors, job.request)
        return await translate_summary(processors, job.request)
