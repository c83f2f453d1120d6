/// One sign-in. The id is a hash of the provider and its subject, so it is the same after a restore.
model Account {
  id       String  @id
  provider String
  familyId String? @map("family_id")
  memberId String? @map("member_id")

  /// Consent given before the family exists. It becomes a ConsentRecord when the family is created.
  pendingSignature String?   @map("pending_signature")
  pendingPolicy    String?   @map("pending_policy")
  pendingSince     DateTime? @map("pending_since") @db.Timestamptz(3)

  /// Kept only so that it can be revoked when the account is deleted.
  appleRefreshToken String? @map("apple_refresh_token")
  appleClientId     String? @map("apple_client_id")

  signedInAt DateTime  @map("signed_in_at") @db.Timestamptz(3)
  sessions   Session[]

  @@unique([familyId, memberId])
  @@map("accounts")
}

/// The id is the SHA-256 of the session token. The token itself is never stored.
model Session {
  id        String   @id
  accountId String   @map("account_id")
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)
  account   Account  @relation(fields: [accountId], references: [id], onDelete: Cascade)

  @@index([accountId])
  @@map("sessions")
}

/// Tells the holder of a dead session token why it died. It names no family, member or account.
model WipeNote {
  id        String   @id
  reason    String
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)

  @@map("farewells")
}

model UsedNonce {
  nonce     String   @id
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)

  @@map("used_nonces")
}

model ConsentRecord {
  familyId      String   @id @map("family_id")
  id            String
  adultMemberId String   @map("adult_member_id")
  signatureName String   @map("signature_name")
  method        String
  policyVersion String   @map("policy_version")
  grantedAt     DateTime @map("granted_at") @db.Timestamptz(3)

  @@map("consent_records")
}

model JoinCode {
  code           String    @id
  familyId       String    @map("family_id")
  kind           String
  targetMemberId String?   @map("target_member_id")
  issuedBy       String    @map("issued_by")
  expiresAt      DateTime  @map("expires_at") @db.Timestamptz(3)
  usedAt         DateTime? @map("used_at") @db.Timestamptz(3)

  @@index([familyId])
  @@map("join_codes")
}

/// One wrong code. `who` is a hash of either the device id or the account id.
model JoinMiss {
  id       String   @id
  who      String
  missedAt DateTime @map("missed_at") @db.Timestamptz(3)

  @@index([who])
  @@map("join_misses")
}

/// A removed member whose data is erased when the time comes. Under the family's own id, an import
/// that has not finished.
model PendingPurge {
  familyId String   @map("family_id")
  memberId String   @map("member_id")
  dueAt    DateTime @map("due_at") @db.Timestamptz(3)

  @@id([familyId, memberId])
  @@map("pending_purges")
}

/// The refresh token of a deleted account, until Apple has confirmed that it is revoked.
model PendingRevocation {
  token     String   @id
  clientId  String   @map("client_id")
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)

  @@map("pending_revocations")
}

/// That a family, member or sign-in was ended, as hashed ids and a time. It outlives a restore.
model Ending {
  kind      String
  familyId  String   @map("family_id")
  subjectId String   @map("subject_id")
  endedAt   DateTime @map("ended_at") @db.Timestamptz(3)

  @@id([kind, familyId, subjectId, endedAt])
  @@map("endings")
}
