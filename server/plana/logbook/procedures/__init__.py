"""Catalog procedures, custom procedures and favorites."""
