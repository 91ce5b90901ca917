ALTER TABLE "responses" ADD COLUMN "deleted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "responses" ADD COLUMN "deleted_by" uuid;--> statement-breakpoint
ALTER TABLE "responses" ADD COLUMN "latitude" double precision GENERATED ALWAYS AS ((geometry ->> 'lat')::float8) STORED;--> statement-breakpoint
ALTER TABLE "responses" ADD COLUMN "longitude" double precision GENERATED ALWAYS AS ((geometry ->> 'lon')::float8) STORED;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_deleted_by_users_id_fk" FOREIGN KEY ("deleted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "responses_deleted_index" ON "responses" USING btree ("survey_id","received_at","id") WHERE "responses"."deleted_at" is not null;