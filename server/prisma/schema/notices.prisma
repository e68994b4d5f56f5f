model Notice {
  id           String    @id @default(uuid(7)) @db.Uuid
  userId       String    @map("user_id") @db.Uuid
  kind         String
  title        String
  body         String
  orderId      String?   @map("order_id") @db.Uuid
  listingId    String?   @map("listing_id") @db.Uuid
  /// The app's path that it opens.
  link         String?
  /// Notices of one thread are mailed together.
  thread       String?
  dedupeKey    String?   @map("dedupe_key")
  readAt       DateTime? @map("read_at") @db.Timestamptz(3)
  mailDueAt    DateTime? @map("mail_due_at") @db.Timestamptz(3)
  mailSubject  String?   @map("mail_subject")
  /// The bodies that this notice replaced before they were read or mailed.
  earlierLines String[]  @default([]) @map("earlier_lines")
  mailedAt     DateTime? @map("mailed_at") @db.Timestamptz(3)
  createdAt    DateTime  @map("created_at") @db.Timestamptz(3)
  user         User      @relation(fields: [userId], references: [id])

  @@unique([userId, dedupeKey])
  @@index([userId, createdAt(sort: Desc), id(sort: Desc)])
  @@index([userId, readAt])
  @@index([mailDueAt])
  @@index([createdAt])
  @@map("notices")
}
