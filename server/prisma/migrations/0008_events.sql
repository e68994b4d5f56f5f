-- Up Migration

ALTER TABLE "notices"
    ADD COLUMN "link" TEXT,
    ADD COLUMN "thread" TEXT,
    ADD COLUMN "mail_due_at" TIMESTAMPTZ(3),
    ADD COLUMN "mail_subject" TEXT,
    ADD COLUMN "earlier_lines" TEXT[] DEFAULT ARRAY[]::TEXT[],
    ADD COLUMN "mailed_at" TIMESTAMPTZ(3);

UPDATE "notices" SET
    "link" = CASE WHEN "kind" = 'reward_ready' THEN '/rewards'
                  ELSE coalesce('/order/' || "order_id", '/listing/' || "listing_id") END,
    "thread" = CASE WHEN "kind" = 'message' THEN "order_id"::text
                    WHEN "kind" IN ('price_drop', 'search_match') THEN 'digest' END;

CREATE INDEX "notices_mail_due_at_idx" ON "notices"("mail_due_at");

CREATE INDEX "notices_created_at_idx" ON "notices"("created_at");

-- A message's notice is now written with the message, so the jobs that would have written one become notices.
DO $$ BEGIN
    IF to_regclass('pgboss.job') IS NOT NULL THEN
        WITH queued AS (
            DELETE FROM pgboss.job WHERE data->>'name' = 'chat-unread-notice' RETURNING data->'data' AS inbox
        ), oldest AS (
            SELECT DISTINCT ON (m.order_id, m.recipient_id) m.* FROM messages m JOIN queued
              ON m.order_id = (inbox->>'orderId')::uuid AND m.recipient_id = (inbox->>'recipientId')::uuid
            WHERE m.read_at IS NULL ORDER BY m.order_id, m.recipient_id, m.position
        )
        INSERT INTO notices (id, user_id, kind, title, body, order_id, link, thread, dedupe_key, created_at)
        SELECT gen_random_uuid(), m.recipient_id, 'message', u.username || ' wrote about “' || o.title || '”',
               left(m.text, 120), o.id, '/order/' || o.id, o.id, 'message:' || m.id, m.sent_at
        FROM oldest m JOIN users u ON u.id = m.sender_id JOIN orders o ON o.id = m.order_id
        ON CONFLICT DO NOTHING;
    END IF;
END $$;
