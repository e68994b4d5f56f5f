/// `review` waits for the admin, who retries it or marks it `settled` by other means.
enum RefundStatus {
  pending
  refunded
  review
  settled

  @@map("refund_status")
}

model Refund {
  id             String       @id @default(uuid(7)) @db.Uuid
  checkoutId     String       @map("checkout_id") @db.Uuid
  /// Null when the checkout made no order at all.
  lineId         String?      @unique @map("line_id") @db.Uuid
  orderId        String?      @unique @map("order_id") @db.Uuid
  captureId      String       @map("capture_id")
  /// Never changes. Without one, the refund asks for all that is left of the capture.
  invoiceId      String?      @map("invoice_id")
  cents          Int
  status         RefundStatus
  /// Numbers the request id, which changes only when the admin tries again.
  attempt        Int          @default(0)
  paypalRefundId String?      @map("paypal_refund_id")
  detail         String?
  nextCheckAt    DateTime?    @map("next_check_at") @db.Timestamptz(3)
  alertedAt      DateTime?    @map("alerted_at") @db.Timestamptz(3)
  createdAt      DateTime     @map("created_at") @db.Timestamptz(3)
  finishedAt     DateTime?    @map("finished_at") @db.Timestamptz(3)
  checkout       Checkout     @relation(fields: [checkoutId], references: [id])
  line           CheckoutLine? @relation(fields: [lineId], references: [id], onDelete: Restrict)
  order          Order?       @relation(fields: [orderId], references: [id])

  @@index([checkoutId])
  @@index([captureId])
  @@index([nextCheckAt])
  @@index([status])
  @@map("refunds")
}
