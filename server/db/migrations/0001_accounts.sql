-- Up Migration

-- handle and display_name are null until profile setup is complete.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  handle text COLLATE "C" UNIQUE CHECK (handle ~ '^[a-z0-9_.]{3,20}$'),
  display_name text,
  avatar_image_id uuid,
  sports text[] NOT NULL DEFAULT '{}',
  banner_color text,
  pro_expires_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT users_profile_complete CHECK ((handle IS NULL) = (display_name IS NULL))
);

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  code text NOT NULL,
  ip_address text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sign_in_codes (email, created_at);
CREATE INDEX ON sign_in_codes (ip_address, created_at);

CREATE TABLE auth_tokens (
  token_hash bytea PRIMARY KEY,
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX ON auth_tokens (user_id);

CREATE TABLE league_interests (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL
);
