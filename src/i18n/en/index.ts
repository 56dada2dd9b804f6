import { auth } from './auth';
import { clients } from './clients';
import { common } from './common';
import { diet } from './diet';
import { drafts } from './drafts';
import { enums } from './enums';
import { home } from './home';
import { imports } from './imports';
import { intake } from './intake';
import { library } from './library';
import { profile } from './profile';
import { programs } from './programs';
import { progress } from './progress';
import { schedule } from './schedule';
import { session } from './session';
import { tiers } from './tiers';
import { ui } from './ui';

export const en = {
  auth,
  clients,
  common,
  diet,
  drafts,
  enums,
  home,
  imports,
  intake,
  library,
  profile,
  programs,
  progress,
  schedule,
  session,
  tiers,
  ui,
  /** What the user reads for each API error code. */
  errors: {
    ...common.errors,
    ...auth.errors,
    ...clients.errors,
    ...diet.errors,
    ...drafts.errors,
    ...home.errors,
    ...imports.errors,
    ...intake.errors,
    ...library.errors,
    ...profile.errors,
    ...programs.errors,
    ...progress.errors,
    ...schedule.errors,
    ...session.errors,
    ...tiers.errors,
  },
} as const;
