"""The sync rules of each synced resource."""
