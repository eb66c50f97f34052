"""Argon2 password hashing, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

# A burst of logins queues here, using at most one core and no thread of the default executor.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hash")
# OWASP's Argon2id parameters. pwdlib's default of 4 lanes would occupy 4 cores.
_hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(_executor, _hasher.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A missing `password_hash` takes as long as a mismatch, so timing reveals no account."""
    if password_hash is None:
        await hash_password(password)
        return False
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _hasher.verify, password, password_hash
    )
