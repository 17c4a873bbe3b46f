CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"uid" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_version" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "episodes" (
	"title_id" text NOT NULL,
	"number" integer NOT NULL,
	"minutes" double precision,
	"air_date" date,
	"airs_at" timestamp (3) with time zone,
	"seed_tag" text,
	CONSTRAINT "episodes_title_id_number_pk" PRIMARY KEY("title_id","number")
);
--> statement-breakpoint
CREATE TABLE "titles" (
	"id" text PRIMARY KEY NOT NULL,
	"mal_id" integer NOT NULL,
	"anilist_id" integer,
	"name" text NOT NULL,
	"original_name" text NOT NULL,
	"alt_names" jsonb NOT NULL,
	"format" text,
	"status" text,
	"start_date" text,
	"episode_count" integer,
	"episode_minutes" double precision,
	"genres" jsonb NOT NULL,
	"studios" jsonb NOT NULL,
	"voice_actors" jsonb NOT NULL,
	"popularity" integer NOT NULL,
	"score" double precision,
	"adult" boolean NOT NULL,
	"poster_url" text,
	"relations" jsonb NOT NULL,
	"streaming_links" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "training_lists" (
	"rater" text PRIMARY KEY NOT NULL,
	"mal_ids" integer[] NOT NULL,
	"ratings" smallint[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "list_entries" (
	"uid" text NOT NULL,
	"title_id" text NOT NULL,
	"status" text,
	"progress" integer NOT NULL,
	"furthest" integer NOT NULL,
	"rating" smallint,
	"source" text NOT NULL,
	"history" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"logged_at" timestamp (3) with time zone,
	"revision" integer NOT NULL,
	CONSTRAINT "list_entries_uid_title_id_pk" PRIMARY KEY("uid","title_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"uid" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"display_name" text NOT NULL,
	"region" text NOT NULL,
	"time_zone" text NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"plan_renews_at" timestamp (3) with time zone,
	"is_curator" boolean DEFAULT false NOT NULL,
	"streak" integer DEFAULT 0 NOT NULL,
	"last_mood_date" date,
	"gems_bias" integer DEFAULT 0 NOT NULL,
	"muted_reminders" boolean DEFAULT false NOT NULL,
	"muted_proactive" boolean DEFAULT false NOT NULL,
	"owned_services" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"favourites" jsonb DEFAULT '{"genre":[],"studio":[],"voiceActor":[]}'::jsonb NOT NULL,
	"onboarded" boolean DEFAULT false NOT NULL,
	"list_revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_provider_subject_unique" UNIQUE("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "episode_stories" (
	"title_id" text NOT NULL,
	"number" integer NOT NULL,
	"name" text,
	"summary" text,
	CONSTRAINT "episode_stories_title_id_number_pk" PRIMARY KEY("title_id","number")
);
--> statement-breakpoint
CREATE TABLE "title_stories" (
	"title_id" text PRIMARY KEY NOT NULL,
	"synopsis" text
);
--> statement-breakpoint
CREATE TABLE "applied_writes" (
	"uid" text NOT NULL,
	"id" text NOT NULL,
	CONSTRAINT "applied_writes_uid_id_pk" PRIMARY KEY("uid","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_entries" ADD CONSTRAINT "list_entries_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD CONSTRAINT "applied_writes_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_uid_index" ON "sessions" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "episodes_airs_at_index" ON "episodes" USING btree ("airs_at");--> statement-breakpoint
CREATE INDEX "list_entries_uid_revision_index" ON "list_entries" USING btree ("uid","revision");--> statement-breakpoint
CREATE INDEX "list_entries_logged_at_index" ON "list_entries" USING btree ("logged_at") WHERE logged_at is not null;