/// A campus's vocabulary. The counts are those of the last recount: they steer the search and never answer it.
model SearchWord {
  campusId   String @map("campus_id") @db.Uuid
  word       String
  asThing    Int    @default(0) @map("as_thing")
  inTitles   Int    @default(1) @map("in_titles")
  inListings Int    @default(1) @map("in_listings")
  spellings  Int[]

  @@id([campusId, word])
  @@index([spellings], type: Gin)
  @@map("search_words")
}

/// How many listings a campus's words were last counted in, and how many have been saved since.
model WordCount {
  campusId String   @id @map("campus_id") @db.Uuid
  listings Int
  changes  Int
  dueAt    DateTime @map("due_at") @db.Timestamptz(3)

  @@map("word_counts")
}
