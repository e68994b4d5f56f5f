/// The bookstore's course list: one row for each book of each course.
model CourseBook {
  id         String  @id @default(uuid(7)) @db.Uuid
  campusId   String  @map("campus_id") @db.Uuid
  courseKey  String  @map("course_key")
  courseCode String  @map("course_code")
  title      String
  author     String?
  edition    String?
  isbn13     String?

  @@index([campusId, courseKey])
  @@index([campusId, isbn13])
  @@map("course_books")
}

/// The courses that a student takes this term.
model Timetable {
  userId  String   @id @map("user_id") @db.Uuid
  courses String[]

  @@map("timetables")
}
