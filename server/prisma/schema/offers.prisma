/// `open` and `agreed` are live. `sold` is to somebody else, and `ended` follows an edit or a removal.
enum OfferStatus {
  open
  agreed
  paid
  declined
  withdrawn
  expired
  sold
  ended

  @@map("offer_status")
}

/// One buyer's haggling over one listing. The indexes of live offers stand in the migration.
model Offer {
  id              String      @id @default(uuid(7)) @db.Uuid
  listingId       String      @map("listing_id") @db.Uuid
  buyerId         String      @map("buyer_id") @db.Uuid
  sellerId        String      @map("seller_id") @db.Uuid
  /// What the listing said when the offer was made.
  item            Json
  listingRevision Int         @map("listing_revision")
  /// The amount on the table.
  cents           Int
  status          OfferStatus
  moves           Json
  createdAt       DateTime    @map("created_at") @db.Timestamptz(3)
  expiresAt       DateTime    @map("expires_at") @db.Timestamptz(3)

  @@index([buyerId, createdAt])
  @@map("offers")
}

/// How a seller takes offers on a listing.
model OfferTerms {
  listingId       String  @id @map("listing_id") @db.Uuid
  firm            Boolean
  autoAcceptCents Int?    @map("auto_accept_cents")
  /// The price when that amount was chosen.
  listedCents     Int     @map("listed_cents")

  @@map("offer_terms")
}
