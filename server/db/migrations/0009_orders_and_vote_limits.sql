CREATE TABLE "story_orders" (
	"uid" text NOT NULL,
	"title_id" text NOT NULL,
	CONSTRAINT "story_orders_uid_title_id_pk" PRIMARY KEY("uid","title_id")
);
--> statement-breakpoint
CREATE TABLE "barred_voters" (
	"uid" text PRIMARY KEY NOT NULL,
	"barred_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "worth_marks" (
	"uid" text NOT NULL,
	"title_id" text NOT NULL,
	"number" integer NOT NULL,
	"is_worth" boolean NOT NULL,
	"marked_at" double precision NOT NULL,
	CONSTRAINT "worth_marks_uid_title_id_number_pk" PRIMARY KEY("uid","title_id","number")
);
--> statement-breakpoint
ALTER TABLE "vote_usage" ADD COLUMN "against" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "story_orders" ADD CONSTRAINT "story_orders_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "barred_voters" ADD CONSTRAINT "barred_voters_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "worth_marks" ADD CONSTRAINT "worth_marks_uid_profiles_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."profiles"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "worth_marks_title_id_index" ON "worth_marks" USING btree ("title_id");--> statement-breakpoint
DROP FUNCTION cast_votes(text, jsonb, integer, integer, timestamptz);
--> statement-breakpoint
-- Casts one account's ballots, at most one for each episode, in one round trip. The later vote wins.
CREATE FUNCTION cast_votes(voter text, ballots jsonb, cost integer, daily_limit integer, cast_at timestamptz,
  dissent integer DEFAULT 0, dissent_limit integer DEFAULT 0)
RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  spent vote_usage;
BEGIN
  -- The profile comes first, as it does for a list write and for the account's deletion.
  PERFORM FROM profiles WHERE uid = voter FOR NO KEY UPDATE;
  IF NOT FOUND THEN RETURN 'no_account'; END IF;
  IF EXISTS (SELECT FROM barred_voters WHERE uid = voter) THEN RETURN 'barred'; END IF;

  SELECT * INTO spent FROM vote_usage WHERE uid = voter AND ends_at > cast_at;
  IF coalesce(spent.used, 0) + cost > daily_limit THEN RETURN 'over_limit'; END IF;
  IF dissent > 0 AND coalesce(spent.against, 0) + dissent > dissent_limit THEN RETURN 'too_new'; END IF;
  INSERT INTO vote_usage (uid, used, against, ends_at)
  VALUES (voter, coalesce(spent.used, 0) + cost, coalesce(spent.against, 0) + dissent,
    coalesce(spent.ends_at, cast_at + interval '24 hours'))
  ON CONFLICT (uid) DO UPDATE SET used = excluded.used, against = excluded.against, ends_at = excluded.ends_at;

  -- An upsert fires two triggers, so two passes over the tallies. This pass takes the locks for both.
  IF jsonb_array_length(ballots) > 1 THEN
    INSERT INTO tag_tallies (title_id, number)
    SELECT title_id, number FROM jsonb_populate_recordset(null::tag_votes, ballots) ORDER BY title_id, number
    ON CONFLICT (title_id, number) DO UPDATE SET canon = 0 WHERE false;
  END IF;

  INSERT INTO tag_votes AS vote (uid, title_id, number, choice, voted_at)
  SELECT voter, title_id, number, choice, voted_at FROM jsonb_populate_recordset(null::tag_votes, ballots)
  ON CONFLICT (uid, title_id, number) DO UPDATE SET choice = excluded.choice, voted_at = excluded.voted_at
  WHERE excluded.voted_at >= vote.voted_at;
  RETURN 'cast';
END $$;
