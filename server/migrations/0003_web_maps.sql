CREATE TABLE "address_lists" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"address_count" integer NOT NULL,
	"is_public" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "address_terms" (
	"org_id" uuid NOT NULL,
	"term" text collate "C" NOT NULL,
	"ordinals" "bytea" NOT NULL,
	CONSTRAINT "address_terms_org_id_term_pk" PRIMARY KEY("org_id","term")
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"org_id" uuid NOT NULL,
	"ordinal" integer NOT NULL,
	"label" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "addresses_org_id_ordinal_pk" PRIMARY KEY("org_id","ordinal")
);
--> statement-breakpoint
CREATE TABLE "cached_tiles" (
	"layer_id" text NOT NULL,
	"revision" text NOT NULL,
	"z" integer NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"media_type" text,
	"content" "bytea",
	"size_bytes" integer NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cached_tiles_layer_id_revision_z_x_y_pk" PRIMARY KEY("layer_id","revision","z","x","y")
);
--> statement-breakpoint
CREATE TABLE "layer_features" (
	"layer_id" uuid PRIMARY KEY NOT NULL,
	"geojson" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "layers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"web_map_id" uuid NOT NULL,
	"drawing_order" integer NOT NULL,
	"title" text NOT NULL,
	"visible" boolean DEFAULT true NOT NULL,
	"is_base_layer" boolean DEFAULT false NOT NULL,
	"opacity" double precision DEFAULT 1 NOT NULL,
	"attribution" text,
	"allows_download" boolean DEFAULT false NOT NULL,
	"is_public" boolean DEFAULT false NOT NULL,
	"min_zoom" integer NOT NULL,
	"max_zoom" integer NOT NULL,
	"source" jsonb NOT NULL,
	"credentials" jsonb,
	"tile_source" jsonb NOT NULL,
	"bounds" jsonb,
	"revision" text NOT NULL,
	"feature_count" integer,
	"features_sha256" text
);
--> statement-breakpoint
CREATE TABLE "web_maps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"title" text NOT NULL,
	"projection_wkid" integer NOT NULL,
	"bookmarks" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "surveys" ADD COLUMN "web_map_id" uuid;--> statement-breakpoint
ALTER TABLE "address_lists" ADD CONSTRAINT "address_lists_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "layer_features" ADD CONSTRAINT "layer_features_layer_id_layers_id_fk" FOREIGN KEY ("layer_id") REFERENCES "public"."layers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "layers" ADD CONSTRAINT "layers_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "layers" ADD CONSTRAINT "layers_web_map_id_web_maps_id_fk" FOREIGN KEY ("web_map_id") REFERENCES "public"."web_maps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "web_maps" ADD CONSTRAINT "web_maps_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "layers_web_map_id_index" ON "layers" USING btree ("web_map_id");--> statement-breakpoint
CREATE INDEX "web_maps_org_id_index" ON "web_maps" USING btree ("org_id");--> statement-breakpoint
ALTER TABLE "surveys" ADD CONSTRAINT "surveys_web_map_id_web_maps_id_fk" FOREIGN KEY ("web_map_id") REFERENCES "public"."web_maps"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cached_tiles" SET UNLOGGED;
