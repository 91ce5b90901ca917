ALTER TABLE "responses" ADD COLUMN "purge_status" text;--> statement-breakpoint
ALTER TABLE "surveys" ADD COLUMN "is_purging" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "responses_pending_purge_index" ON "responses" USING btree ("deleted_at") WHERE "responses"."deleted_at" is not null and "responses"."purge_status" is distinct from 'completed';