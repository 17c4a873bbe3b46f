CREATE FUNCTION count_hypes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- In title order, so that two accounts deleted at once cannot deadlock.
  INSERT INTO hype_counts (title_id, count)
  SELECT title_id, count(*) * (CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END)
  FROM changed GROUP BY title_id ORDER BY title_id
  ON CONFLICT (title_id) DO UPDATE SET count = hype_counts.count + excluded.count;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER hypes_added AFTER INSERT ON hypes
REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION count_hypes();
--> statement-breakpoint
CREATE TRIGGER hypes_removed AFTER DELETE ON hypes
REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION count_hypes();
