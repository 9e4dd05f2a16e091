"""Changes of notification preferences. Enabling feedback requests also mails the waiting ones."""
