CREATE TABLE "curated_links" (
	"title_id" text PRIMARY KEY NOT NULL,
	"links" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "curated_services" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"coverage" text NOT NULL,
	"regions" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watch_revision" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" integer NOT NULL
);
