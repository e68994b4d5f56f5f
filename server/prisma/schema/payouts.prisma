/// The first four may yet pay. `refused` never reached a batch, so its batch id is used again.
enum PayoutStatus {
  sending
  pending
  unclaimed
  review
  succeeded
  failed
  refused
  cancelled

  @@map("payout_status")
}

/// Why a payout that is due is not being sent.
enum PayoutWait {
  checking
  platform
  suspended
  limit

  @@map("payout_wait")
}

/// One attempt to pay a seller, written before PayPal is called.
model Payout {
  id              String       @id @default(uuid(7)) @db.Uuid
  orderId         String       @map("order_id") @db.Uuid
  sellerId        String       @map("seller_id") @db.Uuid
  attempt         Int
  senderBatchId   String       @map("sender_batch_id")
  receiver        String
  cents           Int
  status          PayoutStatus
  /// Calls that PayPal has not refused. While any is left, money may have moved.
  unansweredSends Int          @map("unanswered_sends")
  batchId         String?      @map("batch_id")
  /// What PayPal really billed.
  feeCents        Int?         @map("fee_cents")
  detail          String?
  createdAt       DateTime     @map("created_at") @db.Timestamptz(3)
  order           Order        @relation(fields: [orderId], references: [id])

  @@unique([orderId, attempt])
  @@index([batchId])
  @@index([senderBatchId])
  @@index([sellerId, createdAt])
  @@index([receiver, createdAt])
  @@map("payouts")
}
