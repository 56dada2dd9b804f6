import { fireEvent, screen } from '@testing-library/react-native';

import { createCoach, createLifter } from '../support/accounts';
import {
  enterText,
  launchApp,
  pickDateTime,
  pressControl,
} from '../support/launchApp';

async function pressContinue(nextTitle: string) {
  await pressControl(/^Continue/);
  await screen.findByText(nextTitle);
}

async function answerHealthQuestions() {
  for (const option of await screen.findAllByRole('radio', { name: 'No' })) {
    await fireEvent.press(option);
  }
}

async function fillBodyStep(birthDate: string) {
  await pressControl(/^Fat loss/, 'radio');
  await pressContinue('Tell us about you');
  await pickDateTime('Date of birth', birthDate);
  await pressControl('Female', 'radio');
  await enterText('Height', '164');
  await enterText('Weight', '62,5');
}

test('the intake refuses a birth date under 18 years ago', async () => {
  await launchApp({ account: await createLifter({ intake: null }) });
  await fillBodyStep(`${new Date().getFullYear() - 17}-01-01`);

  await pressControl('Continue');

  expect(
    await screen.findByText('Kasrat is for adults aged 18 or older.')
  ).toBeOnTheScreen();
});

test('an intake that a restart interrupts still saves every answer', async () => {
  const account = await createLifter({ intake: null });
  const app = await launchApp({ account });
  await fillBodyStep('1995-07-01');
  await pressContinue('How long have you lifted?');
  await pressControl(/^Beginner/, 'radio');

  await app.relaunch();
  await pressContinue('How often can you train?');
  await pressControl('4', 'radio');
  await pressContinue('What can you train with?');
  await pressControl('Dumbbell', 'checkbox');
  await pressContinue('Any injuries or pain?');
  await pressControl('Knee', 'checkbox');
  await pressContinue('How do you eat?');
  await pressControl('Jain', 'radio');
  await pressControl('Peanut', 'checkbox');
  await pressContinue('What do you already eat?');
  await pressContinue('A quick health check');
  await answerHealthQuestions();
  await pressContinue('May your coach use AI?');
  await pressControl(/^No, by hand only/, 'radio');
  await pressControl('Finish');

  await screen.findByRole('tab', { name: 'Today' });
  expect(
    await account.api.get('/users/{userId}/intake', {
      path: { userId: account.user.id },
    })
  ).toMatchObject({
    goal: 'fat_loss',
    birthDate: '1995-07-01',
    sex: 'female',
    heightCm: 164,
    weightKg: 62.5,
    experience: 'novice',
    daysPerWeek: 4,
    equipment: ['dumbbell'],
    injuryAreas: ['knee'],
    dietType: 'jain',
    allergens: ['peanut'],
    healthFlagged: false,
    aiConsent: false,
  });
});

test('a coach fills in the intake of a client who has no app', async () => {
  const coach = await createCoach();
  const { id: clientId } = await coach.api.post('/clients', {
    body: { name: 'Neha Kulkarni', goal: 'Fat loss' },
  });
  await coach.api.post('/clients/{clientId}/manage', {
    path: { clientId },
    body: { adultConfirmed: true, consentConfirmed: true },
  });
  await launchApp({ account: coach });
  await pressControl('Clients', 'tab');
  await pressControl(/Neha Kulkarni/);
  await pressControl('Intake', 'tab');

  await pressControl('Fill in intake');
  await fillBodyStep('1995-07-01');
  await pressControl('Continue');
  await pressControl(/^Beginner/, 'radio');
  for (const nextTitle of [
    'How often can you train?',
    'What can you train with?',
    'Any injuries or pain?',
    'How do you eat?',
  ]) {
    await pressContinue(nextTitle);
  }
  await pressControl('Jain', 'radio');
  await pressContinue('What do you already eat?');
  await pressContinue('A quick health check');
  await answerHealthQuestions();
  await pressContinue('May your coach use AI?');
  await pressControl(/^No, by hand only/, 'radio');
  await pressControl('Finish');

  expect(
    await screen.findByRole('tab', { name: 'Intake', selected: true })
  ).toBeOnTheScreen();
  expect(await screen.findByText(/164 cm · 62.5 kg/)).toBeOnTheScreen();
});
