// Copies of a textbook are separated by commas, each as "mode dollars condition".
// title | author | edition | ISBN | course | cover colour | art colour | art | copies
export const TEXTBOOKS = `
Calculus: Early Transcendentals | James Stewart | 9th | 9781337613927 | MATH 151 | #12304f | #f0a63c | curves | sale 85 like_new, rent 32 good, sale 72 good
Calculus: Early Transcendentals | James Stewart | 8th | 9781285741550 | MATH 151 | #1c1c22 | #e2553f | curves | sale 45 good, rent 20 good, sale 34 fair
Calculus: Early Transcendentals | James Stewart | 7th | 9780538497909 | MATH 151 | #5c2430 | #e9c17a | curves | sale 18 fair, rent 10 fair
Campbell Biology | Lisa Urry | 12th | 9780135188743 | BIOL 110 | #14503c | #a9d95f | leaf | sale 92 like_new, rent 35 like_new, rent 30 good
Campbell Biology | Lisa Urry | 11th | 9780134093413 | BIOL 110 | #20243a | #f5c433 | leaf | sale 48 good, sale 38 fair
Chemistry: The Central Science | Theodore Brown | 14th | 9780134414232 | CHEM 101 | #0f5c78 | #8fe0e8 | molecule | sale 64 good, rent 28 good, sale 78 like_new
Chemistry: The Central Science | Theodore Brown | 13th | 9780321910417 | CHEM 101 | #42306b | #f2a7c3 | molecule | sale 26 fair, rent 14 good
Principles of Economics | N. Gregory Mankiw | 9th | 9780357038314 | ECON 101 | #9c2f2a | #f6d08a | chart | sale 68 like_new, rent 26 good
Principles of Economics | N. Gregory Mankiw | 8th | 9781305585126 | ECON 101 | #1f4a8a | #8fc4f2 | chart | sale 32 good, rent 15 fair
Psychology | David Myers | 13th | 9781319132101 | PSYC 100 | #c4562b | #ffd9a0 | rings | sale 58 good, rent 24 like_new
Psychology | David Myers | 12th | 9781319050627 | PSYC 100 | #27636b | #f4b183 | rings | sale 25 good
Introduction to Algorithms | Thomas Cormen | 4th | 9780262046305 | CS 310 | #17483f | #ef6a4c | tree | sale 74 new, rent 30 like_new
Introduction to Algorithms | Thomas Cormen | 3rd | 9780262033848 | CS 310 | #22506e | #e8604c | tree | sale 36 good
University Physics | Hugh Young | 15th | 9780135159552 | PHYS 211 | #1a1f4d | #5fd0e0 | orbit | sale 88 good, rent 34 good
University Physics | Hugh Young | 14th | 9780321973610 | PHYS 211 | #7a2a1d | #f3b04e | orbit | sale 40 fair
Linear Algebra and Its Applications | David Lay | 5th | 9780321982384 | MATH 220 | #3b2a66 | #f08c5a | tiles | sale 42 good, rent 18 good
Discrete Mathematics and Its Applications | Kenneth Rosen | 8th | 9781259676512 | CS 205 | #0e4f52 | #f2cf5b | tiles | sale 55 like_new, rent 22 good
They Say / I Say | Gerald Graff | 4th | 9780393631678 | ENGL 101 | #1d68a8 | #f7c948 | speech | sale 12 good, rent 6 good
Human Anatomy & Physiology | Elaine Marieb | 11th | 9780134580999 | BIOL 240 | #8a1f3d | #f7b2a6 | rings | rent 38 good, sale 80 like_new
The C Programming Language | Brian Kernighan | 2nd | 9780131103627 | CS 240 | #33475b | #8fd0f5 | tiles | sale 28 good
Genki I: Elementary Japanese | Eri Banno | 3rd | 9784789017305 | JAPN 101 | #d4622a | #ffc98a | hills | sale 35 like_new
Cracking the Coding Interview | Gayle McDowell | 6th | 9780984782857 | | #2f7032 | #d6f09a | tree | sale 20 good
The Great Gatsby | F. Scott Fitzgerald | | 9780743273565 | ENGL 210 | #14265c | #e7b54a | skyline | sale 5 good
Beloved | Toni Morrison | | 9781400033416 | ENGL 210 | #9e2420 | #e8b667 | leaf | sale 7 like_new
1984 | George Orwell | | 9780451524935 | | #b8322a | #4f9fc4 | eye | sale 4 fair
Frankenstein | Mary Shelley | | 9780141439471 | ENGL 230 | #1e2b2a | #7fa89a | hills | sale 5 good
The Odyssey | Homer | | 9780393356250 | CLAS 120 | #b4572c | #2c7f9b | hills | rent 4 like_new
Dune | Frank Herbert | | 9780441172719 | | #3a2144 | #ee9a3c | hills | sale 8 good
Sapiens | Yuval Noah Harari | | 9780062316097 | HIST 105 | #5d4a36 | #e8cfa0 | rings | sale 11 good
Things Fall Apart | Chinua Achebe | | 9780385474542 | ENGL 230 | #a8431f | #f0c15c | tiles | sale 5 like_new
The Republic | Plato | | 9780872201361 | PHIL 101 | #27406b | #d9c48f | skyline | rent 3 good
`;

