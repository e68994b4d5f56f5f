-- Up Migration

ALTER TYPE dispute_reason ADD VALUE 'scam';
ALTER TYPE dispute_reason ADD VALUE 'admin_hold';

ALTER TABLE disputes
  ADD COLUMN due_at timestamptz(3),
  ADD COLUMN remind_at timestamptz(3),
  ADD COLUMN return_asked_at timestamptz(3);
UPDATE disputes SET due_at = created_at + interval '5 days',
                    remind_at = CASE WHEN closed_at IS NULL THEN created_at + interval '4 days' END;
ALTER TABLE disputes ALTER COLUMN due_at SET NOT NULL;

CREATE TABLE dispute_statements (
  id uuid PRIMARY KEY,
  dispute_id uuid NOT NULL REFERENCES disputes ON DELETE RESTRICT ON UPDATE CASCADE,
  author order_actor NOT NULL,
  complaint dispute_reason,
  text text NOT NULL,
  photos uuid[] DEFAULT ARRAY[]::uuid[],
  shared boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX dispute_statements_dispute_id_idx ON dispute_statements (dispute_id);

-- These were written for the admin alone, so the other side is not shown them.
INSERT INTO dispute_statements (id, dispute_id, author, complaint, text, shared, created_at)
SELECT d.id, d.id, CASE WHEN d.opened_by_id = o.buyer_id THEN 'buyer' ELSE 'seller' END::order_actor,
       d.reason, d.text, false, d.created_at
FROM disputes d JOIN orders o ON o.id = d.order_id WHERE d.opened_by_id IS NOT NULL;

ALTER TABLE listings ADD COLUMN taken_down_at timestamptz(3);

ALTER TABLE reports ADD COLUMN listing_copy jsonb;

ALTER TABLE admin_actions ADD COLUMN submission text;
CREATE UNIQUE INDEX admin_actions_submission_key ON admin_actions (submission);
CREATE INDEX admin_actions_path_idx ON admin_actions (path);

ALTER TABLE users ADD COLUMN suspended_reason text;

ALTER TABLE campuses ADD COLUMN next_term_name text, ADD COLUMN next_term_end_date date;
