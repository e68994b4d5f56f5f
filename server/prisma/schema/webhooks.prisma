model WebhookEvent {
  id        String   @id
  createdAt DateTime @map("created_at") @db.Timestamptz(3)

  @@index([createdAt])
  @@map("webhook_events")
}
