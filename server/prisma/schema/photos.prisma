model Photo {
  id          String    @id @default(uuid(7)) @db.Uuid
  ownerId     String    @map("owner_id") @db.Uuid
  thumbhash   String
  /// Set when it may have no listing; the clean-up checks it a week later.
  unusedSince DateTime? @map("unused_since") @db.Timestamptz(3)
  createdAt   DateTime  @map("created_at") @db.Timestamptz(3)
  owner       User      @relation(fields: [ownerId], references: [id])

  @@index([unusedSince])
  @@map("photos")
}
