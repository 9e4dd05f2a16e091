"""Development tooling. The release does not use it."""
