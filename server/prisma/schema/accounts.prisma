model User {
  id             String        @id @default(uuid(7)) @db.Uuid
  authId         String        @unique @map("auth_id")
  email          String        @unique
  username       String        @unique
  campusId       String        @map("campus_id") @db.Uuid
  paypalEmail    String?       @map("paypal_email")
  pointsBalance  Int           @default(0) @map("points_balance")
  creditCents    Int           @default(0) @map("credit_cents")
  pushToken      String?       @map("push_token")
  notifyOrders   Boolean       @default(true) @map("notify_orders")
  notifyMessages Boolean       @default(true) @map("notify_messages")
  notifyAlerts   Boolean       @default(true) @map("notify_alerts")
  notifyByEmail  Boolean       @default(true) @map("notify_by_email")
  suspended      Boolean       @default(false)
  suspendedReason String?      @map("suspended_reason")
  deleted        Boolean       @default(false)
  /// Deleted accounts that used one of this one's addresses, and whose record counts as its own.
  earlierIds     String[]      @default([]) @map("earlier_ids") @db.Uuid
  /// Keyed hashes of a deleted account's addresses, kept until `forgetAt`.
  addressMarks   String[]      @default([]) @map("address_marks")
  forgetAt       DateTime?     @map("forget_at") @db.Timestamptz(3)
  pickupAsked    Boolean       @default(false) @map("pickup_asked")
  pickupArea     String?       @map("pickup_area")
  pickupTimes    Json          @default("[]") @map("pickup_times")
  lastDay        DateTime?     @map("last_day") @db.Date
  awayUntil      DateTime?     @map("away_until") @db.Date
  lastSeenAt     DateTime?     @map("last_seen_at") @db.Timestamptz(3)
  createdAt      DateTime      @map("created_at") @db.Timestamptz(3)
  /// Null for an account that is older than the terms.
  termsAcceptedAt DateTime?    @map("terms_accepted_at") @db.Timestamptz(3)
  campus         Campus        @relation(fields: [campusId], references: [id])
  signIns        SignIn[]
  notices        Notice[]
  photos         Photo[]
  listings       Listing[]
  favourites     Favourite[]
  savedSearches  SavedSearch[]
  checkouts      Checkout[]
  purchases      Order[]       @relation("buyer")
  sales          Order[]       @relation("seller")
  pointsEntries  PointsEntry[]
  creditEntries  CreditEntry[]
  messages       Message[]
  ratingsGiven   Rating[]      @relation("rater")
  ratingsGot     Rating[]      @relation("rated")
  blocksMade     Block[]       @relation("blocker")
  blocksReceived Block[]       @relation("blocked")
  reports        Report[]

  @@index([campusId])
  @@index([paypalEmail])
  @@index([earlierIds], type: Gin)
  @@index([addressMarks], type: Gin)
  @@index([forgetAt])
  @@map("users")
}
