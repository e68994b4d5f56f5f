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

enum OrderStatus {
  paid
  handed_off
  completed
  cancelled
  disputed
  payout_failed

  @@map("order_status")
}

model Checkout {
  id        String         @id @default(uuid(7)) @db.Uuid
  buyerId   String         @map("buyer_id") @db.Uuid
  listingId String         @map("listing_id") @db.Uuid
  status    CheckoutStatus @default(open)
  createdAt DateTime       @map("created_at") @db.Timestamptz(3)
  expiresAt DateTime       @map("expires_at") @db.Timestamptz(3)
  buyer     User           @relation(fields: [buyerId], references: [id])
  listing   Listing        @relation(fields: [listingId], references: [id])

  @@map("checkouts")
}

model Order {
  id                 String        @id @default(uuid(7)) @db.Uuid
  campusId           String        @map("campus_id") @db.Uuid
  listingId          String        @map("listing_id") @db.Uuid
  buyerId            String        @map("buyer_id") @db.Uuid
  sellerId           String        @map("seller_id") @db.Uuid
  type               TradeMode
  title              String
  photos             String[]      @db.Uuid
  itemCents          Int           @map("item_cents")
  creditAppliedCents Int           @map("credit_applied_cents")
  chargedCents       Int           @map("charged_cents")
  platformFeeCents   Int           @map("platform_fee_cents")
  paypalFeeCents     Int           @map("paypal_fee_cents")
  payoutCents        Int           @map("payout_cents")
  paymentRef         String        @map("payment_ref")
  payoutRef          String?       @map("payout_ref")
  chatId             String        @unique @map("chat_id")
  sellerDroppedAt    DateTime?     @map("seller_dropped_at") @db.Timestamptz(3)
  buyerPickedAt      DateTime?     @map("buyer_picked_at") @db.Timestamptz(3)
  rentalDueDate      DateTime?     @map("rental_due_date") @db.Date
  returnedAt         DateTime?     @map("returned_at") @db.Timestamptz(3)
  completedAt        DateTime?     @map("completed_at") @db.Timestamptz(3)
  cancelledAt        DateTime?     @map("cancelled_at") @db.Timestamptz(3)
  status             OrderStatus
  createdAt          DateTime      @map("created_at") @db.Timestamptz(3)
  campus             Campus        @relation(fields: [campusId], references: [id])
  listing            Listing       @relation(fields: [listingId], references: [id])
  buyer              User          @relation("buyer", fields: [buyerId], references: [id])
  seller             User          @relation("seller", fields: [sellerId], references: [id])
  pointsEntries      PointsEntry[]
  creditEntries      CreditEntry[]
  messages           Message[]
  reports            Report[]

  @@index([buyerId, createdAt(sort: Desc), id(sort: Desc)])
  @@index([sellerId, createdAt(sort: Desc), id(sort: Desc)])
  @@index([listingId])
  @@map("orders")
}
