ALTER TABLE `jobs` ADD `profit` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `jobs` ADD `is_agreed` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `orders` ADD `material_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `report_basis` text DEFAULT 'payment' NOT NULL;--> statement-breakpoint
DROP INDEX `orders_with_stock`;--> statement-breakpoint
DROP INDEX `jobs_by_completed_day`;--> statement-breakpoint
CREATE INDEX `orders_with_materials` ON `orders` (`seq`,`material_ids`) WHERE material_ids <> '[]';--> statement-breakpoint
CREATE INDEX `jobs_by_completed_day` ON `jobs` (`completed_day`,`type`,`profit`);