enum MeetupPurpose {
  handoff
  return

  @@map("meetup_purpose")
}

model Meetup {
  chatId       String        @map("chat_id") @db.Uuid
  purpose      MeetupPurpose
  place        String
  startsAt     DateTime      @map("starts_at") @db.Timestamptz(3)
  proposedById String        @map("proposed_by_id") @db.Uuid
  proposedAt   DateTime      @map("proposed_at") @db.Timestamptz(3)
  agreed       Boolean
  revision     Int
  remindAt     DateTime?     @map("remind_at") @db.Timestamptz(3)
  /// The agreed time that had passed when this proposal replaced it, so that proposing cannot wipe out a no-show.
  missedAt     DateTime?     @map("missed_at") @db.Timestamptz(3)
  firstOrder   Order         @relation(fields: [chatId], references: [id])

  @@id([chatId, purpose])
  @@index([remindAt])
  @@map("meetups")
}

model NoShow {
  chatId      String    @map("chat_id") @db.Uuid
  startsAt    DateTime  @map("starts_at") @db.Timestamptz(3)
  reporterId  String    @map("reporter_id") @db.Uuid
  absentId    String    @map("absent_id") @db.Uuid
  createdAt   DateTime  @map("created_at") @db.Timestamptz(3)
  contestedAt DateTime? @map("contested_at") @db.Timestamptz(3)
  firstOrder  Order     @relation(fields: [chatId], references: [id])

  @@id([chatId, startsAt])
  @@index([absentId])
  @@map("no_shows")
}
