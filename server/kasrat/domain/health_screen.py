"""The fixed risk questions of the health screen."""

from enum import StrEnum, auto


class HealthQuestion(StrEnum):
    HEART = auto()
    CHEST_PAIN = auto()
    DIZZINESS = auto()
    CHRONIC_ILLNESS = auto()
    BONE_OR_JOINT = auto()
    PREGNANCY = auto()
    EATING_DISORDER = auto()
    SUPERVISION = auto()


HEALTH_QUESTION_TEXTS = {
    HealthQuestion.HEART: "Has a doctor told you that you have a heart or blood pressure problem?",
    HealthQuestion.CHEST_PAIN: "Do you get chest pain, at rest or when you are active?",
    HealthQuestion.DIZZINESS: "In the past year, have you fainted or felt dizzy enough to fall?",
    HealthQuestion.CHRONIC_ILLNESS: (
        "Do you have a long-term illness, such as diabetes or asthma, or take medicine for one?"
    ),
    HealthQuestion.BONE_OR_JOINT: (
        "Has a doctor limited your activity because of a bone or joint problem?"
    ),
    HealthQuestion.PREGNANCY: "Are you pregnant, or did you give birth in the past 6 months?",
    HealthQuestion.EATING_DISORDER: "Do you have, or have you had, an eating disorder?",
    HealthQuestion.SUPERVISION: "Have you been advised to exercise only under medical supervision?",
}
