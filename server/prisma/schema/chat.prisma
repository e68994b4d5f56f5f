/// `position` numbers the messages of one chat, whatever the clocks of the processes say.
model Message {
  id          String    @id @default(uuid(7)) @db.Uuid
  orderId     String    @map("order_id") @db.Uuid
  position    Int
  senderId    String    @map("sender_id") @db.Uuid
  recipientId String    @map("recipient_id") @db.Uuid
  clientId    String?   @map("client_id")
  text        String
  sentAt      DateTime  @map("sent_at") @db.Timestamptz(3)
  readAt      DateTime? @map("read_at") @db.Timestamptz(3)
  order       Order     @relation(fields: [orderId], references: [id])
  sender      User      @relation(fields: [senderId], references: [id])

  @@unique([orderId, position])
  @@unique([orderId, senderId, clientId])
  @@index([recipientId, readAt, orderId])
  @@map("messages")
}
