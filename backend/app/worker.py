"""Entry point of the Celery worker: celery -A app.worker worker"""

from app.core.config import Settings
from app.services.summary.task import create_worker_app

celery = create_worker_app(Settings())
