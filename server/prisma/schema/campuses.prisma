enum CampusStatus {
  active
  inactive

  @@map("campus_status")
}

model Campus {
  id              String       @id @default(uuid(7)) @db.Uuid
  name            String
  emailDomains    String[]     @map("email_domains")
  status          CampusStatus
  semesterEndDate DateTime     @map("semester_end_date") @db.Date
  termName        String       @map("term_name")
  /// The term that starts when this one ends.
  nextTermName    String?      @map("next_term_name")
  nextTermEndDate DateTime?    @map("next_term_end_date") @db.Date
  timeZone        String       @map("time_zone")
  meetupSpots     String[]     @map("meetup_spots")
  /// The parts of campus that sellers choose from.
  areas           String[]     @default([])
  users           User[]
  listings        Listing[]
  orders          Order[]

  @@index([emailDomains], type: Gin)
  @@map("campuses")
}
