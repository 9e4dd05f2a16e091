"""The identity of faculty: namesakes, invited attendings, corrected names and the director's confirmation."""
