from enum import StrEnum


class HazardLabel(StrEnum):
    LOW = "low"
    MODERATE = "moderate"
    HIGH = "high"
    EXTREME = "extreme"


def get_hazard_label(hazard_rating: int | None) -> HazardLabel | None:
    if hazard_rating is None:
        return None
    if hazard_rating <= 3:
        return HazardLabel.LOW
    if hazard_rating <= 6:
        return HazardLabel.MODERATE
    if hazard_rating <= 8:
        return HazardLabel.HIGH
    return HazardLabel.EXTREME
