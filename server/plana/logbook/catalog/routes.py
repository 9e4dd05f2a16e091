from plana.auth.access import require_user
from plana.auth.caller import get_caller
from plana.core.blueprint import create_blueprint
from plana.logbook.catalog.schemas import Catalog
from plana.logbook.catalog.service import load_catalog

blueprint = create_blueprint("catalog")


@blueprint.get("/catalog", responses={200: Catalog})
@require_user
def get_catalog() -> Catalog:
    """Return the procedures, and the locations, attendings and requirements of the caller's programs."""
    return load_catalog(get_caller().user.id)
