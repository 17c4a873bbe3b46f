-- Tallies follow tag_votes whatever changes it: a vote, a curator's discard, or an account's deletion.
-- Every transaction locks the tallies that it needs in one pass, in key order, so none can deadlock.
CREATE FUNCTION count_votes() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  gained tag_votes[];
  lost tag_votes[];
BEGIN
  IF TG_OP <> 'DELETE' THEN gained := ARRAY(SELECT v::tag_votes FROM new_votes v WHERE choice IS NOT NULL); END IF;
  IF TG_OP <> 'INSERT' THEN lost := ARRAY(SELECT v::tag_votes FROM old_votes v WHERE choice IS NOT NULL); END IF;
  IF cardinality(gained || lost) = 0 THEN RETURN NULL; END IF;

  INSERT INTO tag_tallies AS tally (title_id, number, canon, mixed, filler)
  SELECT title_id, number,
    sum(step * (choice = 'canon')::int), sum(step * (choice = 'mixed')::int), sum(step * (choice = 'filler')::int)
  FROM (SELECT *, 1 AS step FROM unnest(gained) UNION ALL SELECT *, -1 FROM unnest(lost)) AS change
  GROUP BY title_id, number
  ORDER BY title_id, number
  ON CONFLICT (title_id, number) DO UPDATE SET
    canon = tally.canon + excluded.canon,
    mixed = tally.mixed + excluded.mixed,
    filler = tally.filler + excluded.filler;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_added_votes AFTER INSERT ON tag_votes
REFERENCING NEW TABLE AS new_votes FOR EACH STATEMENT EXECUTE FUNCTION count_votes();
--> statement-breakpoint
CREATE TRIGGER count_changed_votes AFTER UPDATE ON tag_votes
REFERENCING OLD TABLE AS old_votes NEW TABLE AS new_votes FOR EACH STATEMENT EXECUTE FUNCTION count_votes();
--> statement-breakpoint
CREATE TRIGGER count_deleted_votes AFTER DELETE ON tag_votes
REFERENCING OLD TABLE AS old_votes FOR EACH STATEMENT EXECUTE FUNCTION count_votes();
--> statement-breakpoint
-- Casts one account's ballots, at most one for each episode, in one round trip. The later vote wins.
CREATE FUNCTION cast_votes(voter text, ballots jsonb, cost integer, daily_limit integer, cast_at timestamptz)
RETURNS text LANGUAGE plpgsql AS $$
BEGIN
  -- The profile comes first, as it does for a list write and for the account's deletion.
  PERFORM FROM profiles WHERE uid = voter FOR NO KEY UPDATE;
  IF NOT FOUND THEN RETURN 'no_account'; END IF;

  INSERT INTO vote_usage AS usage (uid, used, ends_at) VALUES (voter, cost, cast_at + interval '24 hours')
  ON CONFLICT (uid) DO UPDATE SET
    used = CASE WHEN usage.ends_at > cast_at THEN usage.used ELSE 0 END + cost,
    ends_at = CASE WHEN usage.ends_at > cast_at THEN usage.ends_at ELSE excluded.ends_at END
  WHERE usage.ends_at <= cast_at OR usage.used + cost <= daily_limit;
  IF NOT FOUND THEN RETURN 'over_limit'; END IF;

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
