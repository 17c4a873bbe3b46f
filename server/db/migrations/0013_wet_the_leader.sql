CREATE TABLE "fetch_tasks" (
	"kind" text NOT NULL,
	"mal_id" integer NOT NULL,
	"part" integer NOT NULL,
	"priority" integer NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "fetch_tasks_kind_mal_id_part_pk" PRIMARY KEY("kind","mal_id","part")
);
--> statement-breakpoint
ALTER TABLE "episodes" ADD COLUMN "seed_is_synced" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "episodes" ADD COLUMN "is_expected" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "fetch_tasks_priority_part_index" ON "fetch_tasks" USING btree ("priority" DESC NULLS FIRST,"part");