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

model PointsEntry {
  id        String       @id @default(uuid(7)) @db.Uuid
  userId    String       @map("user_id") @db.Uuid
  orderId   String?      @map("order_id") @db.Uuid
  delta     Int
  reason    PointsReason
  createdAt DateTime     @map("created_at") @db.Timestamptz(3)
  user      User         @relation(fields: [userId], references: [id])
  order     Order?       @relation(fields: [orderId], references: [id])

  @@map("points_entries")
}

model CreditEntry {
  id         String       @id @default(uuid(7)) @db.Uuid
  userId     String       @map("user_id") @db.Uuid
  orderId    String?      @map("order_id") @db.Uuid
  checkoutId String?      @map("checkout_id") @db.Uuid
  deltaCents Int          @map("delta_cents")
  reason     CreditReason
  createdAt  DateTime     @map("created_at") @db.Timestamptz(3)
  user       User         @relation(fields: [userId], references: [id])
  order      Order?       @relation(fields: [orderId], references: [id])

  @@map("credit_entries")
}
