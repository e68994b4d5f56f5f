/// A campus's vocabulary. The counts only ever grow: they steer the search and never answer it.
model SearchWord {
  campusId   String @map("campus_id") @db.Uuid
  word       String
  inTitles   Int    @map("in_titles")
  inListings Int    @map("in_listings")
  spellings  Int[]

  @@id([campusId, word])
  @@index([spellings], type: Gin)
  @@map("search_words")
}
