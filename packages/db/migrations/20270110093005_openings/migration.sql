CREATE TABLE `openings` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`job_id` text NOT NULL,
	`label` text,
	`measure` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`pieces` integer NOT NULL,
	`style` text NOT NULL,
	`product_id` text,
	`note` text,
	CONSTRAINT `fk_openings_job_id_jobs_id_fk` FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`),
	CONSTRAINT `fk_openings_product_id_products_id_fk` FOREIGN KEY (`product_id`) REFERENCES `products`(`id`),
	CONSTRAINT "opening_figures" CHECK("width" > 0 and "height" > 0 and "pieces" > 0)
);
--> statement-breakpoint
CREATE TABLE `products` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`name` text NOT NULL,
	`search_text` text NOT NULL,
	`sort_text` text NOT NULL,
	`code` text,
	`unit` text NOT NULL,
	`unit_price` integer NOT NULL,
	`tax_parts` text,
	`unit_cost` integer,
	`measure` text NOT NULL,
	`step` integer,
	`minimum` integer NOT NULL,
	`style` text,
	`recipe` text NOT NULL,
	CONSTRAINT "product_figures" CHECK("unit_price" >= 0 and "minimum" >= 0)
);
--> statement-breakpoint
ALTER TABLE `job_photos` ADD `opening_id` text REFERENCES openings(id);--> statement-breakpoint
ALTER TABLE `material_usages` ADD `need_checksum` integer;--> statement-breakpoint
CREATE INDEX `openings_by_job` ON `openings` (`job_id`);--> statement-breakpoint
CREATE INDEX `openings_by_product` ON `openings` (`product_id`);--> statement-breakpoint
CREATE INDEX `photos_by_opening` ON `job_photos` (`opening_id`) WHERE opening_id is not null;--> statement-breakpoint
CREATE INDEX `products_by_name` ON `products` (`sort_text`,`seq`,`search_text`);