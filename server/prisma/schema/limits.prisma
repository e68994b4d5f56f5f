enum LimitKind {
  card_payments
  cancels
  payouts
  listings

  @@map("limit_kind")
}

/// A limit that an admin has lifted for one student.
model LimitLift {
  userId String    @map("user_id") @db.Uuid
  kind   LimitKind

  @@id([userId, kind])
  @@map("limit_lifts")
}
