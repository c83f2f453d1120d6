/// A family's latest commit. Every write compares and swaps this row.
model FamilyCounter {
  id          String          @id
  seq         Int
  mark        String
  /// The format of its records.
  format      Int             @default(1)
  /// The greatest stamp among its accepted changes.
  latestStamp Float           @default(0) @map("latest_stamp")
  records     FamilyRecord[]
  commits     FamilyCommit[]
  changes     AppliedChange[]
  pushes      CheerPush[]

  @@map("families")
}

/// One synced record as JSON text, at the counter of its last write.
model FamilyRecord {
  familyId String        @map("family_id")
  kind     String
  id       String
  seq      Int
  body     String
  family   FamilyCounter @relation(fields: [familyId], references: [id], onDelete: Cascade)

  @@id([familyId, kind, id])
  @@index([familyId, seq])
  @@map("family_records")
}

/// The random mark of each commit. A restored backup lacks the marks that came after it.
model FamilyCommit {
  familyId String        @map("family_id")
  seq      Int
  mark     String
  family   FamilyCounter @relation(fields: [familyId], references: [id], onDelete: Cascade)

  @@id([familyId, seq])
  @@map("family_commits")
}

/// The id of an accepted change, so that sending it again does nothing.
model AppliedChange {
  familyId String        @map("family_id")
  id       String
  family   FamilyCounter @relation(fields: [familyId], references: [id], onDelete: Cascade)

  @@id([familyId, id])
  @@map("applied_changes")
}

/// A cheer in its recipient's queue. Each of their devices reads on from its own cursor.
model CheerPush {
  familyId String        @map("family_id")
  toId     String        @map("to_id")
  seq      Int
  fromId   String        @map("from_id")
  stepId   String        @map("step_id")
  date     String
  emoji    String
  queuedAt DateTime      @map("queued_at") @db.Timestamptz(3)
  family   FamilyCounter @relation(fields: [familyId], references: [id], onDelete: Cascade)

  @@id([familyId, toId, seq, fromId, stepId, date])
  @@map("cheer_pushes")
}
