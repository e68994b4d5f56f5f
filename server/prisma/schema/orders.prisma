enum OrderStatus {
  paid
  handed_off
  completed
  cancelled
  disputed
  payout_failed

  @@map("order_status")
}

enum OrderActor {
  buyer
  seller
  admin
  system

  @@map("order_actor")
}

model Order {
  id                 String        @id @default(uuid(7)) @db.Uuid
  checkoutId         String        @map("checkout_id") @db.Uuid
  campusId           String        @map("campus_id") @db.Uuid
  listingId          String        @map("listing_id") @db.Uuid
  buyerId            String        @map("buyer_id") @db.Uuid
  sellerId           String        @map("seller_id") @db.Uuid
  type               TradeMode
  title              String
  photos             String[]      @db.Uuid
  details            Json
  itemCents          Int           @map("item_cents")
  creditAppliedCents Int           @map("credit_applied_cents")
  chargedCents       Int           @map("charged_cents")
  platformFeeCents   Int           @map("platform_fee_cents")
  paypalFeeCents     Int           @map("paypal_fee_cents")
  payoutCents        Int           @map("payout_cents")
  paymentRef         String        @map("payment_ref")
  payoutRef          String?       @map("payout_ref")
  /// The first order of this hand-off: of its checkout with its seller.
  chatId             String        @map("chat_id") @db.Uuid
  handoffCode        String        @map("handoff_code")
  wrongCodes         Int           @default(0) @map("wrong_codes")
  sellerDroppedAt    DateTime?     @map("seller_dropped_at") @db.Timestamptz(3)
  buyerPickedAt      DateTime?     @map("buyer_picked_at") @db.Timestamptz(3)
  handedOffAt        DateTime?     @map("handed_off_at") @db.Timestamptz(3)
  rentalDueDate      DateTime?     @map("rental_due_date") @db.Date
  returnedAt         DateTime?     @map("returned_at") @db.Timestamptz(3)
  lostAt             DateTime?     @map("lost_at") @db.Timestamptz(3)
  completedAt        DateTime?     @map("completed_at") @db.Timestamptz(3)
  cancelledAt        DateTime?     @map("cancelled_at") @db.Timestamptz(3)
  cancelledById      String?       @map("cancelled_by_id") @db.Uuid
  cancelReason       String?       @map("cancel_reason")
  cancelExcused      Boolean       @default(false) @map("cancel_excused")
  /// The next reminder: of the hand-off, then of a rental's return.
  remindAt           DateTime?     @map("remind_at") @db.Timestamptz(3)
  reviewAt           DateTime      @map("review_at") @db.Timestamptz(3)
  /// When the payout is next tried or read again.
  payoutDueAt        DateTime?     @map("payout_due_at") @db.Timestamptz(3)
  payoutFailures     Int           @default(0) @map("payout_failures")
  payoutStuckAt      DateTime?     @map("payout_stuck_at") @db.Timestamptz(3)
  payoutWait         PayoutWait?   @map("payout_wait")
  /// The waits, cases and outside refunds that an admin has chosen to pay in spite of.
  payoutOverrides    String[]      @default([]) @map("payout_overrides")
  status             OrderStatus
  createdAt          DateTime      @map("created_at") @db.Timestamptz(3)
  checkout           Checkout      @relation(fields: [checkoutId], references: [id])
  campus             Campus        @relation(fields: [campusId], references: [id])
  listing            Listing       @relation(fields: [listingId], references: [id])
  buyer              User          @relation("buyer", fields: [buyerId], references: [id])
  seller             User          @relation("seller", fields: [sellerId], references: [id])
  events             OrderEvent[]
  payouts            Payout[]
  disputes           Dispute[]
  refund             Refund?
  meetups            Meetup[]
  chat               Chat?
  noShows            NoShow[]
  pointsEntries      PointsEntry[]
  creditEntries      CreditEntry[]
  messages           Message[]
  reports            Report[]

  @@index([buyerId, createdAt(sort: Desc), id(sort: Desc)])
  @@index([sellerId, createdAt(sort: Desc), id(sort: Desc)])
  @@index([buyerId, status])
  @@index([sellerId, status])
  @@index([checkoutId])
  @@index([listingId])
  @@index([chatId])
  @@index([status, reviewAt])
  @@index([remindAt])
  @@index([payoutDueAt])
  @@index([payoutStuckAt])
  @@map("orders")
}

/// The log of every step, which is also the timeline.
model OrderEvent {
  id        String      @id @default(uuid(7)) @db.Uuid
  orderId   String      @map("order_id") @db.Uuid
  kind      String
  actor     OrderActor
  status    OrderStatus
  createdAt DateTime    @map("created_at") @db.Timestamptz(3)
  order     Order       @relation(fields: [orderId], references: [id])

  @@index([orderId])
  @@map("order_events")
}
