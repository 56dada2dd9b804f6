"""Weekly set targets for each major muscle, after the ACSM and NSCA guidelines."""

from typing import NamedTuple

from kasrat.domain.enums import Experience, Goal, Muscle

MAJOR_MUSCLES = (
    Muscle.CHEST,
    Muscle.BACK,
    Muscle.SHOULDERS,
    Muscle.QUADS,
    Muscle.HAMSTRINGS,
    Muscle.GLUTES,
)


class VolumeTarget(NamedTuple):
    min_set_count: int
    max_set_count: int


GENERAL_TARGETS = {
    Experience.NOVICE: VolumeTarget(4, 8),
    Experience.INTERMEDIATE: VolumeTarget(8, 12),
    Experience.ADVANCED: VolumeTarget(10, 14),
}
TARGETS_BY_GOAL = {
    Goal.GAIN: {
        Experience.NOVICE: VolumeTarget(6, 10),
        Experience.INTERMEDIATE: VolumeTarget(10, 16),
        Experience.ADVANCED: VolumeTarget(12, 20),
    },
    Goal.STRENGTH: {
        Experience.NOVICE: VolumeTarget(4, 8),
        Experience.INTERMEDIATE: VolumeTarget(6, 12),
        Experience.ADVANCED: VolumeTarget(8, 15),
    },
    Goal.FAT_LOSS: GENERAL_TARGETS,
    Goal.MAINTAIN: GENERAL_TARGETS,
}


def get_volume_target(goal: Goal, experience: Experience) -> VolumeTarget:
    return TARGETS_BY_GOAL[goal][experience]
