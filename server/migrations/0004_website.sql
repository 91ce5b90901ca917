CREATE TABLE "password_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_links_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "password_hash" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "last_active_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_active" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "survey_drafts" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "survey_drafts" ADD COLUMN "updated_by" uuid;--> statement-breakpoint
ALTER TABLE "survey_drafts" ADD COLUMN "definition_hash" text GENERATED ALWAYS AS (md5(definition::text)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "survey_drafts" ADD COLUMN "title" text GENERATED ALWAYS AS (definition ->> 'title') STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "survey_drafts" ADD COLUMN "default_lang" text GENERATED ALWAYS AS (definition ->> 'defaultLang') STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "survey_drafts" ADD COLUMN "languages" jsonb GENERATED ALWAYS AS (definition -> 'languages') STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "survey_drafts" ADD COLUMN "question_count" integer GENERATED ALWAYS AS (jsonb_array_length(jsonb_path_query_array(definition, '$.questions[*].type ? (@ != "group")'))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "survey_drafts" ADD COLUMN "has_quick_capture" boolean GENERATED ALWAYS AS (definition ->> 'quickCaptureFieldId' is not null) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "survey_versions" ADD COLUMN "definition_hash" text GENERATED ALWAYS AS (md5(definition::text)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "surveys" ADD COLUMN "deleted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "password_links" ADD CONSTRAINT "password_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_drafts" ADD CONSTRAINT "survey_drafts_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "responses_survey_id_survey_version_index" ON "responses" USING btree ("survey_id","survey_version");--> statement-breakpoint
UPDATE "users" SET "last_active_at" = (SELECT max("last_used_at") FROM "auth_tokens" WHERE "user_id" = "users"."id");
