"""The check-processors command, which tries the configured processors with sample input."""
