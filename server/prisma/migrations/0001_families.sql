CREATE TABLE families (
  id   text PRIMARY KEY,
  seq  integer NOT NULL,
  mark text NOT NULL
);

CREATE TABLE family_records (
  family_id text NOT NULL REFERENCES families ON DELETE CASCADE,
  kind      text NOT NULL,
  id        text NOT NULL,
  seq       integer NOT NULL,
  body      text NOT NULL,
  PRIMARY KEY (family_id, kind, id)
);
CREATE INDEX ON family_records (family_id, seq);

CREATE TABLE family_commits (
  family_id text NOT NULL REFERENCES families ON DELETE CASCADE,
  seq       integer NOT NULL,
  mark      text NOT NULL,
  PRIMARY KEY (family_id, seq)
);

CREATE TABLE applied_changes (
  family_id text NOT NULL REFERENCES families ON DELETE CASCADE,
  id        text NOT NULL,
  PRIMARY KEY (family_id, id)
);

CREATE TABLE cheer_pushes (
  family_id text NOT NULL REFERENCES families ON DELETE CASCADE,
  to_id     text NOT NULL,
  seq       integer NOT NULL,
  from_id   text NOT NULL,
  step_id   text NOT NULL,
  date      text NOT NULL,
  emoji     text NOT NULL,
  queued_at timestamptz(3) NOT NULL,
  PRIMARY KEY (family_id, to_id, seq, from_id, step_id, date)
);

-- Unlogged: neither table is worth a disk flush, and a database crash only empties them.
CREATE UNLOGGED TABLE rate_windows (
  key      text PRIMARY KEY,
  hits     integer NOT NULL,
  reset_at timestamptz(3) NOT NULL
);

CREATE UNLOGGED TABLE socket_io_attachments (
  id         bigserial PRIMARY KEY,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  payload    bytea NOT NULL
);
