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

/** One key for every way to space and punctuate a code: "COMP SCI 200" and "compsci200" give "compsci200". */
export function courseKeyOf(code: string): string {
  return code
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** The courses that one field names: "MATH 151/152", "CS/ECE 252" and "BIOL 110, CHEM 101" name two each. */
export function coursesNamed(field: string): string[] {
  const parts = field
    .normalize('NFKC')
    .split(/[/,;+]|(?<=\d\p{L}?)\s*(?:&|\band\b|\bor\b)/iu)
    .map((part) => /^(\D*)(.*)$/s.exec(part.trim()) ?? [])
    .map(([, subject = '', number = '']) => ({ subject, number }));
  const codes = parts.flatMap((part, at) => {
    const subject = parts.slice(0, at + 1).findLast((earlier) => earlier.subject)?.subject ?? '';
    const number = parts.slice(at).find((later) => later.number)?.number;
    return number && (part.subject || part.number) ? formatCourseCode(subject + number) : [];
  });
  return [...new Set(codes.length > 0 ? codes : [formatCourseCode(field)])].filter(courseKeyOf);
}
