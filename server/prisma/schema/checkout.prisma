enum CheckoutStatus {
  open
  capturing
  completed
  declined
  lost
  changed
  expired

  @@map("checkout_status")
}

enum CheckoutEnding {
  sold
  removed
  price_changed
  details_changed
  credit_spent
  term_changed
  card_declined
  wrong_amount
  timed_out
  abandoned

  @@map("checkout_ending")
}

/// A payment under way, with the listing and the amounts that the buyer agreed to.
model Checkout {
  id                 String          @id @default(uuid(7)) @db.Uuid
  buyerId            String          @map("buyer_id") @db.Uuid
  listingId          String          @map("listing_id") @db.Uuid
  listingRevision    Int             @map("listing_revision")
  type               TradeMode
  title              String
  photos             String[]        @db.Uuid
  details            Json
  rentalDueDate      DateTime?       @map("rental_due_date") @db.Date
  itemCents          Int             @map("item_cents")
  creditAppliedCents Int             @map("credit_applied_cents")
  chargedCents       Int             @map("charged_cents")
  platformFeeCents   Int             @map("platform_fee_cents")
  paypalFeeCents     Int             @map("paypal_fee_cents")
  payoutCents        Int             @map("payout_cents")
  status             CheckoutStatus
  ending             CheckoutEnding?
  returnsToApp       Boolean         @map("returns_to_app")
  paypalOrderId      String?         @unique @map("paypal_order_id")
  approveUrl         String?         @map("approve_url")
  capturingAt        DateTime?       @map("capturing_at") @db.Timestamptz(3)
  captureId          String?         @unique @map("capture_id")
  /// Set once PayPal has really taken money.
  capturedCents      Int?            @map("captured_cents")
  captureFeeCents    Int?            @map("capture_fee_cents")
  /// Null once the checkout has ended.
  nextCheckAt        DateTime?       @map("next_check_at") @db.Timestamptz(3)
  createdAt          DateTime        @map("created_at") @db.Timestamptz(3)
  expiresAt          DateTime        @map("expires_at") @db.Timestamptz(3)
  buyer              User            @relation(fields: [buyerId], references: [id])
  listing            Listing         @relation(fields: [listingId], references: [id])
  order              Order?
  refund             Refund?

  @@index([buyerId, status])
  @@index([listingId])
  @@index([nextCheckAt])
  @@index([status, expiresAt])
  @@map("checkouts")
}
