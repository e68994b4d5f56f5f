model Photo {
  id          String    @id @default(uuid(7)) @db.Uuid
  ownerId     String    @map("owner_id") @db.Uuid
  thumbhash   String
  /// Set when it may have no listing; the clean-up checks it a week later.
  unusedSince DateTime? @map("unused_since") @db.Timestamptz(3)
  /// Served only to the admin, and for an order or another record that holds it.
  hidden      Boolean   @default(false)
  /// The disputes and reports that keep it as evidence.
  heldBy      String[]  @default([]) @map("held_by") @db.Uuid
  createdAt   DateTime  @map("created_at") @db.Timestamptz(3)
  owner       User      @relation(fields: [ownerId], references: [id])

  @@index([unusedSince])
  @@index([ownerId])
  @@map("photos")
}
