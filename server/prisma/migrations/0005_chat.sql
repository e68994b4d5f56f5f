-- Up Migration
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  position integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  recipient_id uuid NOT NULL,
  client_id text,
  text text NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  read_at timestamptz(3)
);
CREATE UNIQUE INDEX messages_order_id_position_key ON messages (order_id, position);
CREATE UNIQUE INDEX messages_order_id_sender_id_client_id_key ON messages (order_id, sender_id, client_id);
CREATE INDEX messages_recipient_id_read_at_order_id_idx ON messages (recipient_id, read_at, order_id);
