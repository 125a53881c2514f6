ALTER TABLE "place_tallies" ADD COLUMN "country_code" text;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "country_code" text;--> statement-breakpoint
CREATE INDEX "place_tallies_by_country" ON "place_tallies" USING btree ("country_code");--> statement-breakpoint
CREATE INDEX "posts_by_country" ON "posts" USING btree ("country_code","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_by_flag" ON "posts" USING btree ("author_id","place_id","created_at","id","visibility","status") WHERE "posts"."status" = 'published';--> statement-breakpoint
CREATE FUNCTION copy_country() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	NEW.country_code := (SELECT country_code FROM places WHERE id = NEW.place_id);
	RETURN NEW;
END $$;--> statement-breakpoint
CREATE TRIGGER copy_country BEFORE INSERT OR UPDATE OF place_id ON posts
	FOR EACH ROW EXECUTE FUNCTION copy_country();--> statement-breakpoint
CREATE FUNCTION follow_border() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE posts SET country_code = NEW.country_code WHERE place_id = NEW.id;
	UPDATE place_tallies SET country_code = NEW.country_code WHERE place_id = NEW.id;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER follow_border AFTER UPDATE OF country_code ON places FOR EACH ROW
	WHEN (OLD.country_code IS DISTINCT FROM NEW.country_code) EXECUTE FUNCTION follow_border();--> statement-breakpoint
-- From here on, a place's tally leaves out the posts of suspended members.
CREATE OR REPLACE FUNCTION tally_posts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	added CONSTANT text := 'SELECT author_id, place_id, country_code, visibility, status, 1 AS step FROM added';
	removed CONSTANT text := 'SELECT author_id, place_id, country_code, visibility, status, -1 AS step FROM removed';
	steps CONSTANT text := CASE TG_OP WHEN 'INSERT' THEN added WHEN 'DELETE' THEN removed ELSE added || ' UNION ALL ' || removed END;
BEGIN
	IF TG_OP = 'UPDATE' THEN
		PERFORM id, author_id, place_id, visibility, status FROM added
		EXCEPT SELECT id, author_id, place_id, visibility, status FROM removed;
		IF NOT FOUND THEN RETURN NULL; END IF;
	END IF;

	-- A suspension then comes wholly before this change, or wholly after it.
	EXECUTE format('SELECT FROM members WHERE id = ANY (ARRAY(SELECT DISTINCT author_id FROM (%s) steps)) FOR SHARE', steps);

	EXECUTE format($sql$
		WITH changes AS (
			SELECT author_id, place_id, min(country_code) AS country_code, sum(step) AS all_posts,
				sum(step * (visibility = 'public' AND status = 'published')::int) AS public_posts
			FROM (%s) steps WHERE place_id IS NOT NULL GROUP BY author_id, place_id
		), by_author AS (
			INSERT INTO author_tallies AS tally (author_id, place_id, public_posts, other_posts)
			SELECT author_id, place_id, public_posts, all_posts - public_posts FROM changes ORDER BY 1, 2
			ON CONFLICT (author_id, place_id) DO UPDATE SET
				public_posts = tally.public_posts + excluded.public_posts,
				other_posts = tally.other_posts + excluded.other_posts
		)
		INSERT INTO place_tallies AS tally (place_id, country_code, public_posts)
		SELECT place_id, min(country_code), sum(public_posts * (members.id IS NULL)::int)
		FROM changes LEFT JOIN members ON members.id = author_id AND suspended_at IS NOT NULL
		GROUP BY 1 ORDER BY 1
		ON CONFLICT (place_id) DO UPDATE SET public_posts = tally.public_posts + excluded.public_posts
	$sql$, steps);

	-- An empty tally would still say where its author has been.
	IF TG_OP <> 'INSERT' THEN
		DELETE FROM author_tallies
		WHERE author_id = ANY (ARRAY(SELECT DISTINCT author_id FROM removed))
			AND public_posts = 0 AND other_posts = 0;
	END IF;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE FUNCTION tally_suspension() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	-- Every row is there already. Unlike an update, an upsert takes them in the given order.
	INSERT INTO place_tallies AS tally (place_id, public_posts)
	SELECT place_id, CASE WHEN OLD.suspended_at IS NULL THEN -public_posts ELSE public_posts END
	FROM author_tallies WHERE author_id = OLD.id ORDER BY 1
	ON CONFLICT (place_id) DO UPDATE SET public_posts = tally.public_posts + excluded.public_posts;
	RETURN OLD;
END $$;--> statement-breakpoint
CREATE TRIGGER tally_suspensions AFTER UPDATE OF suspended_at ON members FOR EACH ROW
	WHEN ((OLD.suspended_at IS NULL) <> (NEW.suspended_at IS NULL)) EXECUTE FUNCTION tally_suspension();--> statement-breakpoint
-- The share goes back in, since deleting the member's posts is about to take it out.
CREATE TRIGGER tally_suspended_leavers BEFORE DELETE ON members FOR EACH ROW
	WHEN (OLD.suspended_at IS NOT NULL) EXECUTE FUNCTION tally_suspension();--> statement-breakpoint
UPDATE posts SET country_code = places.country_code FROM places WHERE places.id = place_id;--> statement-breakpoint
UPDATE place_tallies SET country_code = places.country_code FROM places WHERE places.id = place_id;--> statement-breakpoint
UPDATE place_tallies AS tally SET public_posts = tally.public_posts - share.public_posts
FROM (
	SELECT place_id, sum(public_posts) AS public_posts
	FROM author_tallies JOIN members ON members.id = author_id AND suspended_at IS NOT NULL GROUP BY 1
) share WHERE share.place_id = tally.place_id;
