import { courseKeyOf, courseSearchedFor } from '@campus-market/core/courses';
import { isAlphabetic, isFiller } from './words';

const MOST_SUBJECT_WORDS = 3;
const COURSE_NUMBER = /^\d{1,5}(?!st|nd|rd|th)[a-z]{0,2}$/;

/** Words that may be a course code: a number, and what stands before it. */
export interface CourseMention {
  numberAt: number;
  /** With one word before the number, then two, then three: "sci", "compsci". */
  subjects: string[];
  /** A course key for each of those. */
  keys: string[];
  /** Whether its shape alone marks it as a course, as CS 101's does and "Orwell 1984" does not. */
  isPlain: boolean;
}

export function courseMentions(words: string[]): CourseMention[] {
  return words.flatMap((number, numberAt) => {
    if (!COURSE_NUMBER.test(number)) return [];
    const subjects: string[] = [];
    for (const word of words.slice(Math.max(0, numberAt - MOST_SUBJECT_WORDS), numberAt).reverse()) {
      if (!isAlphabetic(word)) break;
      subjects.push(word + (subjects.at(-1) ?? ''));
    }
    const [nearest] = subjects;
    if (!nearest) return [];
    const keys = subjects.map((subject) => courseKeyOf(subject + number));
    const isPlain = !isFiller(nearest) && courseSearchedFor(`${nearest} ${number}`) !== null;
    return { numberAt, subjects, keys, isPlain };
  });
}
