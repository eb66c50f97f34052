"""Run the fake processors: python -m dev.fake_processors --port 8100"""

import argparse
import asyncio
from contextlib import suppress

from dev.fake_processors import FakeProcessorConfig, create_demo_config, run_fake_processors


async def serve_forever(config: FakeProcessorConfig, port: int) -> None:
    async with run_fake_processors(config, port=port) as base_url:
        print(f"Fake processors: {base_url}", flush=True)
        await asyncio.Event().wait()


def main() -> None:
    parser = argparse.ArgumentParser(description="Serve fake processors and print their base URL.")
    parser.add_argument("--port", type=int, default=0, help="default: any free port")
    parser.add_argument(
        "--config",
        type=FakeProcessorConfig.model_validate_json,
        default=create_demo_config(),
        help="JSON with the fields of FakeProcessorConfig; default: realistic delays",
    )
    arguments = parser.parse_args()
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_forever(arguments.config, arguments.port))


if __name__ == "__main__":
    main()
