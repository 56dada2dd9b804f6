import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createClient,
  createCoach,
  createLifter,
  type TestAccount,
} from '../support/accounts';
import { enterText, launchApp, pressControl } from '../support/launchApp';
import {
  buildProgramDays,
  createProgramDraft,
  saveTestedMax,
} from '../support/programs';

const FIRST_SQUAT_SET = /^Back squat, set 1/;

async function openOwnDraft() {
  await pressControl('Plans', 'tab');
  await pressControl(/Strength base/);
  await screen.findByRole('button', { name: FIRST_SQUAT_SET });
}

async function launchBuilder(shape?: Parameters<typeof createProgramDraft>[1]) {
  const lifter = await createLifter();
  await saveTestedMax(lifter, 'back-squat', 100);
  const draft = await createProgramDraft(lifter, shape);
  const app = await launchApp({ account: lifter });
  await openOwnDraft();
  return { ...app, lifter, programId: draft.id };
}

async function setSquatPercent(percent: string) {
  await pressControl(FIRST_SQUAT_SET);
  await enterText('Percent', percent);
  await pressControl('Apply');
}

async function getSavedIntensities(owner: TestAccount, programId: string) {
  const { days } = await owner.api.get('/programs/{programId}', {
    path: { programId },
  });
  return days.map((day) => day.exercises[0]?.sets[0]?.pct1RM);
}

test('acceptance check 5, load rounding: 77% of a 100 kg squat shows 75 kg', async () => {
  const coach = await createCoach();
  const client = await createClient(coach);
  await saveTestedMax(client, 'back-squat', 100);
  await launchApp({ account: coach });
  await pressControl('New plan');
  await pressControl('Priya Nair');
  await pressControl('Start building');
  await pressControl('Add exercise to Workout A');
  await enterText('Search exercises', 'back squat');
  await pressControl('Back squat');
  await pressControl('Add 1 exercise');
  await pressControl(FIRST_SQUAT_SET);

  await enterText('Percent', '77');

  expect(await screen.findByText('75 kg')).toBeOnTheScreen();
  await pressControl('Apply');
  expect(await screen.findAllByText('75 × 8–10')).toHaveLength(3);
});

test('editing one chip of a 16-week, 6-day program re-renders only that day', async () => {
  await launchBuilder({ weekCount: 16, dayCount: 6 });
  for (const dayNumber of [2, 3, 4, 5, 6]) {
    await pressControl(new RegExp(`^Day ${dayNumber}`));
  }
  await screen.findAllByText('70% 1RM · rest 2:00');
  // React gives a host element a new props object each time that its parent renders.
  const getHeadingProps = () =>
    screen.getAllByText(/^Day \d/).map(({ props }) => props);
  const propsBefore = getHeadingProps();

  const [, , thirdDayChip] = screen.getAllByRole('button', {
    name: FIRST_SQUAT_SET,
  });
  if (thirdDayChip) await fireEvent.press(thirdDayChip);
  await pressControl('This set', 'radio');
  await enterText('Percent', '80');
  await pressControl('Apply');

  await screen.findByText('80 × 8–10');
  const wasRendered = getHeadingProps().map(
    (props, index) => props !== propsBefore[index]
  );
  expect(wasRendered).toEqual([false, false, true, false, false, false]);
});

test('undo restores the sets before the last edit', async () => {
  await launchBuilder();
  await setSquatPercent('80');
  await screen.findAllByText('80 × 8–10');

  await pressControl('Undo');

  expect(await screen.findAllByText('70 × 8–10')).toHaveLength(3);
});

test('an edit made offline survives an app kill', async () => {
  const { setOnline, relaunch } = await launchBuilder();
  await setOnline(false);
  await setSquatPercent('80');
  await pressControl('Save draft');
  await screen.findByText(/Your changes are kept on this phone/);
  await setOnline(true);

  await relaunch();
  await openOwnDraft();

  expect(await screen.findAllByText('80 × 8–10')).toHaveLength(3);
});

test('leaving the builder saves the edits', async () => {
  const { lifter, programId } = await launchBuilder();
  await setSquatPercent('80');

  await pressControl('Back');

  await screen.findByText('Saved');
  expect(await getSavedIntensities(lifter, programId)).toEqual([0.8, 0.8]);
});

