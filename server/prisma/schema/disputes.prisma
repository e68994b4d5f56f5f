enum DisputeReason {
  not_received
  not_as_described
  buyer_wont_confirm
  not_returned
  chargeback
  no_handoff
  scam
  admin_hold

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
  id            String             @id @default(uuid(7)) @db.Uuid
  orderId       String             @map("order_id") @db.Uuid
  reason        DisputeReason
  openedById    String?            @map("opened_by_id") @db.Uuid
  text          String
  resolution    Resolution?
  /// When the decision is expected or, once a return is asked for, the item.
  dueAt         DateTime           @map("due_at") @db.Timestamptz(3)
  remindAt      DateTime?          @map("remind_at") @db.Timestamptz(3)
  returnAskedAt DateTime?          @map("return_asked_at") @db.Timestamptz(3)
  createdAt     DateTime           @map("created_at") @db.Timestamptz(3)
  closedAt      DateTime?          @map("closed_at") @db.Timestamptz(3)
  order         Order              @relation(fields: [orderId], references: [id])
  statements    DisputeStatement[]

  @@index([orderId])
  @@index([closedAt, createdAt])
  @@map("disputes")
}

model DisputeStatement {
  id        String         @id @default(uuid(7)) @db.Uuid
  disputeId String         @map("dispute_id") @db.Uuid
  author    OrderActor
  complaint DisputeReason?
  text      String
  photos    String[]       @default([]) @db.Uuid
  /// Whether the other side may read the text.
  shared    Boolean
  createdAt DateTime       @map("created_at") @db.Timestamptz(3)
  dispute   Dispute        @relation(fields: [disputeId], references: [id])

  @@index([disputeId])
  @@map("dispute_statements")
}
