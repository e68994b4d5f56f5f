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
  seller_unavailable
  not_allowed

  @@map("checkout_ending")
}

/// One payment for up to ten lines. Its amounts are their totals.
model Checkout {
  id                 String          @id @default(uuid(7)) @db.Uuid
  buyerId            String          @map("buyer_id") @db.Uuid
  title              String
  itemCents          Int             @map("item_cents")
  creditAppliedCents Int             @map("credit_applied_cents")
  chargedCents       Int             @map("charged_cents")
  status             CheckoutStatus
  /// Set when no line made an order.
  ending             CheckoutEnding?
  /// Why the buyer was not allowed to pay, as they were told.
  refusal            String?
  fromBag            Boolean         @default(false) @map("from_bag")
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
  lines              CheckoutLine[]
  orders             Order[]
  refunds            Refund[]

  @@index([buyerId, status])
  @@index([nextCheckAt])
  @@index([status, expiresAt])
  @@map("checkouts")
}

/// A listing and its amounts, as the buyer agreed to them. The order that it becomes has the same id.
model CheckoutLine {
  id                 String          @id @db.Uuid
  checkoutId         String          @map("checkout_id") @db.Uuid
  position           Int
  listingId          String          @map("listing_id") @db.Uuid
  sellerId           String          @map("seller_id") @db.Uuid
  /// The buyer, until the checkout is finished. A unique index allows them one such line for a listing.
  openFor            String?         @map("open_for") @db.Uuid
  listingRevision    Int             @map("listing_revision")
  type               TradeMode
  title              String
  photos             String[]        @db.Uuid
  details            Json
  rentalDueDate      DateTime?       @map("rental_due_date") @db.Date
  agreedCents        Int?            @map("agreed_cents")
  itemCents          Int             @map("item_cents")
  creditAppliedCents Int             @map("credit_applied_cents")
  chargedCents       Int             @map("charged_cents")
  platformFeeCents   Int             @map("platform_fee_cents")
  paypalFeeCents     Int             @map("paypal_fee_cents")
  payoutCents        Int             @map("payout_cents")
  ending             CheckoutEnding?
  checkout           Checkout        @relation(fields: [checkoutId], references: [id], onDelete: Cascade)
  refund             Refund?

  @@unique([checkoutId, position])
  @@map("checkout_lines")
}
