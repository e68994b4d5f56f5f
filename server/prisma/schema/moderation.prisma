enum ReportStatus {
  open
  closed

  @@map("report_status")
}

model Report {
  id          String       @id @default(uuid(7)) @db.Uuid
  /// Null when the word check filed it.
  reporterId  String?      @map("reporter_id") @db.Uuid
  /// The listing's seller, or the other side of the order.
  reportedId  String       @map("reported_id") @db.Uuid
  orderId     String?      @map("order_id") @db.Uuid
  listingId   String?      @map("listing_id") @db.Uuid
  /// The item as it read when reported, since its seller can edit it afterwards.
  title       String
  description String?
  listingCopy Json?        @map("listing_copy")
  reason      String
  text        String
  status      ReportStatus @default(open)
  createdAt   DateTime     @map("created_at") @db.Timestamptz(3)
  reporter    User?        @relation(fields: [reporterId], references: [id], onDelete: Restrict)
  order       Order?       @relation(fields: [orderId], references: [id])
  listing     Listing?     @relation(fields: [listingId], references: [id])

  @@index([status, createdAt(sort: Desc), id(sort: Desc)])
  @@index([reportedId])
  @@index([orderId])
  @@map("reports")
}

model AdminSession {
  tokenHash String   @id @map("token_hash")
  email     String
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)

  @@map("admin_sessions")
}

model AdminAction {
  id         String   @id @default(uuid(7)) @db.Uuid
  adminEmail String   @map("admin_email")
  summary    String
  note       String
  /// The admin page that shows what was acted on.
  path       String
  /// The same for each click on one filled-in form.
  submission String?  @unique
  createdAt  DateTime @map("created_at") @db.Timestamptz(3)

  @@index([createdAt(sort: Desc), id(sort: Desc)])
  @@index([path])
  @@map("admin_actions")
}

/// A farming flag judged harmless. It is shown again once its students trade again.
model DismissedFlag {
  key           String  @id
  latestOrderId String? @map("latest_order_id") @db.Uuid

  @@map("dismissed_flags")
}

/// The admins have been mailed that this term is running out.
model TermWarning {
  campusId String   @map("campus_id") @db.Uuid
  endDate  DateTime @map("end_date") @db.Date

  @@id([campusId, endDate])
  @@map("term_warnings")
}
