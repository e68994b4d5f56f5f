-- Up Migration
ALTER TYPE code_purpose ADD VALUE 'paypal_change';

ALTER TABLE email_codes
  DROP CONSTRAINT email_codes_pkey,
  ADD COLUMN id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ADD COLUMN link_hash text UNIQUE;
ALTER TABLE email_codes ALTER COLUMN id DROP DEFAULT;
ALTER TABLE email_codes RENAME COLUMN expires_at TO sent_at;
UPDATE email_codes SET sent_at = sent_at - interval '10 minutes';
CREATE INDEX email_codes_owner_purpose_idx ON email_codes (owner, purpose);

ALTER TABLE users
  ADD COLUMN address_marks text[] DEFAULT ARRAY[]::text[],
  ADD COLUMN forget_at timestamptz(3);
UPDATE users SET forget_at = now() + interval '180 days' WHERE deleted;
UPDATE users SET address_marks = ARRAY[substr(auth_id, 6)], auth_id = gen_random_uuid() WHERE auth_id LIKE 'kept:%';
CREATE INDEX users_address_marks_idx ON users USING GIN (address_marks);
CREATE INDEX users_forget_at_idx ON users (forget_at);
