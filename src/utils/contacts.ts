const INDIAN_MOBILE_PATTERN = /^(?:\+91|91|0)?(\d{5})(\d{5})$/;

/** Groups an Indian mobile number as "+91 98765 43210". Other text is returned unchanged. */
export function formatContact(contact: string): string {
  const match = INDIAN_MOBILE_PATTERN.exec(contact.replace(/[\s()-]/g, ''));
  return match ? `+91 ${match[1]} ${match[2]}` : contact;
}
