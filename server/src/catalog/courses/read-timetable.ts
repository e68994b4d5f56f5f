import { courseKeyOf, coursesNamed } from '@campus-market/core/courses';

/** One place in a text that may name a course. */
export interface Candidate {
  /** The ways to read it, the longest first: "CAS CS 111", "CS 111". */
  readings: string[];
  /** The one to take if the campus knows none; undefined if it is then more likely a room or a title. */
  likeliest: string | undefined;
}

// Up to three words, then a number that is no part of a time, a date or a count of credits.
const CODE =
  /(?<![\p{L}\p{N}'’])((?:\p{L}[\p{L}&]{0,9}[ /-]){0,2}\p{L}[\p{L}&]{0,9})\s?[.,;_*-]?\s?(\d{1,5}\p{L}{0,2}(?:(?:\/|, | and | & )[1-9]\d\d\d?\p{L}?)*)(?![\p{L}\p{N}]|[:/]\d|(?<!\d{3})\.\d)/gu;
const NUMBERED_COURSE = /(?<![\d.])\d{1,2}[A-Z]?\.\d{2,4}[A-Z]?(?![\d.])/g;
const TIME = /\d:\d\d|\d ?[ap]\.?m\b/i;
const CAPITAL_CODE = /\p{Lu}{2}[\s*_-]*\d{2}/u;
const NO_SUBJECT = new RegExp(
  `^(?:${[
    'and|or|for|in|at|to|of|the|take|taking|need|also|plus|with|my|i{1,3}',
    'room|rm|hall|bldg|building|floor|center|centre|library|auditorium|online|tba|tbd',
    'section|crn|nbr|class|classes|courses?|lec|lecture|lab|discussion|recitation|seminar|group',
    'units?|credits?|cr|hours?|hrs|total|week|year|term|semester|session|page|fall|spring|summer|winter|autumn',
    'january|february|march|april|june|july|august|october|(?:sept|nov|dec)ember',
    '(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?',
  ].join('|')})$`,
  'i',
);
/** In a typed list these can be subjects, as in MAR 301. */
const ABBREVIATION = /^(?:am|pm|sect?|id|no|dis|rec|jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)$/i;
/** "MWF 10" and "TuTh 1400", but not M 408C or FR 101. */
const DAYS_AND_HOUR = /^(?:mo?)?(?:tu?)?(?:we?)?(?:th|r)?(?:fr?)? \d\d?(?:[0-5][05])?$/i;
const HOUR_OR_DATE = /^\d+(?:[ap]m|st|nd|rd|th)$/i;

/** With `onlyCapitals`, "Calculus 2" and "Baker 101" are taken for a title and a room. */
function candidatesOnLine(line: string, isList: boolean, onlyCapitals: boolean): Candidate[] {
  const timeAt = line.search(TIME);
  const found: Candidate[] = [];
  for (const { 0: whole, 1: before = '', 2: number = '', index } of line.matchAll(CODE)) {
    const words = before.split(' ');
    const subject = words.slice(
      words.findLastIndex((word) => NO_SUBJECT.test(word) || (!isList && ABBREVIATION.test(word))) + 1,
    );
    const isLettered = subject.length > 1 && subject.at(-1)?.length === 1 && whole === before + number;
    const isTime =
      HOUR_OR_DATE.test(number) || (!isLettered && DAYS_AND_HOUR.test(`${words.at(-1)} ${number}`));
    const isRoom = timeAt >= 0 && index > timeAt && found.some(({ likeliest }) => likeliest);
    const start = onlyCapitals ? subject.findLastIndex((word) => word !== word.toUpperCase()) + 1 : 0;

    const codesOf = (some: string[]): string[] =>
      coursesNamed(some.join(' ') + (isLettered ? '' : ' ') + number);
    const likeliest = isTime || isRoom || start >= subject.length ? [] : codesOf(subject.slice(start));
    const readings = words.map((_, at) => codesOf(words.slice(at)));
    codesOf(words).forEach((_, nth) => {
      found.push({ readings: readings.flatMap((codes) => codes[nth] ?? []), likeliest: likeliest[nth] });
    });
  }
  const isOnlyNumbers = !/\p{L}{2}/u.test(line) && !onlyCapitals;
  const numbered = (line.match(NUMBERED_COURSE) ?? []).map((code) => ({
    readings: [code],
    likeliest: isOnlyNumbers ? code : undefined,
  }));
  return [...found, ...numbered];
}

export function candidatesIn(text: string): Candidate[] {
  const plain = text
    .normalize('NFKC')
    .replace(/\p{Cf}|"/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[^\S\r\n]{2,}/g, '\t');
  // In a typed list, which is nothing but codes, case says nothing.
  const isList = !/[\p{L}\p{N}]/u.test(plain.replace(NUMBERED_COURSE, '').replace(CODE, ''));
  const onlyCapitals = !isList && CAPITAL_CODE.test(plain);
  return plain.split(/[\r\n]+/).flatMap((line) => candidatesOnLine(line, isList, onlyCapitals));
}

/** `known` maps the key of each course that the campus has heard of to its usual spelling. */
export function chooseCourses(candidates: Candidate[], known: Map<string, string>): string[] {
  const courses = new Map<string, string>();
  for (const { readings, likeliest } of candidates) {
    const code = readings.map((reading) => known.get(courseKeyOf(reading))).find(Boolean) ?? likeliest;
    if (code && !courses.has(courseKeyOf(code))) courses.set(courseKeyOf(code), code);
  }
  return [...courses.values()];
}
