CREATE TABLE "conventions" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"country" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL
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
ALTER TABLE "mood_picks" ADD CONSTRAINT "mood_picks_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hypes" ADD CONSTRAINT "hypes_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "conventions_end_date_index" ON "conventions" USING btree ("end_date");