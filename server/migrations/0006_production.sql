CREATE TABLE "feed_offset_cursors" (
	"request_hash" text PRIMARY KEY NOT NULL,
	"cursor" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "export_jobs" ALTER COLUMN "status" SET DEFAULT 'pending';--> statement-breakpoint
ALTER TABLE "responses" ADD COLUMN "purge_status" text;--> statement-breakpoint
ALTER TABLE "surveys" ADD COLUMN "is_purging" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "responses_pending_purge_index" ON "responses" USING btree ("deleted_at") WHERE "responses"."deleted_at" is not null and "responses"."purge_status" is distinct from 'completed';