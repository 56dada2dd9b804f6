import { i18n } from '../i18n';

const TITLE_PATTERN = /^(dr|mr|mrs|ms|shri|smt)\.?$/i;
const INITIALS_PATTERN = /^([A-Z]|([A-Z]\.)+)$/;

/** Skips titles and initials: "Dr. K. Priya Nair" gives "Priya". */
export function getFirstName(name: string): string {
  const words = name.trim().split(/\s+/);
  return (
    words.find(
      (word) => !TITLE_PATTERN.test(word) && !INITIALS_PATTERN.test(word)
    ) ?? name
  );
}

/** Returns the first name, or all of `name` when another of `allNames` shares it. */
export function getDistinctName(name: string, allNames: string[]): string {
  const firstName = getFirstName(name);
  const isShared = allNames.some(
    (other) => other !== name && getFirstName(other) === firstName
  );
  return isShared ? name : firstName;
}

export function getClientName(client: {
  name: string;
  isDeleted: boolean;
}): string {
  return client.isDeleted ? i18n.t('clients.deletedName') : client.name;
}
