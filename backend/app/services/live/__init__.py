"""The stages between a meeting's audio and its segments. pipeline.py connects them."""
