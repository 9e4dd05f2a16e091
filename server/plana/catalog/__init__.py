"""Reference data for devices."""
