"""Sign-in, tokens and access control."""
