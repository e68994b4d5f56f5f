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

model Photo {
  id          String    @id @default(uuid(7)) @db.Uuid
  ownerId     String    @map("owner_id") @db.Uuid
  thumbhash   String
  /// Set when it may have no listing; the clean-up checks it a week later.
  unusedSince DateTime? @map("unused_since") @db.Timestamptz(3)
  createdAt   DateTime  @map("created_at") @db.Timestamptz(3)
  owner       User      @relation(fields: [ownerId], references: [id])

  @@index([unusedSince])
  @@map("photos")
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
  cardDetail     String?                  @map("card_detail")
  isbn13         String?
  sizeKey        String?                  @map("size_key")
  search         Unsupported("tsvector")?
  status         ListingStatus            @default(active)
  revision       Int                      @default(1)
  createdAt      DateTime                 @map("created_at") @db.Timestamptz(3)
  updatedAt      DateTime                 @map("updated_at") @db.Timestamptz(3)
  seller         User                     @relation(fields: [sellerId], references: [id])
  campus         Campus                   @relation(fields: [campusId], references: [id])
  favourites     Favourite[]
  checkouts      Checkout[]
  orders         Order[]
  reports        Report[]

  @@unique([draftId, sellerId])
  @@index([sellerId, createdAt, id])
  @@map("listings")
}

model Favourite {
  userId    String   @map("user_id") @db.Uuid
  listingId String   @map("listing_id") @db.Uuid
  createdAt DateTime @map("created_at") @db.Timestamptz(3)
  user      User     @relation(fields: [userId], references: [id])
  listing   Listing  @relation(fields: [listingId], references: [id])

  @@id([userId, listingId])
  @@index([listingId])
  @@map("favourites")
}

/// A campus's vocabulary. The counts only ever grow: they steer the search and never answer it.
model SearchWord {
  campusId   String @map("campus_id") @db.Uuid
  word       String
  inTitles   Int    @map("in_titles")
  inListings Int    @map("in_listings")
  spellings  Int[]

  @@id([campusId, word])
  @@index([spellings], type: Gin)
  @@map("search_words")
}

model SavedSearch {
  id        String     @id @default(uuid(7)) @db.Uuid
  userId    String     @map("user_id") @db.Uuid
  campusId  String     @map("campus_id") @db.Uuid
  q         String
  category  Category?
  mode      TradeMode?
  condition String?
  size      String?
  minCents  Int?       @map("min_cents")
  maxCents  Int?       @map("max_cents")
  sizeKey   String?    @map("size_key")
  label     String
  isCourse  Boolean    @map("is_course")
  tsquery   String?
  anchors   String[]
  createdAt DateTime   @map("created_at") @db.Timestamptz(3)
  user      User       @relation(fields: [userId], references: [id])

  @@index([userId])
  @@index([campusId, isCourse])
  @@index([anchors], type: Gin)
  @@map("saved_searches")
}
