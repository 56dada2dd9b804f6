export const imports = {
  title: 'Import history',
  intro: {
    title: 'Bring your workouts',
    hint: 'Export a CSV file from your old app, then choose it here. You see a preview before anything is added.',
  },
  sources: {
    strong: { name: 'Strong', path: 'Settings, then Export data' },
    hevy: { name: 'Hevy', path: 'Settings, then Export & import data' },
    fitNotes: { name: 'FitNotes', path: 'Settings, then Spreadsheet export' },
  },
  chooseFile: 'Choose a file',
  chooseAnother: 'Choose another file',
  uploading: 'Uploading… {{percent}}%',
  reading: 'Reading your file…',
  saving: 'Adding your workouts…',
  progress: 'Import progress',
  unreadable: 'We couldn’t read {{fileName}}',
  dateOrder: {
    title: 'How should we read {{example}}?',
    day_first: 'Day first',
    month_first: 'Month first',
  },
  preview: {
    title: 'Preview',
    workouts: 'Workouts',
    sets: 'Sets',
    exercises: 'Exercises',
    dates: '{{firstDate}} to {{lastDate}}',
    duplicates_one:
      '{{count}} workout is already in your log and won’t be added again',
    duplicates_other:
      '{{count}} workouts are already in your log and won’t be added again',
    unit: 'Which unit are the file’s weights in?',
    matches: 'Exercise matches',
    matchesHint: 'Tap one to change it',
    matched: 'As {{name}}',
    created: 'New custom exercise',
    setCount_one: '{{count}} set',
    setCount_other: '{{count}} sets',
    chooseExercise: 'Choose from the library',
    createExercise: 'Keep as a new exercise',
    nothingTitle: 'Nothing new to import',
    nothingMessage: 'We found no new workouts in this file.',
    confirm_one: 'Import {{count}} workout',
    confirm_other: 'Import {{total}} workouts',
  },
  skipped: {
    count_one: '{{count}} row will be skipped',
    count_other: '{{total}} rows will be skipped',
    title: 'Skipped rows',
    truncated: 'Showing the first {{count}}',
    line: 'Line {{lineNumber}}',
    inColumn: '{{reason}} ({{column}})',
    reasons: {
      column_count: 'It has the wrong number of columns',
      invalid_date: 'The date can’t be read',
      future_date: 'The date is in the future',
      missing_value: 'A value is missing',
      invalid_value: 'A value can’t be read',
      out_of_range: 'A value is too large or too small',
      empty_set: 'It has no reps or time',
    },
  },
  done_zero: 'Those workouts are already in your log.',
  done_one: 'Imported {{count}} workout.',
  done_other: 'Imported {{total}} workouts.',
  past: {
    title: 'Your imports',
    summary_one: '{{count}} workout · {{date}}',
    summary_other: '{{total}} workouts · {{date}}',
    undoLabel: 'Undo import of {{fileName}}',
    undoTitle: 'Undo this import?',
    undoMessage:
      'The workouts from {{fileName}} are removed from your log, charts and records. Your other workouts stay.',
    undoConfirm: 'Remove workouts',
    undone: 'The import was removed.',
  },
  fileErrors: {
    import_broken_quotes:
      'A quotation mark on line {{lineNumber}} isn’t closed. Export the file again.',
    import_missing_columns:
      'It isn’t a Strong, Hevy, FitNotes or Kasrat export. These columns are missing: {{columns}}.',
    import_too_many_rows:
      'It has more than {{maxRowCount}} rows. Split it and import each part.',
    too_large: 'It’s larger than 25 MB. Split it and import each part.',
  },
  errors: {
    import_not_utf8:
      'It isn’t a CSV text file. In a spreadsheet, save it as “CSV UTF-8”.',
    import_too_many_exercises: 'It names more than 1,000 exercises.',
    import_unit_required: 'Choose kg or lb to continue.',
  },
} as const;
