CREATE TABLE "feed_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"survey_id" uuid NOT NULL,
	"name" text NOT NULL,
	"secret_hash" text NOT NULL,
	"choice_format" text NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "feed_keys_secretHash_unique" UNIQUE("secret_hash")
);
--> statement-breakpoint
ALTER TABLE "responses" ADD COLUMN "deleted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "responses" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "responses" ADD COLUMN "latitude" double precision GENERATED ALWAYS AS ((geometry ->> 'lat')::float8) STORED;--> statement-breakpoint
ALTER TABLE "responses" ADD COLUMN "longitude" double precision GENERATED ALWAYS AS ((geometry ->> 'lon')::float8) STORED;--> statement-breakpoint
ALTER TABLE "feed_keys" ADD CONSTRAINT "feed_keys_survey_id_surveys_id_fk" FOREIGN KEY ("survey_id") REFERENCES "public"."surveys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "feed_keys_survey_id_index" ON "feed_keys" USING btree ("survey_id");--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_deleted_by_users_id_fk" FOREIGN KEY ("deleted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "responses_survey_id_latitude_longitude_id_index" ON "responses" USING btree ("survey_id","latitude","longitude","id");--> statement-breakpoint
CREATE INDEX "responses_survey_id_longitude_index" ON "responses" USING btree ("survey_id","longitude");--> statement-breakpoint
CREATE INDEX "responses_deleted_index" ON "responses" USING btree ("survey_id","received_at","id") WHERE "responses"."deleted_at" is not null;