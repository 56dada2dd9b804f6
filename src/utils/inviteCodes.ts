const CODE_PATTERN = /^[A-HJ-NP-Z2-9]{6}$/;

/** Accepts lower case and spaces. Returns null unless `text` is one whole code. */
function parseInviteCode(text: string | undefined): string | null {
  const code = text?.replace(/\s/g, '').toUpperCase() ?? '';
  return CODE_PATTERN.test(code) ? code : null;
}

/** Reads "https://host/invite/K7QM3X" or "kasrat://invite/K7QM3X", also within a message. */
export function findCodeInLink(text: string): string | null {
  return parseInviteCode(/\/invite\/(\w+)/.exec(text)?.[1]);
}

/** Reads Google Play's install referrer: "invite=K7QM3X". */
export function findCodeInReferrer(referrer: string): string | null {
  return parseInviteCode(/(?:^|&)invite=(\w+)/.exec(referrer)?.[1]);
}

export function findCodeInPastedText(text: string): string | null {
  return findCodeInLink(text) ?? parseInviteCode(text);
}
