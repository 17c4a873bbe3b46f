CREATE TABLE "chat_messages" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"uid" text NOT NULL,
	"key" text NOT NULL,
	"role" text NOT NULL,
	"kind" text NOT NULL,
	"title_id" text,
	"text" text NOT NULL,
	"opens_after" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"withheld" boolean DEFAULT false NOT NULL,
	"shown_title_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_messages_uid_key_unique" UNIQUE("uid","key")
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"uid" text NOT NULL,
	"day" date NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"assistant_messages" integer NOT NULL,
	CONSTRAINT "usage_counters_uid_day_pk" PRIMARY KEY("uid","day")
);
--> statement-breakpoint
CREATE TABLE "platform_grants" (
	"uid" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"refresh_token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"uid" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"nonce" text NOT NULL,
	"return_to" text NOT NULL,
	"app_state" text NOT NULL,
	"code_challenge" text NOT NULL,
	"verified" jsonb,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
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
	"seed_is_synced" boolean DEFAULT false NOT NULL,
	"is_expected" boolean DEFAULT false NOT NULL,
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
CREATE TABLE "conventions" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"country" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dismissals" (
	"uid" text NOT NULL,
	"title_id" text NOT NULL,
	"dismissed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "dismissals_uid_title_id_pk" PRIMARY KEY("uid","title_id")
);
--> statement-breakpoint
CREATE TABLE "model_parts" (
	"part" integer PRIMARY KEY NOT NULL,
	"trained_at" timestamp (3) with time zone NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_counts" (
	"address" text NOT NULL,
	"minute" timestamp (3) with time zone NOT NULL,
	"calls" integer NOT NULL,
	CONSTRAINT "sign_in_counts_address_minute_pk" PRIMARY KEY("address","minute")
);
--> statement-breakpoint
CREATE TABLE "import_batches" (
	"uid" text NOT NULL,
	"job_id" text NOT NULL,
	"start" integer NOT NULL,
	"keys" json NOT NULL,
	"steps" text NOT NULL,
	CONSTRAINT "import_batches_job_id_start_pk" PRIMARY KEY("job_id","start")
);
--> statement-breakpoint
CREATE TABLE "import_jobs" (
	"id" text PRIMARY KEY NOT NULL,
	"uid" text NOT NULL,
	"source" text NOT NULL,
	"username" text,
	"state" text NOT NULL,
	"turn" integer DEFAULT 0 NOT NULL,
	"cursor" text,
	"pages" integer DEFAULT 0 NOT NULL,
	"found" integer DEFAULT 0 NOT NULL,
	"staged" integer DEFAULT 0 NOT NULL,
	"written" integer DEFAULT 0 NOT NULL,
	"imported" integer DEFAULT 0 NOT NULL,
	"skipped" integer DEFAULT 0 NOT NULL,
	"kept" integer DEFAULT 0 NOT NULL,
	"replaces" boolean DEFAULT false NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp (3) with time zone,
	"error" text,
	"warning" text,
	"dismissed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "skipped_entries" (
	"uid" text NOT NULL,
	"key" text NOT NULL,
	"mal_id" integer,
	"anilist_id" integer,
	"name" text NOT NULL,
	"step" json NOT NULL,
	"skipped_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "skipped_entries_uid_key_pk" PRIMARY KEY("uid","key")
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
CREATE TABLE "mood_picks" (
	"uid" text NOT NULL,
	"day" date NOT NULL,
	"time_zone" text NOT NULL,
	"mood" text NOT NULL,
	"title_id" text NOT NULL,
	"comment" text NOT NULL,
	CONSTRAINT "mood_picks_uid_day_pk" PRIMARY KEY("uid","day")
);
--> statement-breakpoint
CREATE TABLE "curated_paths" (
	"id" text PRIMARY KEY NOT NULL,
	"anchor_id" text NOT NULL,
	"chapters" jsonb NOT NULL,
	"considered_ids" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nudges" (
	"uid" text NOT NULL,
	"kind" text NOT NULL,
	"title_id" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "nudges_uid_kind_title_id_pk" PRIMARY KEY("uid","kind","title_id")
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
CREATE TABLE "reminders" (
	"uid" text NOT NULL,
	"title_id" text NOT NULL,
	"kind" text NOT NULL,
	"enabled" boolean NOT NULL,
	"dormant" boolean NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	"last_episode" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "reminders_uid_title_id_kind_pk" PRIMARY KEY("uid","title_id","kind")
);
--> statement-breakpoint
CREATE TABLE "hype_counts" (
	"title_id" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hypes" (
	"uid" text NOT NULL,
	"title_id" text NOT NULL,
	CONSTRAINT "hypes_uid_title_id_pk" PRIMARY KEY("uid","title_id")
);
--> statement-breakpoint
CREATE TABLE "chapter_stories" (
	"path_id" text PRIMARY KEY NOT NULL,
	"names" jsonb NOT NULL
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
CREATE TABLE "tag_seeds" (
	"title_id" text NOT NULL,
	"number" integer NOT NULL,
	"tag" text,
	CONSTRAINT "tag_seeds_title_id_number_pk" PRIMARY KEY("title_id","number")
);
--> statement-breakpoint
CREATE TABLE "tag_tallies" (
	"title_id" text NOT NULL,
	"number" integer NOT NULL,
	"canon" integer DEFAULT 0 NOT NULL,
	"mixed" integer DEFAULT 0 NOT NULL,
	"filler" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "tag_tallies_title_id_number_pk" PRIMARY KEY("title_id","number")
);
--> statement-breakpoint
CREATE TABLE "tag_votes" (
	"uid" text NOT NULL,
	"title_id" text NOT NULL,
	"number" integer NOT NULL,
	"choice" text,
	"voted_at" double precision NOT NULL,
	CONSTRAINT "tag_votes_uid_title_id_number_pk" PRIMARY KEY("uid","title_id","number")
);
--> statement-breakpoint
CREATE TABLE "vote_usage" (
	"uid" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "taste_cards" (
	"uid" text PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"snapshot" jsonb NOT NULL,
	"weights" json NOT NULL,
	CONSTRAINT "taste_cards_code_unique" UNIQUE("code")
);
--> statement-breakpoint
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
--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_grants" ADD CONSTRAINT "platform_grants_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dismissals" ADD CONSTRAINT "dismissals_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_job_id_import_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."import_jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD CONSTRAINT "import_jobs_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skipped_entries" ADD CONSTRAINT "skipped_entries_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_entries" ADD CONSTRAINT "list_entries_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mood_picks" ADD CONSTRAINT "mood_picks_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nudges" ADD CONSTRAINT "nudges_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hypes" ADD CONSTRAINT "hypes_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chapter_stories" ADD CONSTRAINT "chapter_stories_path_id_curated_paths_id_fk" FOREIGN KEY ("path_id") REFERENCES "public"."curated_paths"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD CONSTRAINT "applied_writes_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tag_votes" ADD CONSTRAINT "tag_votes_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vote_usage" ADD CONSTRAINT "vote_usage_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taste_cards" ADD CONSTRAINT "taste_cards_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chat_messages_uid_id_index" ON "chat_messages" USING btree ("uid","id");--> statement-breakpoint
CREATE INDEX "chat_messages_uid_title_id_id_index" ON "chat_messages" USING btree ("uid","title_id","id");--> statement-breakpoint
CREATE INDEX "sessions_uid_index" ON "sessions" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "fetch_tasks_priority_part_index" ON "fetch_tasks" USING btree ("priority" DESC NULLS FIRST,"part");--> statement-breakpoint
CREATE INDEX "episodes_airs_at_index" ON "episodes" USING btree ("airs_at");--> statement-breakpoint
CREATE INDEX "conventions_end_date_index" ON "conventions" USING btree ("end_date");--> statement-breakpoint
CREATE INDEX "import_batches_uid_index" ON "import_batches" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "import_jobs_uid_created_at_index" ON "import_jobs" USING btree ("uid","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "import_jobs_one_under_way" ON "import_jobs" USING btree ("uid") WHERE state in ('queued', 'running');--> statement-breakpoint
CREATE INDEX "list_entries_uid_revision_index" ON "list_entries" USING btree ("uid","revision");--> statement-breakpoint
CREATE INDEX "list_entries_logged_at_index" ON "list_entries" USING btree ("logged_at") WHERE logged_at is not null;--> statement-breakpoint
CREATE INDEX "curated_paths_anchor_id_index" ON "curated_paths" USING btree ("anchor_id");--> statement-breakpoint
CREATE INDEX "reminders_title_id_last_episode_index" ON "reminders" USING btree ("title_id","last_episode");--> statement-breakpoint
CREATE INDEX "tag_votes_title_id_index" ON "tag_votes" USING btree ("title_id");