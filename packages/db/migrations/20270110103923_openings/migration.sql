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
	`is_left_out` integer DEFAULT false NOT NULL,
	CONSTRAINT `fk_openings_job_id_jobs_id_fk` FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`),
	CONSTRAINT `fk_openings_product_id_products_id_fk` FOREIGN KEY (`product_id`) REFERENCES `products`(`id`),
	CONSTRAINT "opening_figures" CHECK("width" > 0 and "height" > 0 and "pieces" > 0)
);
--> statement-breakpoint
CREATE TABLE `deliveries` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`order_id` text NOT NULL,
	`date` text NOT NULL,
	`glass_expense_id` text,
	`stock_expense_id` text,
	`stock` text NOT NULL,
	`glass` text NOT NULL,
	CONSTRAINT `fk_deliveries_order_id_orders_id_fk` FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`),
	CONSTRAINT `fk_deliveries_glass_expense_id_expenses_id_fk` FOREIGN KEY (`glass_expense_id`) REFERENCES `expenses`(`id`),
	CONSTRAINT `fk_deliveries_stock_expense_id_expenses_id_fk` FOREIGN KEY (`stock_expense_id`) REFERENCES `expenses`(`id`)
);
--> statement-breakpoint
CREATE TABLE `orders` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`number` text NOT NULL UNIQUE,
	`search_text` text NOT NULL,
	`status` text NOT NULL,
	`progress` text NOT NULL,
	`supplier_id` text,
	`job_id` text,
	`date` text NOT NULL,
	`expected_day` text,
	`cost` integer NOT NULL,
	`note` text,
	`stock` text NOT NULL,
	`glass` text NOT NULL,
	CONSTRAINT `fk_orders_supplier_id_suppliers_id_fk` FOREIGN KEY (`supplier_id`) REFERENCES `suppliers`(`id`),
	CONSTRAINT `fk_orders_job_id_jobs_id_fk` FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`)
);
--> statement-breakpoint
CREATE TABLE `suppliers` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`name` text NOT NULL,
	`sort_text` text NOT NULL,
	`search_text` text NOT NULL,
	`phone` text,
	`email` text,
	`address` text,
	`notes` text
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
ALTER TABLE `settings` ADD `order_prefix` text DEFAULT 'PO-' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `next_order_seq` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `material_usages` ADD `need_checksum` integer;--> statement-breakpoint
CREATE INDEX `openings_by_job` ON `openings` (`job_id`);--> statement-breakpoint
CREATE INDEX `openings_by_product` ON `openings` (`product_id`);--> statement-breakpoint
CREATE INDEX `deliveries_by_order` ON `deliveries` (`order_id`);--> statement-breakpoint
CREATE INDEX `deliveries_by_glass_expense` ON `deliveries` (`glass_expense_id`);--> statement-breakpoint
CREATE INDEX `deliveries_by_stock_expense` ON `deliveries` (`stock_expense_id`);--> statement-breakpoint
CREATE INDEX `orders_by_status` ON `orders` (`status`,`expected_day`);--> statement-breakpoint
CREATE INDEX `orders_by_job` ON `orders` (`job_id`,`status`);--> statement-breakpoint
CREATE INDEX `orders_by_supplier` ON `orders` (`supplier_id`);--> statement-breakpoint
CREATE INDEX `orders_with_stock` ON `orders` (`seq`) WHERE stock <> '[]';--> statement-breakpoint
CREATE INDEX `suppliers_by_name` ON `suppliers` (`sort_text`);--> statement-breakpoint
CREATE INDEX `photos_by_opening` ON `job_photos` (`opening_id`) WHERE opening_id is not null;--> statement-breakpoint
CREATE INDEX `products_by_name` ON `products` (`sort_text`,`seq`,`search_text`);