/// The last course list uploaded for a campus, kept from its preview until the admin confirms it.
model CourseListUpload {
  campusId String @id @map("campus_id") @db.Uuid
  id       String @db.Uuid
  books    Json

  @@map("course_list_uploads")
}
