CREATE TABLE "platform_grants" (
	"uid" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"refresh_token" text NOT NULL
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
CREATE TABLE "sign_in_counts" (
	"address" text NOT NULL,
	"minute" timestamp (3) with time zone NOT NULL,
	"calls" integer NOT NULL,
	CONSTRAINT "sign_in_counts_address_minute_pk" PRIMARY KEY("address","minute")
);
--> statement-breakpoint
ALTER TABLE "platform_grants" ADD CONSTRAINT "platform_grants_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;