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
  id        String   @id @default(uuid(7)) @db.Uuid
  ownerId   String   @map("owner_id") @db.Uuid
  thumbhash String
  createdAt DateTime @map("created_at") @db.Timestamptz(3)
  owner     User     @relation(fields: [ownerId], references: [id])

  @@index([ownerId])
  @@map("photos")
}

model Listing {
  id             String        @id @default(uuid(7)) @db.Uuid
  sellerId       String        @map("seller_id") @db.Uuid
  campusId       String        @map("campus_id") @db.Uuid
  category       Category
  mode           TradeMode
  title          String
  description    String
  condition      Condition
  priceCents     Int           @map("price_cents")
  photos         String[]      @db.Uuid
  coverThumbhash String        @map("cover_thumbhash")
  isbn           String?
  author         String?
  edition        String?
  courseCode     String?       @map("course_code")
  brand          String?
  size           String?
  dimensions     String?
  status         ListingStatus @default(active)
  revision       Int           @default(1)
  createdAt      DateTime      @map("created_at") @db.Timestamptz(3)
  updatedAt      DateTime      @map("updated_at") @db.Timestamptz(3)
  seller         User          @relation(fields: [sellerId], references: [id])
  campus         Campus        @relation(fields: [campusId], references: [id])
  favourites     Favourite[]
  checkouts      Checkout[]
  orders         Order[]
  reports        Report[]

  @@index([campusId, status, createdAt(sort: Desc), id(sort: Desc)])
  @@index([sellerId, createdAt(sort: Desc)])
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

model SavedSearch {
  id        String   @id @default(uuid(7)) @db.Uuid
  userId    String   @map("user_id") @db.Uuid
  campusId  String   @map("campus_id") @db.Uuid
  createdAt DateTime @map("created_at") @db.Timestamptz(3)
  user      User     @relation(fields: [userId], references: [id])

  @@index([userId])
  @@map("saved_searches")
}
