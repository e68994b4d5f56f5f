enum Category {
  clothing
  furniture
  books

  @@map("category")
}

enum TradeMode {
  sale
  rent

  @@map("trade_mode")
}

enum Condition {
  new
  like_new
  good
  fair

  @@map("condition")
}

enum ListingStatus {
  active
  reserved
  sold
  rented
  removed

  @@map("listing_status")
}

/// Why a listing is off the market for now. `silent` is an unanswered order, and `quiet` an unanswered "Still have it?".
enum PauseReason {
  seller
  away
  last_day
  silent
  quiet

  @@map("pause_reason")
}

/// The feed's and the search's indexes cover active rows only, and stand in the migration.
model Listing {
  id             String                   @id @default(uuid(7)) @db.Uuid
  sellerId       String                   @map("seller_id") @db.Uuid
  campusId       String                   @map("campus_id") @db.Uuid
  draftId        String?                  @map("draft_id") @db.Uuid
  category       Category
  mode           TradeMode
  title          String
  description    String
  condition      Condition
  priceCents     Int                      @map("price_cents")
  photos         String[]                 @db.Uuid
  coverThumbhash String                   @map("cover_thumbhash")
  isbn           String?
  author         String?
  edition        String?
  courseCode     String?                  @map("course_code")
  brand          String?
  size           String?
  dimensions     String?
  floor Int?
  lift Boolean @default(false)
  helpsCarry Boolean @default(false) @map("helps_carry")
  /// Set at its first edit.
  firstPriceCents Int? @map("first_price_cents")
  /// Of what its draft last sent, to tell a repeated request from a changed one.
  draftDigest String? @map("draft_digest")
  /// When its seller was last asked whether they still have it.
  askedAt DateTime? @map("asked_at") @db.Timestamptz(3)
  cardDetail     String?                  @map("card_detail")
  isbn13         String?
  sizeKey        String?                  @map("size_key")
  search         Unsupported("tsvector")?
  status         ListingStatus            @default(active)
  pausedFor      PauseReason[]            @default([]) @map("paused_for")
  /// What it cost before a price cut.
  previousPriceCents Int?                 @map("previous_price_cents")
  /// Removed by an admin, and so never on offer again.
  takenDownAt    DateTime?                @map("taken_down_at") @db.Timestamptz(3)
  revision       Int                      @default(1)
  createdAt      DateTime                 @map("created_at") @db.Timestamptz(3)
  updatedAt      DateTime                 @map("updated_at") @db.Timestamptz(3)
  seller         User                     @relation(fields: [sellerId], references: [id])
  campus         Campus                   @relation(fields: [campusId], references: [id])
  favourites     Favourite[]
  orders         Order[]
  reports        Report[]

  @@unique([draftId, sellerId])
  @@index([sellerId, createdAt, id])
  @@map("listings")
}
