/// The operator's own wording of a public page. The newest counts; empty means the default.
model SiteText {
  id        Int      @id @default(autoincrement())
  page      String
  markdown  String
  createdAt DateTime @map("created_at") @db.Timestamptz(3)

  @@map("site_texts")
}
