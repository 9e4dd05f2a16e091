from plana.auth.access import require_user
from plana.auth.caller import get_caller
from plana.auth.lock.schemas import LockPreferenceBody, UnlockBody
from plana.auth.service import confirm_password
from plana.core.blueprint import create_blueprint

blueprint = create_blueprint("lock")


@blueprint.post("/lock/password-check", responses={204: None})
@require_user
def check_unlock_password(body: UnlockBody) -> None:
    """Check the caller's password without starting another session."""
    confirm_password(get_caller().user, body.password)


@blueprint.put("/lock/preference", responses={204: None})
@require_user
def set_lock_preference(body: LockPreferenceBody) -> None:
    """Record the caller's latest choice on any device. No device locks or unlocks because of it."""
    get_caller().user.biometric_enabled = body.biometric_enabled
