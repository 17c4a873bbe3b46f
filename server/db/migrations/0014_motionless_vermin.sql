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
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_job_id_import_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."import_jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD CONSTRAINT "import_jobs_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skipped_entries" ADD CONSTRAINT "skipped_entries_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "import_batches_uid_index" ON "import_batches" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "import_jobs_uid_created_at_index" ON "import_jobs" USING btree ("uid","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "import_jobs_one_under_way" ON "import_jobs" USING btree ("uid") WHERE state in ('queued', 'running');