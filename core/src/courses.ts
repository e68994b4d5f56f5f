const COURSE = /^([A-Z][A-Z&]{0,7})[\s._\u2010-\u2015-]*(\d{1,5}[A-Z]{0,2})$/;

/** `math151`, `MATH 151` and `Math-151` all give "MATH 151"; text of any other shape gives null. */
export function parseCourseCode(text: string): string | null {
  const match = COURSE.exec(text.normalize('NFKC').trim().toUpperCase());
  return match ? `${match[1]} ${match[2]}` : null;
}

/** Some colleges number courses another way (6.006, PSYCH-UA 1); those are only tidied. */
export function formatCourseCode(text: string): string {
  return parseCourseCode(text) ?? text.trim().toUpperCase().replace(/\s+/g, ' ');
}

/** "Size 10" and "Fahrenheit 451" have a code's shape too, so a search must look more like a course. */
export function courseSearchedFor(text: string): string | null {
  const code = parseCourseCode(text);
  return code !== null && /^(?:[A-Z&]{1,5} \d{3}|[A-Z&]{2,3} \d)/.test(code) ? code : null;
}
