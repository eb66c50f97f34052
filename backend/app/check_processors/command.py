"""Arguments, settings and output of check-processors."""

import argparse
import asyncio
from collections.abc import Sequence
from pathlib import Path

from pydantic import ValidationError

from app.check_processors.chat_checks import check_chat
from app.check_processors.corpus import SAMPLES_DIRECTORY, CorpusError, Recording, load_corpus
from app.check_processors.transcription_checks import check_transcription
from app.core.config import SETTINGS_CONFIG
from app.core.processor_settings import ProcessorSettings
from app.services.processors import open_processors


class _CommandSettings(ProcessorSettings):
    """The command needs no database, Redis or secret key."""

    model_config = SETTINGS_CONFIG


def run_command(argv: Sequence[str] | None = None) -> int:
    """Return the exit status: 1 if a check failed. Invalid input exits with 2."""
    parser = argparse.ArgumentParser(
        prog="check-processors", description="Send sample audio and text to the processors."
    )
    parser.add_argument(
        "--corpus",
        type=Path,
        default=SAMPLES_DIRECTORY,
        metavar="DIRECTORY",
        help="16 kHz mono recordings and a manifest.tsv with the columns file, language and "
        "reference_text; default: three synthetic sentences",
    )
    arguments = parser.parse_args(argv)
    try:
        settings = _CommandSettings()
        recordings = load_corpus(arguments.corpus)
    except ValidationError as error:
        parser.error(
            "; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        )
    except CorpusError as error:
        parser.error(str(error))
    return asyncio.run(run_checks(settings, recordings))


async def run_checks(settings: ProcessorSettings, recordings: list[Recording]) -> int:
    """Print each result as it arrives, and return the exit status."""
    exit_status = 0
    async with open_processors(settings) as processors:
        for results in (check_transcription(processors, recordings), check_chat(processors)):
            async for result in results:
                print(f"{result.status:<5} {result.name:<23} {result.detail}", flush=True)
                if result.status == "FAIL":
                    exit_status = 1
    return exit_status
