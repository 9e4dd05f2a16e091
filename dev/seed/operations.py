"""What the demo cases say about each operation."""

from random import Random
from typing import Any

# Each operation draws once from every list. None adds no step, and a repeated key is more likely.
ENDOLASER = ["endolaser"] * 7 + [None]
TAMPONADE = ["c3f8"] * 4 + ["sf6"] * 4 + ["silicone_oil"]
COMPLEX_REPAIR = [
    ["endolaser"],
    ["silicone_oil", "silicone_oil", "c3f8"],
    ["retinectomy", "pfo", "lensectomy", None, None, None],
]
STEP_CHOICES = {
    "PPV for RD": [ENDOLASER, TAMPONADE, ["pfo", "cryopexy"] + [None] * 8],
    "PPV + SB": [ENDOLASER, TAMPONADE, ["lensectomy"] + [None] * 7],
    "Complex RD repair": COMPLEX_REPAIR,
    "Complex RD repair + SB": COMPLEX_REPAIR,
    "Scleral buckle": [["cryopexy"], ["drainage", "sf6", None]],
    "Pneumatic retinopexy": [["cryopexy", None], ["sf6", "c3f8"]],
    "PPV + ERM peel": [["ilm_peel", "ilm_peel", "fluid_air_exchange", None, None], ["phaco_iol"] + [None] * 19],
    "PPV + ILM peel": [["sf6"] * 4 + ["c3f8"]],
    "PPV": [["fluid_air_exchange", "injection", None, None, None]],
    "PPV + PRP": [["membrane_peel", None, None], ["injection", "fluid_air_exchange", None]],
    "Oil removal": [["endolaser", "fluid_air_exchange", None, None]],
    "PPV + lensectomy": [["secondary_iol", None, None]],
    "PPV + subretinal surgery": [["sf6"]],
    "PPV + IOFB removal": [["endolaser"], ["lensectomy", None]],
}
NOTES_BY_GROUP = {
    "detachment": [
        "Shave the inferior base before PFO next time.",
        "Found a second break on depression. Look at every clock hour.",
        "Mark the breaks with diathermy before the air exchange.",
        "Drained through the primary break, so no retinotomy was needed.",
    ],
    "complex_detachment": [
        "Star folds released once I went bimanual.",
        "Retinectomy was too short at first. Extend into healthy retina.",
        "Segment first, then delaminate. Diathermy as I go.",
    ],
    "buckle_alone": [
        "Scleral passes were shallow. Keep the needle flat.",
        "First external drainage on my own.",
        "Mark the break before placing any suture.",
    ],
    "macula": [
        "Regrasp closer to the edge of the flap.",
        "Pinch and peel worked better than the scraper.",
        "Restained and found a temporal ILM remnant.",
        "Keep the light pipe farther from the fovea.",
    ],
    "vitreous": [
        "Triamcinolone showed that the hyaloid was still down.",
        "Lower the infusion pressure to check for bleeders.",
    ],
    "lens": [
        "Trailing haptic is easier from the side port.",
        "Clear the vitreous around the lens before lifting it.",
    ],
}
NOTES_BY_COMPLICATION = {
    "iatrogenic_tear": "Small tear near the vitreous base. Lasered at once.",
    "lens_touch": "Crossed the midline with the cutter. Switch hands sooner.",
    "retinal_touch": "Brushed the retina outside the arcade. Refocus before reaching.",
}
COMPLICATION_WEIGHTS = [5, 2, 1]
COMPLICATION_PROBABILITY = 0.06
NOTE_PROBABILITY = 0.2
EYE_CHOICES = ["right", "left"] * 3 + [None]


def build_operation_columns(random: Random, name: str, category: str, group: str) -> dict[str, Any]:
    """Return the steps, eye, complications and private note of one case of the procedure `name`."""
    step_keys = [key for choices in STEP_CHOICES.get(name, []) if (key := random.choice(choices))]
    complication_keys, note = [], None
    if category == "PPV" and random.random() < COMPLICATION_PROBABILITY:
        complication_keys = random.choices(list(NOTES_BY_COMPLICATION), COMPLICATION_WEIGHTS)
        note = NOTES_BY_COMPLICATION[complication_keys[0]]
    elif category in ("PPV", "SB") and group in NOTES_BY_GROUP and random.random() < NOTE_PROBABILITY:
        note = random.choice(NOTES_BY_GROUP[group])
    return {
        "step_keys": step_keys,
        "eye": random.choice(EYE_CHOICES),
        "complication_keys": complication_keys,
        "private_note": note,
    }
