"""The real Celery worker with development settings and the adjustable clock."""

from dev.clock import DevClock
from dev.settings import load_dev_settings
from flagside.worker import run_worker

if __name__ == "__main__":
    run_worker(load_dev_settings(), DevClock())
