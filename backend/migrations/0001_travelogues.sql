CREATE TABLE "travelogue_blocks" (
	"travelogue_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"media_id" uuid,
	"place_id" text COLLATE "C",
	"text" text,
	CONSTRAINT "travelogue_blocks_travelogue_id_position_pk" PRIMARY KEY("travelogue_id","position")
);
--> statement-breakpoint
CREATE TABLE "travelogues" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"visibility" text NOT NULL,
	"status" text NOT NULL,
	"shows_walk" boolean DEFAULT true NOT NULL,
	"link_token" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "travelogues_link_token_unique" UNIQUE("link_token")
);
--> statement-breakpoint
ALTER TABLE "travelogue_blocks" ADD CONSTRAINT "travelogue_blocks_travelogue_id_travelogues_id_fk" FOREIGN KEY ("travelogue_id") REFERENCES "public"."travelogues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "travelogue_blocks" ADD CONSTRAINT "travelogue_blocks_media_id_media_items_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "travelogue_blocks" ADD CONSTRAINT "travelogue_blocks_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "travelogues" ADD CONSTRAINT "travelogues_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "travelogue_blocks_by_media" ON "travelogue_blocks" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "travelogues_by_author" ON "travelogues" USING btree ("author_id","created_at","id");