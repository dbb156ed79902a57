CREATE TABLE `cut_lists` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`cut_plan_id` text NOT NULL,
	`job_id` text NOT NULL,
	`material_id` text NOT NULL,
	`pieces` text NOT NULL,
	`replaced_usages` text NOT NULL,
	CONSTRAINT `fk_cut_lists_cut_plan_id_cut_plans_id_fk` FOREIGN KEY (`cut_plan_id`) REFERENCES `cut_plans`(`id`),
	CONSTRAINT `fk_cut_lists_job_id_jobs_id_fk` FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`),
	CONSTRAINT `fk_cut_lists_material_id_materials_id_fk` FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`)
);
--> statement-breakpoint
CREATE TABLE `cut_plans` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`material_id` text NOT NULL,
	`created_at` text NOT NULL,
	`finished_at` text,
	`is_optimised` integer DEFAULT false NOT NULL,
	`whole_count` integer NOT NULL,
	`stock_size` text NOT NULL,
	`ticked_cuts` text NOT NULL,
	`new_offcuts` text NOT NULL,
	`layouts` text NOT NULL,
	CONSTRAINT `fk_cut_plans_material_id_materials_id_fk` FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`)
);
--> statement-breakpoint
CREATE TABLE `offcuts` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`material_id` text NOT NULL,
	`code` text NOT NULL,
	`measure` text NOT NULL,
	`sides` text NOT NULL,
	`quantity` integer NOT NULL,
	CONSTRAINT `fk_offcuts_material_id_materials_id_fk` FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`)
);
--> statement-breakpoint
ALTER TABLE `materials` ADD `stock_size` text;--> statement-breakpoint
ALTER TABLE `material_usages` ADD `cut_plan_id` text REFERENCES cut_plans(id);--> statement-breakpoint
CREATE INDEX `cut_lists_by_plan` ON `cut_lists` (`cut_plan_id`);--> statement-breakpoint
CREATE INDEX `cut_lists_by_job` ON `cut_lists` (`job_id`);--> statement-breakpoint
CREATE INDEX `cut_lists_by_material` ON `cut_lists` (`material_id`);--> statement-breakpoint
CREATE INDEX `cut_plans_by_material` ON `cut_plans` (`material_id`,`finished_at`);--> statement-breakpoint
CREATE INDEX `cut_plans_unfinished` ON `cut_plans` (`seq`) WHERE finished_at is null;--> statement-breakpoint
CREATE INDEX `offcuts_by_material` ON `offcuts` (`material_id`,`seq`,`quantity`);--> statement-breakpoint
CREATE INDEX `materials_with_stock_size` ON `materials` (`seq`) WHERE stock_size is not null;--> statement-breakpoint
CREATE INDEX `usages_by_cut_plan` ON `material_usages` (`cut_plan_id`) WHERE cut_plan_id is not null;