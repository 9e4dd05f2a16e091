"""Break room scores and leaderboards."""
