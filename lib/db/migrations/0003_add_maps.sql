CREATE TABLE `offline_area_ranges` (
	`area_id` text NOT NULL,
	`tile_set_id` integer NOT NULL,
	`revision` text NOT NULL,
	`z` integer NOT NULL,
	`min_x` integer NOT NULL,
	`max_x` integer NOT NULL,
	`min_y` integer NOT NULL,
	`max_y` integer NOT NULL,
	PRIMARY KEY(`area_id`, `tile_set_id`, `z`, `min_x`),
	FOREIGN KEY (`area_id`) REFERENCES `offline_areas`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tile_set_id`) REFERENCES `tile_sets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `offline_area_ranges_by_level` ON `offline_area_ranges` (`tile_set_id`,`z`);--> statement-breakpoint
CREATE TABLE `offline_areas` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`survey_id` text NOT NULL,
	`name` text NOT NULL,
	`bounds` text NOT NULL,
	`created_at` text NOT NULL,
	`state` text NOT NULL,
	`failure` text,
	`layer_revisions` text NOT NULL,
	`tile_count` integer NOT NULL,
	`saved_tile_count` integer DEFAULT 0 NOT NULL,
	`size_bytes` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `tile_sets` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`account_id` text NOT NULL,
	`layer_id` text NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tile_sets_accountId_layerId_unique` ON `tile_sets` (`account_id`,`layer_id`);--> statement-breakpoint
CREATE TABLE `tiles` (
	`tile_set_id` integer NOT NULL,
	`z` integer NOT NULL,
	`x` integer NOT NULL,
	`y` integer NOT NULL,
	`state` text NOT NULL,
	`revision` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`fetched_at` text NOT NULL,
	`used_at` text NOT NULL,
	PRIMARY KEY(`tile_set_id`, `z`, `x`, `y`),
	FOREIGN KEY (`tile_set_id`) REFERENCES `tile_sets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tiles_by_use` ON `tiles` (`state`,`used_at`,`size_bytes`);--> statement-breakpoint
ALTER TABLE `responses` ADD `lat` real;--> statement-breakpoint
ALTER TABLE `responses` ADD `lon` real;--> statement-breakpoint
ALTER TABLE `responses` ADD `captured_geometry` text;--> statement-breakpoint
CREATE INDEX `responses_by_location` ON `responses` (`account_id`,`survey_id`,`lat`,`lon`,`status`,`remote_id`,`id`);--> statement-breakpoint
ALTER TABLE `surveys` ADD `web_map` text DEFAULT '{"id":null,"projectionWkid":3857,"layers":[],"bookmarks":[],"hasAddressSearch":false}' NOT NULL;--> statement-breakpoint
ALTER TABLE `surveys` ADD `layer_visibility` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
UPDATE `responses` SET `lat` = json_extract(`submission`, '$.geometry.lat'), `lon` = json_extract(`submission`, '$.geometry.lon') WHERE json_type(`submission`, '$.geometry') = 'object';--> statement-breakpoint
UPDATE `responses` SET `captured_geometry` = json_extract(`submission`, '$.geometry') WHERE `lat` IS NOT NULL AND NOT EXISTS (SELECT 1 FROM json_each(`submission`, '$.answers') WHERE CASE `type` WHEN 'object' THEN json_extract(`value`, '$.lat') = `lat` AND json_extract(`value`, '$.lon') = `lon` END);
