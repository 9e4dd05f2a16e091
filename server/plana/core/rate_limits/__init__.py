"""Rate limits that hold across server processes."""
