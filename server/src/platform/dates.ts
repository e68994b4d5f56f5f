/** A `date` column, which Prisma reads as midnight UTC, as `YYYY-MM-DD`. */
export function calendarDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}
