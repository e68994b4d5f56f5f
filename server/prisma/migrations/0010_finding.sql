-- Up Migration
CREATE TABLE course_books (
  id uuid PRIMARY KEY,
  campus_id uuid NOT NULL,
  course_key text NOT NULL,
  course_code text NOT NULL,
  title text NOT NULL,
  author text,
  edition text,
  isbn13 text
);
CREATE INDEX course_books_campus_id_course_key_idx ON course_books (campus_id, course_key);
CREATE INDEX course_books_campus_id_isbn13_idx ON course_books (campus_id, isbn13);
