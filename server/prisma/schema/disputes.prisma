enum DisputeReason {
  not_received
  not_as_described
  buyer_wont_confirm
  not_returned
  chargeback
  no_handoff

  @@map("dispute_reason")
}

enum Resolution {
  refund
  release
  resume
  close_lost

  @@map("resolution")
}

model Dispute {
  id         String        @id @default(uuid(7)) @db.Uuid
  orderId    String        @map("order_id") @db.Uuid
  reason     DisputeReason
  openedById String?       @map("opened_by_id") @db.Uuid
  text       String
  resolution Resolution?
  createdAt  DateTime      @map("created_at") @db.Timestamptz(3)
  closedAt   DateTime?     @map("closed_at") @db.Timestamptz(3)
  order      Order         @relation(fields: [orderId], references: [id])

  @@index([orderId])
  @@index([closedAt, createdAt])
  @@map("disputes")
}
