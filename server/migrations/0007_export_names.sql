UPDATE "export_jobs" SET "status" = 'pending' WHERE "status" = 'queued';--> statement-breakpoint
UPDATE "export_jobs" SET "request" = jsonb_set("request", '{format}', '"filegdb"') WHERE "request" ->> 'format' = 'file_geodatabase';
