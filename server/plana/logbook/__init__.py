"""A fellow's cases, activities and procedures, and the clock that orders writes to synced rows."""
