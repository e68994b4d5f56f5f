model Favourite {
  userId    String   @map("user_id") @db.Uuid
  listingId String   @map("listing_id") @db.Uuid
  /// The price when the student chose it, and the price that a drop must now be under to be news.
  seenCents Int      @map("seen_cents")
  toldCents Int      @map("told_cents")
  seenMode  TradeMode @map("seen_mode")
  createdAt DateTime @map("created_at") @db.Timestamptz(3)
  user      User     @relation(fields: [userId], references: [id])
  listing   Listing  @relation(fields: [listingId], references: [id])

  @@id([userId, listingId])
  @@index([listingId])
  @@map("favourites")
}

model SavedSearch {
  id        String     @id @default(uuid(7)) @db.Uuid
  userId    String     @map("user_id") @db.Uuid
  campusId  String     @map("campus_id") @db.Uuid
  q         String
  category  Category?
  mode      TradeMode?
  condition String?
  size      String?
  minCents  Int?       @map("min_cents")
  maxCents  Int?       @map("max_cents")
  area      String?
  /// Made for a course with nothing listed, and dropped with that course.
  forTimetable Boolean @default(false) @map("for_timetable")
  sizeKey   String?    @map("size_key")
  label     String
  isCourse  Boolean    @map("is_course")
  tsquery   String?
  anchors   String[]
  createdAt DateTime   @map("created_at") @db.Timestamptz(3)
  user      User       @relation(fields: [userId], references: [id])

  @@index([userId])
  @@index([campusId, isCourse])
  @@index([anchors], type: Gin)
  @@map("saved_searches")
}
