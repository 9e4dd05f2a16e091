from plana.accounts.schemas import Account
from plana.auth.access import require_user
from plana.auth.caller import get_caller
from plana.blueprint import create_blueprint
from plana.members.fellowships import list_fellowships

blueprint = create_blueprint("accounts")


@blueprint.get("/me", responses={200: Account})
@require_user
def get_account() -> Account:
    """Return the caller's profile, current membership and permissions."""
    caller = get_caller()
    return Account(
        user=caller.user,
        membership=caller.membership,
        program=caller.membership.program if caller.membership else None,
        fellowship=next(iter(list_fellowships(caller.user.id)), None),
        permissions=sorted(caller.permissions),
    )
