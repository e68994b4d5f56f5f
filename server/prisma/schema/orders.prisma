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

/// `review` waits for the admin, who retries it or marks it `settled` by other means.
enum RefundStatus {
  pending
  refunded
  review
  settled

  @@map("refund_status")
}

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

enum DisputeReason {
  not_received
  not_as_described
  buyer_wont_confirm
  not_returned
  chargeback
  no_handoff

  @@map("dispute_reason")
}

enum Resolution {
  refund
  release
  resume
  close_lost

  @@map("resolution")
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

model Order {
  id                 String        @id @default(uuid(7)) @db.Uuid
  checkoutId         String        @unique @map("checkout_id") @db.Uuid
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
  chatId             String        @unique @map("chat_id")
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
  /// The next reminder: of the hand-off, then of a rental's return.
  remindAt           DateTime?     @map("remind_at") @db.Timestamptz(3)
  reviewAt           DateTime      @map("review_at") @db.Timestamptz(3)
  /// When the payout is next tried or read again.
  payoutDueAt        DateTime?     @map("payout_due_at") @db.Timestamptz(3)
  payoutFailures     Int           @default(0) @map("payout_failures")
  payoutStuckAt      DateTime?     @map("payout_stuck_at") @db.Timestamptz(3)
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
  meetup             Meetup?
  pointsEntries      PointsEntry[]
  creditEntries      CreditEntry[]
  messages           Message[]
  reports            Report[]

  @@index([buyerId, createdAt(sort: Desc), id(sort: Desc)])
  @@index([sellerId, createdAt(sort: Desc), id(sort: Desc)])
  @@index([buyerId, status])
  @@index([sellerId, status])
  @@index([listingId])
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

model Refund {
  id             String       @id @default(uuid(7)) @db.Uuid
  checkoutId     String       @unique @map("checkout_id") @db.Uuid
  orderId        String?      @unique @map("order_id") @db.Uuid
  captureId      String       @unique @map("capture_id")
  cents          Int
  status         RefundStatus
  /// Numbers the request id, which changes only after a definite no.
  refusals       Int          @default(0)
  paypalRefundId String?      @map("paypal_refund_id")
  detail         String?
  nextCheckAt    DateTime?    @map("next_check_at") @db.Timestamptz(3)
  alertedAt      DateTime?    @map("alerted_at") @db.Timestamptz(3)
  createdAt      DateTime     @map("created_at") @db.Timestamptz(3)
  finishedAt     DateTime?    @map("finished_at") @db.Timestamptz(3)
  checkout       Checkout     @relation(fields: [checkoutId], references: [id])
  order          Order?       @relation(fields: [orderId], references: [id])

  @@index([nextCheckAt])
  @@index([status])
  @@map("refunds")
}

/// One attempt to pay a seller, written before PayPal is called.
model Payout {
  id              String       @id @default(uuid(7)) @db.Uuid
  orderId         String       @map("order_id") @db.Uuid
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
  @@map("payouts")
}

model Dispute {
  id         String        @id @default(uuid(7)) @db.Uuid
  orderId    String        @map("order_id") @db.Uuid
  reason     DisputeReason
  openedById String?       @map("opened_by_id") @db.Uuid
  text       String
  resolution Resolution?
  createdAt  DateTime      @map("created_at") @db.Timestamptz(3)
  closedAt   DateTime?     @map("closed_at") @db.Timestamptz(3)
  order      Order         @relation(fields: [orderId], references: [id])

  @@index([orderId])
  @@index([closedAt, createdAt])
  @@map("disputes")
}

model Meetup {
  orderId      String    @id @map("order_id") @db.Uuid
  place        String
  startsAt     DateTime  @map("starts_at") @db.Timestamptz(3)
  proposedById String    @map("proposed_by_id") @db.Uuid
  agreed       Boolean
  revision     Int
  remindAt     DateTime? @map("remind_at") @db.Timestamptz(3)
  order        Order     @relation(fields: [orderId], references: [id])

  @@index([remindAt])
  @@map("meetups")
}

model WebhookEvent {
  id        String   @id
  createdAt DateTime @map("created_at") @db.Timestamptz(3)

  @@index([createdAt])
  @@map("webhook_events")
}
