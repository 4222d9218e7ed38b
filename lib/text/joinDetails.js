/** Joins the non-empty elements of `details` into one line. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
