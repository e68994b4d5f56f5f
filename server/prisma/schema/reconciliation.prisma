enum DiscrepancyKind {
  /// Money went back to the buyer, and the server had not asked for it.
  taken_back
  /// PayPal paid an order's seller exactly once, and the books lack it.
  paid_unrecorded
  payout
  capture
  refund

  @@map("discrepancy_kind")
}

/// Something on which PayPal's records and the books disagree. It may name an order that the books have lost.
model Discrepancy {
  id        String          @id @default(uuid(7)) @db.Uuid
  kind      DiscrepancyKind
  /// The id of the capture, refund or order that it is about.
  reference String
  captureId String?         @map("capture_id")
  orderId   String?         @map("order_id") @db.Uuid
  cents     Int
  text      String
  createdAt DateTime        @map("created_at") @db.Timestamptz(3)
  /// When an admin explained it.
  closedAt  DateTime?       @map("closed_at") @db.Timestamptz(3)

  @@unique([kind, reference])
  @@index([captureId])
  @@index([orderId])
  @@map("discrepancies")
}

/// One row: how far the books have been compared with PayPal's records.
model Reconciliation {
  id              Int       @id
  /// Names the running database that these records were last seen in.
  home            String?
  /// Set while records from before this time may be missing.
  gapEndsAt       DateTime? @map("gap_ends_at") @db.Timestamptz(3)
  comparedThrough DateTime? @map("compared_through") @db.Timestamptz(3)
  triedAt         DateTime? @map("tried_at") @db.Timestamptz(3)
  /// Why the last try could not ask PayPal.
  problem         String?

  @@map("reconciliation")
}
