CREATE TABLE "author_tallies" (
	"author_id" uuid NOT NULL,
	"place_id" text COLLATE "C" NOT NULL,
	"public_posts" integer NOT NULL,
	"other_posts" integer NOT NULL,
	CONSTRAINT "author_tallies_author_id_place_id_pk" PRIMARY KEY("author_id","place_id")
);
--> statement-breakpoint
CREATE TABLE "place_tallies" (
	"place_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"public_posts" integer NOT NULL
);
--> statement-breakpoint
DROP INDEX "place_names_by_prefix";--> statement-breakpoint
ALTER TABLE "place_names" ADD COLUMN "whole" real DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "place_names" ADD COLUMN "begun" real DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "place_names" ADD COLUMN "tier" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "radius_km" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "reach" "box";--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "qualifiers" text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX "place_names_by_tier" ON "place_names" USING btree ("tier","folded");--> statement-breakpoint
CREATE INDEX "place_names_by_start" ON "place_names" USING btree (length("folded"),"folded");--> statement-breakpoint
CREATE INDEX "place_names_by_end" ON "place_names" USING btree (length("folded"),reverse("folded"));--> statement-breakpoint
CREATE INDEX "places_by_reach" ON "places" USING gist ("reach");--> statement-breakpoint
CREATE INDEX "places_by_country" ON "places" USING btree ("country_code");--> statement-breakpoint
CREATE INDEX "places_by_town" ON "places" USING btree ("town_id") WHERE "places"."town_id" is not null;--> statement-breakpoint
-- Runs once per statement, so that a bulk change touches each tally once. Rows are taken in one
-- order, so that two changes can't each hold what the other needs.
CREATE FUNCTION tally_posts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	added CONSTANT text := 'SELECT author_id, place_id, visibility, status, 1 AS step FROM added';
	removed CONSTANT text := 'SELECT author_id, place_id, visibility, status, -1 AS step FROM removed';
BEGIN
	IF TG_OP = 'UPDATE' THEN
		PERFORM id, author_id, place_id, visibility, status FROM added
		EXCEPT SELECT id, author_id, place_id, visibility, status FROM removed;
		IF NOT FOUND THEN RETURN NULL; END IF;
	END IF;

	EXECUTE format($sql$
		WITH changes AS (
			SELECT author_id, place_id, sum(step) AS all_posts,
				sum(step * (visibility = 'public' AND status = 'published')::int) AS public_posts
			FROM (%s) steps WHERE place_id IS NOT NULL GROUP BY author_id, place_id
		), by_author AS (
			INSERT INTO author_tallies AS tally (author_id, place_id, public_posts, other_posts)
			SELECT author_id, place_id, public_posts, all_posts - public_posts FROM changes ORDER BY 1, 2
			ON CONFLICT (author_id, place_id) DO UPDATE SET
				public_posts = tally.public_posts + excluded.public_posts,
				other_posts = tally.other_posts + excluded.other_posts
		)
		INSERT INTO place_tallies AS tally (place_id, public_posts)
		SELECT place_id, sum(public_posts) FROM changes GROUP BY 1 ORDER BY 1
		ON CONFLICT (place_id) DO UPDATE SET public_posts = tally.public_posts + excluded.public_posts
	$sql$, CASE TG_OP WHEN 'INSERT' THEN added WHEN 'DELETE' THEN removed ELSE added || ' UNION ALL ' || removed END);

	-- An empty tally would still say where its author has been.
	IF TG_OP <> 'INSERT' THEN
		DELETE FROM author_tallies
		WHERE author_id = ANY (ARRAY(SELECT DISTINCT author_id FROM removed))
			AND public_posts = 0 AND other_posts = 0;
	END IF;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER tally_inserts AFTER INSERT ON posts REFERENCING NEW TABLE AS added
	FOR EACH STATEMENT EXECUTE FUNCTION tally_posts();--> statement-breakpoint
CREATE TRIGGER tally_updates AFTER UPDATE ON posts REFERENCING OLD TABLE AS removed NEW TABLE AS added
	FOR EACH STATEMENT EXECUTE FUNCTION tally_posts();--> statement-breakpoint
CREATE TRIGGER tally_deletes AFTER DELETE ON posts REFERENCING OLD TABLE AS removed
	FOR EACH STATEMENT EXECUTE FUNCTION tally_posts();--> statement-breakpoint
INSERT INTO author_tallies (author_id, place_id, public_posts, other_posts)
SELECT author_id, place_id,
	count(*) FILTER (WHERE visibility = 'public' AND status = 'published'),
	count(*) FILTER (WHERE visibility <> 'public' OR status <> 'published')
FROM posts WHERE place_id IS NOT NULL GROUP BY author_id, place_id;--> statement-breakpoint
INSERT INTO place_tallies (place_id, public_posts)
SELECT place_id, sum(public_posts) FROM author_tallies GROUP BY place_id;
