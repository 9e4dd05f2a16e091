"""The documents with which iOS and Android verify that the phone app may open this site's links and passwords."""

APP_ID = "app.plana"


def build_apple_association(team_id: str) -> dict[str, object]:
    app_ids = [f"{team_id}.{APP_ID}"]
    return {
        "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/app/*"}]}]},
        "webcredentials": {"apps": app_ids},
    }


def build_android_association(certificate_fingerprints: list[str]) -> list[dict[str, object]]:
    relations = ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"]
    target = {"namespace": "android_app", "package_name": APP_ID, "sha256_cert_fingerprints": certificate_fingerprints}
    return [{"relation": relations, "target": target}]
