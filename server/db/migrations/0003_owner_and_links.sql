CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"deleted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"uid" text,
	"opener_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stored_settings" (
	"name" text PRIMARY KEY NOT NULL,
	"content" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "by_name" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "purchase" jsonb;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "is_owner" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_links" ADD CONSTRAINT "sign_in_links_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_in_links_uid_index" ON "sign_in_links" USING btree ("uid");--> statement-breakpoint
UPDATE "sessions" SET "by_name" = true FROM "profiles" WHERE "profiles"."uid" = "sessions"."uid" AND "provider" = 'dev';--> statement-breakpoint
-- A granted plan has no date or a whole day; a purchase has the moment at which it was made.
UPDATE "profiles" SET "plan" = 'free', "plan_renews_at" = NULL, "purchase" = jsonb_build_object(
  'period', CASE WHEN "plan_renews_at" > now() + interval '31 days' THEN 'annual' ELSE 'monthly' END,
  'renewsAt', to_char("plan_renews_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
WHERE "plan" = 'pro' AND ("plan_renews_at" AT TIME ZONE 'UTC')::time <> '00:00';
