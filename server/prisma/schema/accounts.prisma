enum CampusStatus {
  active
  inactive

  @@map("campus_status")
}

model Campus {
  id              String       @id @default(uuid(7)) @db.Uuid
  name            String
  emailDomains    String[]     @map("email_domains")
  status          CampusStatus
  semesterEndDate DateTime     @map("semester_end_date") @db.Date
  termName        String       @map("term_name")
  timeZone        String       @map("time_zone")
  meetupSpots     String[]     @map("meetup_spots")
  users           User[]
  listings        Listing[]
  orders          Order[]

  @@index([emailDomains], type: Gin)
  @@map("campuses")
}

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
  deleted        Boolean       @default(false)
  /// Deleted accounts with this address, whose reports and cancels count against this one.
  earlierIds     String[]      @default([]) @map("earlier_ids") @db.Uuid
  createdAt      DateTime      @map("created_at") @db.Timestamptz(3)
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
  reports        Report[]

  @@index([campusId])
  @@index([paypalEmail])
  @@index([earlierIds], type: Gin)
  @@map("users")
}

model SignIn {
  id        String   @id @default(uuid(7)) @db.Uuid
  userId    String   @map("user_id") @db.Uuid
  createdAt DateTime @map("created_at") @db.Timestamptz(3)
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)
  user      User     @relation(fields: [userId], references: [id])

  @@index([userId])
  @@map("sign_ins")
}

enum CodePurpose {
  sign_in
  paypal
  admin

  @@map("code_purpose")
}

model EmailCode {
  purpose   CodePurpose
  owner     String
  address   String
  codeHash  String      @map("code_hash")
  attempts  Int         @default(0)
  expiresAt DateTime    @map("expires_at") @db.Timestamptz(3)

  @@id([purpose, owner])
  @@map("email_codes")
}

model RateLimit {
  key    String    @id
  points Int
  expire DateTime? @db.Timestamptz(3)

  @@map("rate_limits")
}

model Notice {
  id        String    @id @default(uuid(7)) @db.Uuid
  userId    String    @map("user_id") @db.Uuid
  kind      String
  title     String
  body      String
  orderId   String?   @map("order_id") @db.Uuid
  listingId String?   @map("listing_id") @db.Uuid
  dedupeKey String?   @map("dedupe_key")
  readAt    DateTime? @map("read_at") @db.Timestamptz(3)
  createdAt DateTime  @map("created_at") @db.Timestamptz(3)
  user      User      @relation(fields: [userId], references: [id])

  @@unique([userId, dedupeKey])
  @@index([userId, createdAt(sort: Desc), id(sort: Desc)])
  @@index([userId, readAt])
  @@map("notices")
}
