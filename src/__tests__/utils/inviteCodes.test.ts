import {
  findCodeInLink,
  findCodeInPastedText,
  findCodeInReferrer,
} from '../../utils/inviteCodes';

test.each([
  ['kasrat://invite/K7QM3X', 'K7QM3X'],
  ['https://kasrat.example.com/invite/k7qm3x/?from=whatsapp', 'K7QM3X'],
  ['exp://192.168.1.5:8081/--/invite/K7QM3X', 'K7QM3X'],
  ['https://kasrat.example.com/invite/K7QM3XX', null],
  ['https://kasrat.example.com/invite/K7QM30', null],
  ['kasrat://', null],
])('the link %s holds %s', (link, expected) => {
  expect(findCodeInLink(link)).toBe(expected);
});

test.each([
  ['utm_source=play&invite=K7QM3X', 'K7QM3X'],
  ['utm_source=google-play&utm_medium=organic', null],
])('the referrer %s holds %s', (referrer, expected) => {
  expect(findCodeInReferrer(referrer)).toBe(expected);
});

test.each([
  [' k7q m3x\n', 'K7QM3X'],
  ['Join me: https://kasrat.example.com/invite/K7QM3X. Thanks!', 'K7QM3X'],
  ['see you at the gym', null],
])('the pasted text %j holds %s', (text, expected) => {
  expect(findCodeInPastedText(text)).toBe(expected);
});
