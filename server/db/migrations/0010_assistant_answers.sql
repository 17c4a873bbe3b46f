ALTER TABLE "usage_counters" ADD COLUMN "given_back" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "parts" jsonb;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "topic" jsonb;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "wording" text;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "failure" text;