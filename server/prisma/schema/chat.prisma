/// `position` numbers the messages of one chat, whatever the clocks of the processes say.
model Message {
  id          String    @id @default(uuid(7)) @db.Uuid
  chatId      String    @map("chat_id") @db.Uuid
  position    Int
  senderId    String    @map("sender_id") @db.Uuid
  recipientId String    @map("recipient_id") @db.Uuid
  clientId    String?   @map("client_id")
  text        String
  sentAt      DateTime  @map("sent_at") @db.Timestamptz(3)
  readAt      DateTime? @map("read_at") @db.Timestamptz(3)
  firstOrder  Order     @relation(fields: [chatId], references: [id])
  sender      User      @relation(fields: [senderId], references: [id])

  @@unique([chatId, position])
  @@unique([chatId, senderId, clientId])
  @@index([recipientId, readAt, chatId])
  @@map("messages")
}

/// Whose turn it is in a hand-off. Until somebody has answered the payment there is no row, and it is the seller's.
model Chat {
  id                 String      @id @db.Uuid
  lastPosition       Int         @default(0) @map("last_position")
  waitingOn          OrderActor? @map("waiting_on")
  askedAt            DateTime    @map("asked_at") @db.Timestamptz(3)
  /// 1 after a day of this wait, and 2 after two.
  nudges             Int         @default(0)
  /// Set while the seller's listings are paused for their silence here.
  pausedAt           DateTime?   @map("paused_at") @db.Timestamptz(3)
  buyerReplySeconds  Int?        @map("buyer_reply_seconds")
  sellerReplySeconds Int?        @map("seller_reply_seconds")
  firstOrder         Order       @relation(fields: [id], references: [id])

  @@index([pausedAt])
  @@map("chats")
}
