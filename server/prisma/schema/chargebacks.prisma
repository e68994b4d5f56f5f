/// Our copy of a dispute case at PayPal. The reason, status and outcome are PayPal's codes, and the times its own.
model Chargeback {
  id            String    @id @default(uuid(7)) @db.Uuid
  caseId        String    @unique @map("case_id")
  captureIds    String[]  @map("capture_ids")
  /// Null when the case is about no payment of ours.
  buyerId       String?   @map("buyer_id") @db.Uuid
  reason        String
  status        String
  outcome       String?
  cents         Int
  refundedCents Int?      @map("refunded_cents")
  replyDueAt    DateTime? @map("reply_due_at") @db.Timestamptz(3)
  remindAt      DateTime? @map("remind_at") @db.Timestamptz(3)
  createdAt     DateTime  @map("created_at") @db.Timestamptz(3)
  updatedAt     DateTime  @map("updated_at") @db.Timestamptz(3)
  closedAt      DateTime? @map("closed_at") @db.Timestamptz(3)

  @@index([buyerId])
  @@index([captureIds], type: Gin)
  @@map("chargebacks")
}
