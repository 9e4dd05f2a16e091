"""Program memberships."""