test.each([
  ['Keep my changes', '80 × 8–10', [0.8, 0.8]],
  ['Use the other version', '70 × 8–10', [0.7]],
])(
  'after a stale save, "%s" resolves the conflict',
  async (choice, expectedChip, expectedIntensities) => {
    const { lifter, programId } = await launchBuilder();
    await setSquatPercent('80');
    await lifter.api.put('/programs/{programId}', {
      path: { programId },
      body: {
        title: 'Strength base',
        weeks: 1,
        days: buildProgramDays({ weekCount: 1 }),
        version: 1,
      },
    });
    await pressControl('Save draft');

    await pressControl(choice);

    await waitFor(() => expect(screen.queryByText(/Not saved yet/)).toBeNull());
    expect(await screen.findAllByText(expectedChip)).toHaveLength(3);
    expect(await getSavedIntensities(lifter, programId)).toEqual(
      expectedIntensities
    );
  }
);

describe('after another phone publishes the open draft', () => {
  function publishDraft(owner: TestAccount, programId: string) {
    return owner.api.post('/programs/{programId}/publish', {
      path: { programId },
      body: {},
    });
  }

  function openRevision(owner: TestAccount, programId: string) {
    return owner.api.post('/programs/{programId}/revise', {
      path: { programId },
    });
  }

  test('"Keep my changes" saves the edits as a revision', async () => {
    const { lifter, programId } = await launchBuilder();
    await setSquatPercent('80');
    await publishDraft(lifter, programId);
    await pressControl('Save draft');

    await pressControl('Keep my changes');

    await screen.findByText('Draft changes');
    const revision = await openRevision(lifter, programId);
    expect(await getSavedIntensities(lifter, revision.id)).toEqual([0.8, 0.8]);
  });

  test('"Use the other version" shows the published program', async () => {
    const { lifter, programId } = await launchBuilder();
    await setSquatPercent('80');
    await publishDraft(lifter, programId);
    await pressControl('Save draft');

    await pressControl('Use the other version');

    expect(await screen.findByText('70 kg × 8–10')).toBeOnTheScreen();
  });

  test('leaving the builder offers a way back to the edits', async () => {
    const { lifter, programId } = await launchBuilder();
    await setSquatPercent('80');
    await publishDraft(lifter, programId);
    await pressControl('Back');

    await pressControl('Review');

    expect(await screen.findAllByText('80 × 8–10')).toHaveLength(3);
  });

  test('the edits of a revision move to a new revision', async () => {
    const lifter = await createLifter();
    const { id: programId } = await createProgramDraft(lifter);
    await publishDraft(lifter, programId);
    const firstRevision = await openRevision(lifter, programId);
    await launchApp({ account: lifter });
    await pressControl('Plans', 'tab');
    await pressControl('View plan');
    await pressControl('Edit');
    await setSquatPercent('80');
    await publishDraft(lifter, firstRevision.id);
    await pressControl('Save draft');

    await pressControl('Keep my changes');

    await screen.findByText('Your changes are saved');
    const revision = await openRevision(lifter, programId);
    expect(await getSavedIntensities(lifter, revision.id)).toEqual([0.8, 0.8]);
  });
});

test('the publish sheet names the exercises that have no load', async () => {
  await launchBuilder({ exerciseIds: ['back-squat', 'bench-press'] });

  await pressControl('Start plan');

  expect(await screen.findByText('1 exercise has no load')).toBeOnTheScreen();
  expect(screen.getByText(/^Bench press\. /)).toBeOnTheScreen();
});

test('a published program is shared as WhatsApp text, with equal weeks written once', async () => {
  const lifter = await createLifter();
  await saveTestedMax(lifter, 'back-squat', 100);
  const draft = await createProgramDraft(lifter, {
    weekCount: 3,
    exerciseIds: ['back-squat', 'bench-press'],
  });
  await lifter.api.post('/programs/{programId}/publish', {
    path: { programId: draft.id },
    body: { startDate: '2041-01-07', weekdays: [2] },
  });
  const { device } = await launchApp({ account: lifter });
  await pressControl('Plans', 'tab');
  await pressControl('View plan');
  await pressControl('Share');

  await pressControl('Whole plan on WhatsApp');

  await waitFor(() =>
    expect(device.sharing.shareOnWhatsApp).toHaveBeenCalledWith(
      [
        '*Strength base*',
        '3 weeks · 1 day a week',
        'From Mon, 7 Jan 2041 · Tue',
        '',
        '*WEEKS 1–3*',
        '',
        '*Day 1 · Workout A*',
        '1. Back squat: 3 × 8–10 @ 70 kg',
        '    Rest 2:00',
        '2. Bench press: 3 × 8–10 @ 70%',
        '    Rest 2:00',
        '',
        'Made with Kasrat',
      ].join('\n')
    )
  );
});
