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
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reminders_title_id_last_episode_index" ON "reminders" USING btree ("title_id","last_episode");