"""Python imports this module at start-up when its directory is on PYTHONPATH.

It reports every file that the process opens for writing, including an unnamed temporary file,
which no directory listing shows.
"""

import os
import sys


def report_write(event, arguments):
    if event != "open":
        return
    path, _, flags = arguments
    if flags & (os.O_WRONLY | os.O_RDWR) and not isinstance(path, int) and path != os.devnull:
        print(f"write audit: opened {path}", file=sys.stderr)


sys.addaudithook(report_write)
print("write audit: started", file=sys.stderr)
