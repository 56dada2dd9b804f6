export const drafts = {
  title: 'Draft with AI',
  theClient: 'your client',
  buildManually: 'Build manually',
  form: {
    basis: 'From {{name}}’s intake',
    schedule: '{{days}} days · {{minutes}} min',
    bodyweightOnly: 'Bodyweight only',
    weeks: 'Weeks',
    weeksHint: 'Blocks of 6 weeks or more get a lighter week.',
    instructions: 'Instructions (optional)',
    instructionsPlaceholder: 'Focus on glutes. No deadlifts from the floor.',
    privacy:
      'The AI gets the training answers, never a name or contact. {{name}} sees nothing until you publish.',
    remaining_one: '{{count}} draft left today',
    remaining_other: '{{count}} drafts left today',
    submit: 'Create draft',
    retry: 'Try again',
  },
  progress: {
    title: 'Drafting {{name}}’s plan',
    message: 'This usually takes 20–30 seconds.',
    slowMessage: 'It’s taking longer than usual. We stop at 45 seconds.',
    elapsed: 'Time so far',
    next: 'When the AI replies, Kasrat',
    checks: {
      pool: 'Keeps only exercises that suit the equipment and injuries',
      volume: 'Fits the days, session length and weekly sets',
      loads: 'Works out each load from the 1RMs',
    },
    leave: 'Continue in the background',
    leaveHint: 'The draft will be on {{name}}’s page.',
  },
  notice: {
    pendingTitle: 'Drafting a plan…',
    pendingMessage: 'It appears here in about half a minute.',
    completedTitle: 'Your AI draft is ready',
    completedMessage: 'Review it, edit it, then publish.',
    dismiss: 'Dismiss',
  },
  refusal: {
    intake_missing: {
      title: 'No intake yet',
      message:
        'A draft starts from {{name}}’s goal, equipment and health answers. Ask {{name}} to finish the intake in Kasrat.',
      managedMessage:
        'A draft starts from {{name}}’s goal, equipment and health answers. Fill in the intake together first.',
    },
    ai_consent_missing: {
      title: 'AI drafting isn’t allowed',
      message:
        '{{name}} chose plans built by hand only, and can change that under Profile.',
      managedMessage:
        '{{name}} chose plans built by hand only. If that changes, update the intake.',
    },
    draft_model_unconfigured: {
      title: 'AI drafting isn’t set up',
      message:
        'This Kasrat server isn’t connected to an AI model. You can still build a plan by hand or from a template.',
    },
    draft_quota_reached: {
      title: 'No drafts left today',
      message:
        'You’ve used your AI drafts for the last 24 hours. Try again later, or build this one by hand.',
    },
    openIntake: 'Open the intake',
  },
  referral: {
    title: '{{name}} should see a doctor first',
    message:
      'The health screen shows a risk, so Kasrat won’t draft a plan. Please refer {{name}} to a qualified professional.',
    notNow: 'Not now',
    review:
      'A changed answer counts until you acknowledge it on the client’s page.',
  },
  risk: {
    heart: 'Heart or blood pressure problem',
    chest_pain: 'Chest pain',
    dizziness: 'Dizziness or fainting',
    chronic_illness: 'Long-term illness or its medicine',
    bone_or_joint: 'Bone or joint restriction',
    pregnancy: 'Pregnancy or recent birth',
    eating_disorder: 'Eating disorder',
    supervision: 'Advised to exercise under supervision',
  },
  riskAnswered: 'Answered yes on {{date}}',
  riskWithdrawn: 'Yes on {{date}}, changed to no on {{withdrawnDate}}',
  healthChange: {
    title: '{{name}} changed the intake',
    withdrawnSummary: 'A health answer went from yes to no.',
    conflictSummary: 'The current plan may no longer suit.',
    withdrawnHeading: 'Changed to no',
    withdrawnHint:
      'Talk to {{name}} first. Once you acknowledge it, this answer no longer blocks drafts.',
    newHeading: 'New health risk',
    newHint:
      'Please refer {{name}} to a qualified professional before the plan continues.',
    exercisesHeading: 'Exercises to replace',
    exerciseReason: 'Loads the {{areas}}',
    foodsHeading: 'Foods to replace',
    openProgram: 'Open the program',
    openDiet: 'Open the diet plan',
    acknowledge: 'Acknowledge',
  },
  rationale: {
    title: 'Why this draft',
    defaultSummary: 'The reasoning, and what to check',
    volume: 'Sets a week',
    target: 'Target {{min}}–{{max}}',
    volumeLabel: {
      below: '{{muscle}}: {{sets}} sets a week, under target',
      within: '{{muscle}}: {{sets}} sets a week, on target',
      above: '{{muscle}}: {{sets}} sets a week, over target',
    },
    volumeHint:
      'Counted by Kasrat from week 1, as last saved. A secondary muscle counts half.',
    checks: 'Check before you publish',
    publishedChecks: 'What Kasrat checked',
    injury_one: '{{examples}} is left out.',
    injury_other: '{{count}} exercises are left out, such as {{examples}}.',
    equipmentTitle: 'Equipment',
    equipment: 'Not available, so left out: {{equipment}}.',
    belowTitle: 'Under target: {{muscles}}',
    below: 'Session length and injuries come first. Add sets if there’s room.',
    droppedTitle_one: '{{count}} suggestion dropped',
    droppedTitle_other: '{{count}} suggestions dropped',
    dropped: 'Not in the vetted list for {{name}}: {{exercises}}.',
    correctionsTitle: 'Adjusted by Kasrat',
    corrections: {
      intensity_capped: 'Lowered loads that were too heavy for their reps.',
      values_bounded: 'Brought sets, reps or rest back to sensible numbers.',
      day_count_fitted: 'Matched the number of training days.',
      session_shortened: 'Shortened a day to fit the session length.',
      volume_reduced: 'Removed sets above the weekly target.',
    },
    lighterTitle_one: 'Week {{lastWeek}} is lighter',
    lighterTitle_other: 'Weeks {{earlierWeeks}} and {{lastWeek}} are lighter',
    lighter: 'About half the sets, with lighter loads.',
    noOneRepMaxTitle_one: '{{count}} lift has no 1RM',
    noOneRepMaxTitle_other: '{{count}} lifts have no 1RM',
    noOneRepMax_one: 'Its load is blank for you to fill.',
    noOneRepMax_other: 'Their loads are blank for you to fill.',
    addOneRepMax: 'Add 1RM',
    privateTitle: '{{name}} can’t see this yet',
    private: 'It stays a draft until you publish.',
    back: 'Back to the draft',
  },
  errors: {
    draft_failed: 'Draft failed – try again or build manually',
    intake_changed:
      'The answers have just changed again. Please read them once more.',
  },
} as const;
