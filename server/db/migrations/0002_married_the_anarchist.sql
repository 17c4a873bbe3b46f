CREATE TABLE "tag_seeds" (
	"title_id" text NOT NULL,
	"number" integer NOT NULL,
	"tag" text NOT NULL,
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
ALTER TABLE "tag_votes" ADD CONSTRAINT "tag_votes_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vote_usage" ADD CONSTRAINT "vote_usage_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tag_votes_title_id_index" ON "tag_votes" USING btree ("title_id");