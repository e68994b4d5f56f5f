enum Thumb {
  up
  down

  @@map("thumb")
}

/// One from each side of a hand-off, which `chatId` names.
model Rating {
  chatId    String   @map("chat_id")
  raterId   String   @map("rater_id") @db.Uuid
  ratedId   String   @map("rated_id") @db.Uuid
  thumb     Thumb
  tags      String[]
  /// Until then only the rater sees it.
  publicAt  DateTime @map("public_at") @db.Timestamptz(3)
  createdAt DateTime @map("created_at") @db.Timestamptz(3)
  rater     User     @relation("rater", fields: [raterId], references: [id])
  rated     User     @relation("rated", fields: [ratedId], references: [id])

  @@id([chatId, raterId])
  @@index([ratedId])
  @@map("ratings")
}
