CREATE TABLE accounts (
  id text PRIMARY KEY,
  provider text NOT NULL,
  family_id text,
  member_id text,
  pending_signature text,
  pending_policy text,
  pending_since timestamptz(3),
  apple_refresh_token text,
  apple_client_id text,
  signed_in_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX accounts_family_id_member_id_key ON accounts (family_id, member_id);

CREATE TABLE sessions (
  id text PRIMARY KEY,
  account_id text NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_account_id_idx ON sessions (account_id);

CREATE TABLE farewells (
  id text PRIMARY KEY,
  reason text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE used_nonces (
  nonce text PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE consent_records (
  family_id text PRIMARY KEY,
  id text NOT NULL,
  adult_member_id text NOT NULL,
  signature_name text NOT NULL,
  method text NOT NULL,
  policy_version text NOT NULL,
  granted_at timestamptz(3) NOT NULL
);

CREATE TABLE join_codes (
  code text PRIMARY KEY,
  family_id text NOT NULL,
  kind text NOT NULL,
  target_member_id text,
  issued_by text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  used_at timestamptz(3)
);
CREATE INDEX join_codes_family_id_idx ON join_codes (family_id);

CREATE TABLE join_misses (
  id text PRIMARY KEY,
  who text NOT NULL,
  missed_at timestamptz(3) NOT NULL
);
CREATE INDEX join_misses_who_idx ON join_misses (who);

CREATE TABLE pending_purges (
  family_id text NOT NULL,
  member_id text NOT NULL,
  due_at timestamptz(3) NOT NULL,
  PRIMARY KEY (family_id, member_id)
);

CREATE TABLE pending_revocations (
  token text PRIMARY KEY,
  client_id text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
