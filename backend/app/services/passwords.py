"""Argon2 password hashing, off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

# One thread with one lane: a burst of logins queues here, using at most one core and 64 MiB,
# and never occupies the event loop's default executor.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hash")
_hasher = PasswordHash([Argon2Hasher(parallelism=1)])


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, _hasher.hash, _normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A missing `password_hash` takes as long as a mismatch, so timing reveals no account."""
    if password_hash is None:
        await hash_password(password)
        return False
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _hasher.verify, _normalize_password(password), password_hash
    )


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether they type composed or full-width characters."""
    return unicodedata.normalize("NFKC", password)
