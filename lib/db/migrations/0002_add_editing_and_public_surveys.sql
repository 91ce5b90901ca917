DROP INDEX `responses_by_sent_at`;--> statement-breakpoint
ALTER TABLE `responses` ADD `remote_id` text;--> statement-breakpoint
ALTER TABLE `responses` ADD `author` text;--> statement-breakpoint
ALTER TABLE `responses` ADD `has_partial_receipt` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `responses` ADD `copied_from_id` text;--> statement-breakpoint
CREATE INDEX `responses_by_remote_id` ON `responses` (`account_id`,`remote_id`,`status`);--> statement-breakpoint
CREATE INDEX `responses_by_queue_order` ON `responses` (`account_id`,`status`,`has_partial_receipt`,`updated_at`,`next_attempt_at`,`id`);--> statement-breakpoint
CREATE INDEX `responses_by_sent_at` ON `responses` (`account_id`,`sent_at`,`author`);--> statement-breakpoint
ALTER TABLE `attachments` ADD `is_remote` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `surveys` ADD `allow_edit` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `surveys` ADD `is_closed` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `surveys` ADD `public_code` text;--> statement-breakpoint
UPDATE `responses` SET `remote_id` = `id` WHERE `status` = 'sent';
