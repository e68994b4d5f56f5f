import { courseKeyOf, coursesNamed } from '@campus-market/core/courses';

/** One place in a text that may name a course. */
export interface Candidate {
  /** The ways to read it, the longest first: "CAS CS 111", "CS 111". */
  readings: string[];
  /** The one to take if the campus knows none; null if it is then more likely a room or a remark. */
  likeliest: string | null;
  /** It stands where a timetable names the room. */
  followsTime: boolean;
}

// Up to three words, then a number that is no part of a time, a date or a count of credits.
const CODE =
  /(?<![\p{L}\p{N}])((?:\p{L}[\p{L}&]{0,9}[ /-]){0,2}\p{L}[\p{L}&]{0,9})(?:[ \t]*|\. ?| ?[_*-] ?)(\d{1,5}\p{L}{0,2}(?:\/\d{3,4}\p{L}?)*)(?![\p{L}\p{N}]|[:/]\d|(?<!\d\d)\.\d)/gu;
const NUMBERED_COURSE = /(?<![\d.])\d{1,2}[A-Z]?\.\d{2,4}[A-Z]?(?![\d.])/g;
const TIME = /\d:\d\d|\d ?[ap]\.?m\b/i;
const NO_SUBJECT = new RegExp(
  `^(?:${[
    'and|or|for|in|at|to|of|the|take|taking|need|also|plus|with|my|i{1,3}|am|pm',
    'room|rm|hall|bldg|building|floor|center|centre|library|auditorium|online|tba|tbd',
    'sec|sect|section|crn|id|no|nbr|class|classes|courses?|lec|lecture|lab|dis|discussion|rec|recitation|sem|seminar|group',
    'units?|credits?|cr|hours?|hrs|total|week|year|term|semester|session|page|fall|spring|summer|winter|autumn',
    'jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?',
    '(?:mo?)?(?:tu?)?(?:we?)?(?:th|r)?(?:fr?)?(?<!^fr|^th)',
  ].join('|')})$`,
  'i',
);

const isCapitals = (text: string): boolean => text === text.toUpperCase();

function candidatesOnLine(line: string, hasCapitalCodes: boolean): Candidate[] {
  const timeAt = line.search(TIME);
  const found: Candidate[] = [];
  for (const { 0: whole, 1: before = '', 2: number = '', index } of line.matchAll(CODE)) {
    const words = before.split(' ');
    // COMS W4111 ends its subject with a letter that would otherwise be a weekday.
    const isLettered = words.length > 1 && words.at(-1)?.length === 1 && whole === before + number;
    const lastStray = words.findLastIndex(
      (word, at) => NO_SUBJECT.test(word) && !(isLettered && at === words.length - 1),
    );
    const subject = words.slice(lastStray + 1);
    if (subject.length === 0 || /^\d+(?:[ap]m|st|nd|rd|th)$/i.test(number)) continue;

    const codesFrom = (start: number): string[] =>
      coursesNamed(`${subject.slice(start).join(' ')}${isLettered ? '' : ' '}${number}`);
    // Beside MATH 151, "Calculus 2" and "Baker 101" are a title and a room.
    const start =
      hasCapitalCodes && !isList(line) ? subject.findLastIndex((word) => !isCapitals(word)) + 1 : 0;
    const followsTime = timeAt >= 0 && index > timeAt && found.some(({ likeliest }) => likeliest);
    codesFrom(0).forEach((_, nth) => {
      found.push({
        readings: subject.flatMap((__, at) => codesFrom(at)[nth] ?? []),
        likeliest: start < subject.length ? (codesFrom(start)[nth] ?? null) : null,
        followsTime,
      });
    });
  }
  const numbered = line.match(NUMBERED_COURSE) ?? [];
  const isOnlyNumbers = !/\p{L}{2}/u.test(line) && !hasCapitalCodes;
  return [
    ...found,
    ...numbered.map((code) => ({
      readings: [code],
      likeliest: isOnlyNumbers ? code : null,
      followsTime: false,
    })),
  ];
}

/** A typed list, in which case says nothing: "MATH 151, biol 110". */
function isList(line: string): boolean {
  return (
    line.split(/[,;]/).every((part) => /^\s*(?:[\p{Ll}& ]+|[\p{Lu}& ]+)-?\d+\p{L}?\s*$|^\s*$/u.test(part)) ||
    /^(?:\s*\p{L}{2,5} ?\d{2,4}\p{L}?\s*(?:[,;]|$)){2,}$/u.test(line)
  );
}

export function candidatesIn(text: string): Candidate[] {
  const plain = text
    .normalize('NFKC')
    .replace(/\p{Cf}|"/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/ {2,}/g, '\t');
  const hasCapitalCodes = /\p{Lu}{2}[\s*_-]*\d{2}/u.test(plain);
  return plain.split(/[\r\n]+/).flatMap((line) => candidatesOnLine(line, hasCapitalCodes));
}

/** `known` maps the key of each course that the campus has heard of to its usual spelling. */
export function chooseCourses(candidates: Candidate[], known: Map<string, string>): string[] {
  const courses = new Map<string, string>();
  for (const { readings, likeliest, followsTime } of candidates) {
    const familiar = readings.map((code) => known.get(courseKeyOf(code))).find(Boolean);
    const code = familiar ?? (followsTime ? null : likeliest);
    if (code && !courses.has(courseKeyOf(code))) courses.set(courseKeyOf(code), code);
  }
  return [...courses.values()];
}
