model BagItem {
  userId    String   @map("user_id") @db.Uuid
  listingId String   @map("listing_id") @db.Uuid
  /// The item and its price when it went into the bag.
  seen      Json
  createdAt DateTime @map("created_at") @db.Timestamptz(3)

  @@id([userId, listingId])
  @@map("bag_items")
}
