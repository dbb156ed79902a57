ALTER TABLE `jobs` ADD `profit` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `orders` ADD `material_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
DROP INDEX `jobs_by_completed_day`;--> statement-breakpoint
CREATE INDEX `orders_by_materials` ON `orders` (`material_ids`);--> statement-breakpoint
CREATE INDEX `jobs_by_completed_day` ON `jobs` (`completed_day`,`type`,`profit`);