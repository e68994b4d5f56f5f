model Meetup {
  orderId      String    @id @map("order_id") @db.Uuid
  place        String
  startsAt     DateTime  @map("starts_at") @db.Timestamptz(3)
  proposedById String    @map("proposed_by_id") @db.Uuid
  agreed       Boolean
  revision     Int
  remindAt     DateTime? @map("remind_at") @db.Timestamptz(3)
  order        Order     @relation(fields: [orderId], references: [id])

  @@index([remindAt])
  @@map("meetups")
}
