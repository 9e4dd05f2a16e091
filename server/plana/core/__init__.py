"""Infrastructure that knows no resource: database, errors, schemas, settings, dates, text, mail and rate limits."""
