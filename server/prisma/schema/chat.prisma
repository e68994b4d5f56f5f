model Message {
  id       String   @id @default(uuid(7)) @db.Uuid
  orderId  String   @map("order_id") @db.Uuid
  senderId String   @map("sender_id") @db.Uuid
  text     String
  sentAt   DateTime @map("sent_at") @db.Timestamptz(3)
  order    Order    @relation(fields: [orderId], references: [id])
  sender   User     @relation(fields: [senderId], references: [id])

  @@map("messages")
}
