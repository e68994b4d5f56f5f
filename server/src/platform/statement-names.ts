// Every connection keeps each prepared statement's plan for as long as it lives.
const MOST_PREPARED = 500;
// Prisma writes a placeholder for each item of a list, and so a new text for each length.
const HAS_LIST = / IN \(\$/;

const names = new Map<string, string>();

/** The name under which PostgreSQL keeps a statement prepared, or '' to plan it afresh. */
export function statementName(text: string): string {
  if (!names.has(text) && names.size < MOST_PREPARED && !HAS_LIST.test(text)) {
    names.set(text, `statement-${names.size}`);
  }
  return names.get(text) ?? '';
}
