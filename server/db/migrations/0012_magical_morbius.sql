CREATE TABLE "nudges" (
	"uid" text NOT NULL,
	"kind" text NOT NULL,
	"title_id" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "nudges_uid_kind_title_id_pk" PRIMARY KEY("uid","kind","title_id")
);
--> statement-breakpoint
ALTER TABLE "nudges" ADD CONSTRAINT "nudges_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;