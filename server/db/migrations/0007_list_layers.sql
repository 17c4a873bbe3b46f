CREATE TABLE "cleared_entries" (
	"uid" text NOT NULL,
	"job_id" text NOT NULL,
	"key" text NOT NULL,
	"steps" json NOT NULL,
	CONSTRAINT "cleared_entries_job_id_key_pk" PRIMARY KEY("job_id","key")
);
--> statement-breakpoint
CREATE TABLE "kept_entries" (
	"uid" text NOT NULL,
	"job_id" text NOT NULL,
	"title_id" text NOT NULL,
	"offered" json NOT NULL,
	CONSTRAINT "kept_entries_job_id_title_id_pk" PRIMARY KEY("job_id","title_id")
);
--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "added" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "changed" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "undoable" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "undoes" text;--> statement-breakpoint
ALTER TABLE "skipped_entries" ADD COLUMN "job_id" text;--> statement-breakpoint
ALTER TABLE "skipped_entries" ADD COLUMN "earlier" json;--> statement-breakpoint
ALTER TABLE "list_entries" ADD COLUMN "on_hold" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "list_entries" ADD COLUMN "logged" jsonb;--> statement-breakpoint
ALTER TABLE "list_entries" ADD COLUMN "details" jsonb;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD COLUMN "serial" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD COLUMN "applied_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD COLUMN "was_ahead" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "cleared_entries" ADD CONSTRAINT "cleared_entries_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cleared_entries" ADD CONSTRAINT "cleared_entries_job_id_import_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."import_jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_entries" ADD CONSTRAINT "kept_entries_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_entries" ADD CONSTRAINT "kept_entries_job_id_import_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."import_jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cleared_entries_uid_index" ON "cleared_entries" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "kept_entries_uid_index" ON "kept_entries" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "applied_writes_uid_serial_index" ON "applied_writes" USING btree ("uid","serial");--> statement-breakpoint
-- Dropped and Completed now outlast a later log. Where one had been left that way, the entry stays as it shows.
UPDATE "list_entries" SET "history" = jsonb_set("history", '{status,value}', to_jsonb("status"))
WHERE "history"->'status'->>'value' IN ('dropped', 'completed') AND "history"->'status'->>'value' <> "status";--> statement-breakpoint
UPDATE "list_entries" SET "history" = "history" || jsonb_build_object('loggedAt', extract(epoch from "logged_at") * 1000)
WHERE "logged_at" IS NOT NULL;--> statement-breakpoint
-- An entry never edited by hand is all an import's.
UPDATE "list_entries" SET "history" = jsonb_build_object('brought', jsonb_build_object(
  'at', "history"->'touchedAt', 'shelf', "status", 'progress', "progress", 'furthest', "furthest", 'rating', "rating"))
WHERE "edited_at" IS NULL AND "status" IS NOT NULL;--> statement-breakpoint
-- On a list that holds imports, any edit may have been made since one, so the next import leaves it alone.
UPDATE "list_entries" SET "history" = "history" || jsonb_build_object('brought', jsonb_build_object(
  'at', 0.5, 'shelf', coalesce("status", 'planned'), 'progress', 0, 'furthest', 0, 'rating', null))
WHERE "edited_at" IS NOT NULL AND ("status" IS NOT NULL OR "source" = 'manual')
  AND "uid" IN (SELECT "uid" FROM "list_entries" WHERE "source" = 'import');--> statement-breakpoint
UPDATE "import_jobs" SET "state" = 'stopped', "error" = NULL WHERE "error" = 'You cancelled it.';--> statement-breakpoint
-- These jobs kept no record of what they changed, and cannot be undone.
UPDATE "import_jobs" SET "undoable" = false, "added" = "imported" - "kept";
