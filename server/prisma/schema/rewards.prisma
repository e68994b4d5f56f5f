enum PointsReason {
  buy
  sell
  redeem
  reversal

  @@map("points_reason")
}

enum CreditReason {
  redeem
  spend
  refund

  @@map("credit_reason")
}

/// `position` numbers one student's entries across both ledgers. The two halves of a redemption share one.
model PointsEntry {
  id           String       @id @default(uuid(7)) @db.Uuid
  userId       String       @map("user_id") @db.Uuid
  position     Int
  orderId      String?      @map("order_id") @db.Uuid
  delta        Int
  balanceAfter Int          @map("balance_after")
  reason       PointsReason
  requestKey   String?      @map("request_key")
  createdAt    DateTime     @map("created_at") @db.Timestamptz(3)
  user         User         @relation(fields: [userId], references: [id])
  order        Order?       @relation(fields: [orderId], references: [id])

  @@unique([userId, position])
  @@unique([orderId, userId, reason])
  @@unique([requestKey, userId])
  @@index([userId, createdAt])
  @@map("points_entries")
}

model CreditEntry {
  id                String       @id @default(uuid(7)) @db.Uuid
  userId            String       @map("user_id") @db.Uuid
  position          Int
  orderId           String?      @map("order_id") @db.Uuid
  checkoutId        String?      @map("checkout_id") @db.Uuid
  /// Set when credit comes back for one line of the checkout.
  lineId            String?      @unique @map("line_id") @db.Uuid
  deltaCents        Int          @map("delta_cents")
  balanceAfterCents Int          @map("balance_after_cents")
  reason            CreditReason
  createdAt         DateTime     @map("created_at") @db.Timestamptz(3)
  user              User         @relation(fields: [userId], references: [id])
  order             Order?       @relation(fields: [orderId], references: [id])

  @@unique([userId, position])
  @@index([checkoutId])
  @@map("credit_entries")
}
