CREATE TABLE `visits` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`job_id` text NOT NULL,
	`kind` text NOT NULL,
	`first_day` text NOT NULL,
	`last_day` text NOT NULL,
	`start_time` text,
	`duration_minutes` integer,
	`reminder` text,
	`note` text,
	CONSTRAINT `fk_visits_job_id_jobs_id_fk` FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`),
	CONSTRAINT "visit_days" CHECK("last_day" >= "first_day")
);
--> statement-breakpoint
ALTER TABLE `clients` ADD `contact_text` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `jobs` ADD `stage` text DEFAULT 'notQuoted' NOT NULL;--> statement-breakpoint
ALTER TABLE `jobs` ADD `price` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `jobs` ADD `unbilled` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `materials` ADD `sort_text` text DEFAULT '' NOT NULL;--> statement-breakpoint
DROP INDEX `uninvoiced_jobs`;--> statement-breakpoint
DROP INDEX `invoices_by_age`;--> statement-breakpoint
DROP INDEX `clients_by_name`;--> statement-breakpoint
DROP INDEX `jobs_by_age`;--> statement-breakpoint
DROP INDEX `materials_by_name`;--> statement-breakpoint
DROP INDEX `materials_by_low`;--> statement-breakpoint
CREATE INDEX `jobs_by_stage` ON `jobs` (`stage`,`created_at`,`seq`,`price`);--> statement-breakpoint
CREATE INDEX `visits_by_job` ON `visits` (`job_id`,`last_day`);--> statement-breakpoint
CREATE INDEX `visits_by_last_day` ON `visits` (`last_day`,`first_day`);--> statement-breakpoint
CREATE INDEX `invoices_by_age` ON `invoices` (`issue_date`,`seq`,`search_text`,`client_id`,`status`,`job_id`);--> statement-breakpoint
CREATE INDEX `clients_by_name` ON `clients` (`sort_text`,`id`,`search_text`,`contact_text`,`phone_digits`);--> statement-breakpoint
CREATE INDEX `jobs_by_age` ON `jobs` (`created_at`,`seq`,`search_text`,`client_id`,`status`,`id`);--> statement-breakpoint
CREATE INDEX `materials_by_name` ON `materials` (`archived_at`,`sort_text`,`seq`,`search_text`,`value`);--> statement-breakpoint
CREATE INDEX `materials_by_low` ON `materials` (`is_low`,`sort_text`);