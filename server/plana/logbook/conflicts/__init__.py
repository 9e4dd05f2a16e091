"""Values that a concurrent change replaced."""
