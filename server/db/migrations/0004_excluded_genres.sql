ALTER TABLE "model_parts" ADD COLUMN "part_count" integer;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "excluded_genres" jsonb DEFAULT '[]'::jsonb NOT NULL;