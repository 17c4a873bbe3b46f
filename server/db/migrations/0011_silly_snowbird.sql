CREATE TABLE "curated_paths" (
	"id" text PRIMARY KEY NOT NULL,
	"anchor_id" text NOT NULL,
	"chapters" jsonb NOT NULL,
	"considered_ids" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chapter_stories" (
	"path_id" text PRIMARY KEY NOT NULL,
	"names" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "taste_cards" (
	"uid" text PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"snapshot" jsonb NOT NULL,
	"weights" jsonb NOT NULL,
	CONSTRAINT "taste_cards_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "chapter_stories" ADD CONSTRAINT "chapter_stories_path_id_curated_paths_id_fk" FOREIGN KEY ("path_id") REFERENCES "public"."curated_paths"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taste_cards" ADD CONSTRAINT "taste_cards_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "curated_paths_anchor_id_index" ON "curated_paths" USING btree ("anchor_id");