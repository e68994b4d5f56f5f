-- Up Migration
ALTER TABLE orders DROP CONSTRAINT orders_chat_id_key,
  ALTER chat_id TYPE uuid USING chat_id::uuid,
  ADD cancel_reason text,
  ADD cancel_excused boolean NOT NULL DEFAULT false;
CREATE INDEX orders_chat_id_idx ON orders (chat_id);

ALTER TABLE messages RENAME order_id TO chat_id;
ALTER TABLE messages RENAME CONSTRAINT messages_order_id_fkey TO messages_chat_id_fkey;
ALTER INDEX messages_order_id_position_key RENAME TO messages_chat_id_position_key;
ALTER INDEX messages_order_id_sender_id_client_id_key RENAME TO messages_chat_id_sender_id_client_id_key;
ALTER INDEX messages_recipient_id_read_at_order_id_idx RENAME TO messages_recipient_id_read_at_chat_id_idx;

CREATE TYPE meetup_purpose AS ENUM ('handoff', 'return');
ALTER TABLE meetups RENAME order_id TO chat_id;
ALTER TABLE meetups RENAME CONSTRAINT meetups_order_id_fkey TO meetups_chat_id_fkey;
ALTER TABLE meetups ADD purpose meetup_purpose, ADD proposed_at timestamptz(3), ADD missed_at timestamptz(3);
UPDATE meetups
  SET purpose = CASE WHEN o.handed_off_at IS NULL THEN 'handoff' ELSE 'return' END::meetup_purpose,
      proposed_at = coalesce(o.handed_off_at, o.created_at)
  FROM orders o WHERE o.id = meetups.chat_id;
ALTER TABLE meetups DROP CONSTRAINT meetups_pkey, ADD PRIMARY KEY (chat_id, purpose), ALTER proposed_at SET NOT NULL;

CREATE TABLE chats (
  id uuid PRIMARY KEY REFERENCES orders ON DELETE RESTRICT ON UPDATE CASCADE,
  last_position integer NOT NULL DEFAULT 0,
  waiting_on order_actor,
  asked_at timestamptz(3) NOT NULL,
  nudges integer NOT NULL DEFAULT 0,
  paused_at timestamptz(3),
  buyer_reply_seconds integer,
  seller_reply_seconds integer
);
CREATE INDEX chats_paused_at_idx ON chats (paused_at);
-- Orders from before the upgrade wait on nobody, so that it pauses no listings.
INSERT INTO chats (id, last_position, asked_at)
  SELECT o.id, coalesce(max(m.position), 0), o.created_at
  FROM orders o LEFT JOIN messages m ON m.chat_id = o.id
  WHERE m.id IS NOT NULL OR o.status IN ('paid', 'disputed')
  GROUP BY o.id;

CREATE TABLE no_shows (
  chat_id uuid NOT NULL REFERENCES orders ON DELETE RESTRICT ON UPDATE CASCADE,
  starts_at timestamptz(3) NOT NULL,
  reporter_id uuid NOT NULL,
  absent_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  contested_at timestamptz(3),
  PRIMARY KEY (chat_id, starts_at)
);
CREATE INDEX no_shows_absent_id_idx ON no_shows (absent_id);
