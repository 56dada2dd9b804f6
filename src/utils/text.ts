/** Joins the details that are present: "Week 3 of 8 · trained today". */
export function joinDetails(
  details: (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}
