enum ReportStatus {
  open
  closed

  @@map("report_status")
}

model Report {
  id         String       @id @default(uuid(7)) @db.Uuid
  reporterId String       @map("reporter_id") @db.Uuid
  orderId    String?      @map("order_id") @db.Uuid
  listingId  String?      @map("listing_id") @db.Uuid
  reason     String
  text       String
  status     ReportStatus @default(open)
  createdAt  DateTime     @map("created_at") @db.Timestamptz(3)
  reporter   User         @relation(fields: [reporterId], references: [id])
  order      Order?       @relation(fields: [orderId], references: [id])
  listing    Listing?     @relation(fields: [listingId], references: [id])

  @@map("reports")
}
