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
  paypal_change

  @@map("code_purpose")
}

model EmailCode {
  id       String      @id @default(uuid(7)) @db.Uuid
  purpose  CodePurpose
  owner    String
  address  String
  codeHash String      @map("code_hash")
  linkHash String?     @unique @map("link_hash")
  attempts Int         @default(0)
  sentAt   DateTime    @map("sent_at") @db.Timestamptz(3)

  @@index([owner, purpose])
  @@map("email_codes")
}

model RateLimit {
  key    String    @id
  points Int
  expire DateTime? @db.Timestamptz(3)

  @@map("rate_limits")
}
