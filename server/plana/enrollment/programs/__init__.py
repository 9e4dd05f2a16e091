"""Programs, with their locations and requirements."""
