from pydantic import StrictBool

from plana.auth.schemas import Password
from plana.core.schemas import Schema


class UnlockBody(Schema):
    password: Password


class LockPreferenceBody(Schema):
    biometric_enabled: StrictBool
