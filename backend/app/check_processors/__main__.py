import sys

from app.check_processors.command import run_command

sys.exit(run_command())
