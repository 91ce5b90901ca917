CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`portal_kind` text NOT NULL,
	`portal_url` text NOT NULL,
	`user_id` text NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`role` text NOT NULL,
	`org_id` text NOT NULL,
	`org_name` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `accounts_portalUrl_userId_unique` ON `accounts` (`portal_url`,`user_id`);--> statement-breakpoint
CREATE TABLE `responses` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`survey_id` text NOT NULL,
	`survey_version` integer NOT NULL,
	`status` text NOT NULL,
	`title` text,
	`page_name` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`sent_at` text,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` text,
	`failure` text,
	`draft_answers` text NOT NULL,
	`submission` text,
	FOREIGN KEY (`account_id`,`survey_id`,`survey_version`) REFERENCES `survey_versions`(`account_id`,`survey_id`,`version`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `responses_by_status` ON `responses` (`account_id`,`status`,`updated_at`,`id`);--> statement-breakpoint
CREATE INDEX `responses_by_survey` ON `responses` (`account_id`,`survey_id`,`updated_at`,`id`);--> statement-breakpoint
CREATE INDEX `responses_by_survey_and_status` ON `responses` (`account_id`,`survey_id`,`status`,`updated_at`,`id`);--> statement-breakpoint
CREATE INDEX `responses_by_sent_at` ON `responses` (`account_id`,`sent_at`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `survey_versions` (
	`account_id` text NOT NULL,
	`survey_id` text NOT NULL,
	`version` integer NOT NULL,
	`downloaded_at` text NOT NULL,
	`definition` text NOT NULL,
	PRIMARY KEY(`account_id`, `survey_id`, `version`),
	FOREIGN KEY (`account_id`,`survey_id`) REFERENCES `surveys`(`account_id`,`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `surveys` (
	`account_id` text NOT NULL,
	`id` text NOT NULL,
	`title` text NOT NULL,
	`access` text NOT NULL,
	`latest_version` integer NOT NULL,
	`is_shared` integer NOT NULL,
	`language` text,
	PRIMARY KEY(`account_id`, `id`),
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE no action
);