/** Books that changed hands in earlier months, in the same columns. */
export const TRADED_BOOKS = `
Pride and Prejudice | Jane Austen | | 9780141439518 | | #5b3a5e | #f0b9c4 | leaf | sale 4 good
The Hobbit | J. R. R. Tolkien | | 9780547928227 | | #21483a | #8fbf6a | hills | sale 6 good
Things Fall Apart | Chinua Achebe | | 9780385474542 | | #a8431f | #f0c15c | tiles | sale 5 good
Sapiens | Yuval Noah Harari | | 9780062316097 | | #5d4a36 | #e8cfa0 | rings | sale 9 like_new
The Republic | Plato | | 9780872201361 | PHIL 101 | #27406b | #d9c48f | skyline | sale 6 fair
Educated | Tara Westover | | 9780399590504 | | #a33a34 | #e6b98a | hills | sale 7 good
Atomic Habits | James Clear | | 9780735211292 | | #7a5a24 | #f2dca0 | orbit | sale 10 like_new
Thinking, Fast and Slow | Daniel Kahneman | | 9780374533557 | | #33363d | #f2c94c | curves | sale 8 good
The Design of Everyday Things | Don Norman | | 9780465050659 | | #b07a10 | #c9362c | tiles | sale 9 good
The Elements of Style | William Strunk Jr. | 4th | 9780205309023 | ENGL 101 | #4a5560 | #e0786a | speech | sale 4 good
They Say / I Say | Gerald Graff | 4th | 9780393631678 | ENGL 101 | #1d68a8 | #f7c948 | speech | sale 11 good
Psychology | David Myers | 12th | 9781319050627 | PSYC 100 | #27636b | #f4b183 | rings | sale 28 good
Campbell Biology | Lisa Urry | 11th | 9780134093413 | BIOL 110 | #20243a | #f5c433 | leaf | sale 44 good
Principles of Economics | N. Gregory Mankiw | 8th | 9781305585126 | ECON 101 | #1f4a8a | #8fc4f2 | chart | sale 30 good
Calculus: Early Transcendentals | James Stewart | 8th | 9781285741550 | MATH 151 | #1c1c22 | #e2553f | curves | sale 42 good
University Physics | Hugh Young | 14th | 9780321973610 | PHYS 211 | #7a2a1d | #f3b04e | orbit | sale 38 fair
`;

export const BOOK_NOTES = {
  new: ['Never opened: I switched sections before the first class.'],
  like_new: [
    'No writing or highlighting, and the spine is barely creased.',
    'Opened a handful of times because the professor posted slides. Clean throughout.',
    'Kept on a shelf all term. No marks, no bent corners.',
  ],
  good: [
    'Some yellow highlighting in the first few chapters, otherwise clean.',
    'A few pencil notes in the margins. Binding is tight.',
    'Light wear on the corners, every page there and readable.',
    'My sticky tabs are still in it, and easy to pull out.',
  ],
  fair: [
    'Well used: highlighted throughout and the cover is scuffed, but complete.',
    'A water ring on the back and notes in pen. Priced to match.',
  ],
} as const;
