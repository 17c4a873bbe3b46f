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
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chat_messages_uid_id_index" ON "chat_messages" USING btree ("uid","id");--> statement-breakpoint
CREATE INDEX "chat_messages_uid_title_id_id_index" ON "chat_messages" USING btree ("uid","title_id","id");