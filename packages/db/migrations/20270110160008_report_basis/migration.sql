ALTER TABLE `jobs` ADD `is_agreed` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `report_basis` text DEFAULT 'payment' NOT NULL;