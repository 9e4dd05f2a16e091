from tests.access.matrix import USERS, Entry, expect_status, send_json
from tests.factories import PASSWORD

ENTRIES = [
    Entry("POST /lock/password-check", expect_status(204, *USERS), send_json(password=PASSWORD)),
    Entry("PUT /lock/preference", expect_status(204, *USERS), send_json(biometricEnabled=True)),
]
