CREATE TABLE `attachments` (
	`response_id` text NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`file_name` text NOT NULL,
	`mime` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`duration_ms` integer,
	`created_at` text NOT NULL,
	`upload_status` text DEFAULT 'local' NOT NULL,
	`remote_key` text,
	PRIMARY KEY(`response_id`, `id`),
	FOREIGN KEY (`response_id`) REFERENCES `responses`(`id`) ON UPDATE cascade ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_by_file_name` ON `attachments` (`file_name`);--> statement-breakpoint
ALTER TABLE `responses` ADD `row_id` text;