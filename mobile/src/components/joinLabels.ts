/** Joins the non-empty `labels` into one accessible name. */
export function joinLabels(...labels: (string | null | undefined | false)[]): string {
  return labels.filter(Boolean).join(', ');
}
