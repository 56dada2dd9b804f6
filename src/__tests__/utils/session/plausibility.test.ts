import type { SessionEntry } from '../../../types/liveSession';
import { isImplausibleWeight } from '../../../utils/session/plausibility';
import { BENCH, buildLiveSession, UNLOADED_BENCH } from './fixtures';

test.each([
  ['a prescribed 55 kg', 70, false, BENCH],
  ['a prescribed 55 kg', 375, true, BENCH],
  ['no known weight', 140, false, UNLOADED_BENCH],
  ['no known weight', 375, true, UNLOADED_BENCH],
])(
  'with %s, %d kg is implausible: %j',
  (_context, weightKg, expected, prescribed) => {
    const entry = buildLiveSession([prescribed]).entries[0] as SessionEntry;

    expect(isImplausibleWeight(entry, weightKg)).toBe(expected);
  }
);
