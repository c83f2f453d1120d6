generator client {
  provider = "prisma-client"
  output   = "../../src/generated/prisma"
}

datasource db {
  provider = "postgresql"
}

/// A migration file that this database has applied.
model AppliedMigration {
  name      String   @id
  appliedAt DateTime @default(now()) @map("applied_at") @db.Timestamptz(3)

  @@map("applied_migrations")
}

/// One rate-limit window, shared by every server process.
model RateWindow {
  key     String   @id
  hits    Int
  resetAt DateTime @map("reset_at") @db.Timestamptz(3)

  @@map("rate_windows")
}

/// Socket.IO messages too large for NOTIFY, on their way to another process.
model SocketAttachment {
  id        BigInt   @id @default(autoincrement())
  createdAt DateTime @default(now()) @map("created_at") @db.Timestamptz(3)
  payload   Bytes

  @@map("socket_io_attachments")
}
