CREATE TABLE `invoice_lines` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL,
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`quantity` integer NOT NULL,
	`unit` text,
	`unit_price` integer NOT NULL,
	`description` text NOT NULL,
	`search_text` text NOT NULL,
	`sizes` text,
	CONSTRAINT `fk_invoice_lines_document_id_invoices_id_fk` FOREIGN KEY (`document_id`) REFERENCES `invoices`(`id`) ON DELETE CASCADE,
	CONSTRAINT "invoice_lines_figures" CHECK("quantity" > 0 and "unit_price" >= 0)
);
--> statement-breakpoint
CREATE TABLE `invoices` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`client_id` text NOT NULL,
	`job_id` text,
	`search_text` text NOT NULL,
	`status` text NOT NULL,
	`is_deposit` integer NOT NULL,
	`due_date` text NOT NULL,
	`paid_at` text,
	`last_paid_at` text,
	`number` text NOT NULL UNIQUE,
	`issue_date` text NOT NULL,
	`discount_type` text NOT NULL,
	`discount_value` integer NOT NULL,
	`tax_percent` integer NOT NULL,
	`taxable` integer NOT NULL,
	`total` integer NOT NULL,
	`note` text,
	`issued_by` text,
	`issued_to` text,
	CONSTRAINT `fk_invoices_client_id_clients_id_fk` FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`),
	CONSTRAINT `fk_invoices_job_id_jobs_id_fk` FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`),
	CONSTRAINT "invoice_figures" CHECK("discount_value" >= 0 and "tax_percent" >= 0 and "total" >= 0),
	CONSTRAINT "invoice_dates" CHECK("due_date" >= "issue_date"),
	CONSTRAINT "invoice_paid_on_a_day" CHECK("status" <> 'paid' or "paid_at" is not null)
);
--> statement-breakpoint
CREATE TABLE `quote_lines` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL,
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`quantity` integer NOT NULL,
	`unit` text,
	`unit_price` integer NOT NULL,
	`description` text NOT NULL,
	`search_text` text NOT NULL,
	`sizes` text,
	CONSTRAINT `fk_quote_lines_document_id_quotes_id_fk` FOREIGN KEY (`document_id`) REFERENCES `quotes`(`id`) ON DELETE CASCADE,
	CONSTRAINT "quote_lines_figures" CHECK("quantity" > 0 and "unit_price" >= 0)
);
--> statement-breakpoint
CREATE TABLE `quotes` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`job_id` text NOT NULL UNIQUE,
	`status` text NOT NULL,
	`valid_until` text NOT NULL,
	`number` text NOT NULL UNIQUE,
	`issue_date` text NOT NULL,
	`discount_type` text NOT NULL,
	`discount_value` integer NOT NULL,
	`tax_percent` integer NOT NULL,
	`taxable` integer NOT NULL,
	`total` integer NOT NULL,
	`note` text,
	CONSTRAINT `fk_quotes_job_id_jobs_id_fk` FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`),
	CONSTRAINT "quote_figures" CHECK("discount_value" >= 0 and "tax_percent" >= 0 and "total" >= 0),
	CONSTRAINT "quote_dates" CHECK("valid_until" >= "issue_date")
);
--> statement-breakpoint
CREATE TABLE `clients` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`name` text NOT NULL,
	`sort_text` text NOT NULL,
	`search_text` text NOT NULL,
	`phone_digits` text NOT NULL,
	`phone` text,
	`email` text,
	`tax_number` text,
	`document_language` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`address` text,
	`notes` text
);
--> statement-breakpoint
CREATE TABLE `expense_categories` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`category_id` text NOT NULL,
	`job_id` text,
	`note` text,
	CONSTRAINT `fk_expenses_category_id_expense_categories_id_fk` FOREIGN KEY (`category_id`) REFERENCES `expense_categories`(`id`),
	CONSTRAINT `fk_expenses_job_id_jobs_id_fk` FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`),
	CONSTRAINT "expense_amount" CHECK("amount" > 0)
);
--> statement-breakpoint
CREATE TABLE `job_photos` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`job_id` text NOT NULL,
	`file_name` text NOT NULL UNIQUE,
	`taken_at` text NOT NULL,
	`caption` text,
	CONSTRAINT `fk_job_photos_job_id_jobs_id_fk` FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`)
);
--> statement-breakpoint
CREATE TABLE `jobs` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`client_id` text NOT NULL,
	`title` text NOT NULL,
	`search_text` text NOT NULL,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`scheduled_date` text,
	`report_day` text NOT NULL,
	`completed_at` text,
	`estimated_cost` integer NOT NULL,
	`actual_cost` integer,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`site_address` text,
	`notes` text,
	CONSTRAINT `fk_jobs_client_id_clients_id_fk` FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`),
	CONSTRAINT "job_costs" CHECK("estimated_cost" >= 0 and "actual_cost" >= 0)
);
--> statement-breakpoint
CREATE TABLE `device_state` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`photo_folder` text NOT NULL,
	`last_measure` text NOT NULL,
	`last_backup_at` text,
	`changed_since` text
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`language` text NOT NULL,
	`theme` text NOT NULL,
	`currency_symbol` text NOT NULL,
	`currency_decimals` integer NOT NULL,
	`default_tax_percent` integer NOT NULL,
	`payment_terms_days` integer NOT NULL,
	`invoice_prefix` text NOT NULL,
	`next_invoice_seq` integer NOT NULL,
	`quote_prefix` text NOT NULL,
	`next_quote_seq` integer NOT NULL,
	`highest_seq` text NOT NULL,
	`notify_low_stock` integer NOT NULL,
	`business` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `material_usages` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`job_id` text NOT NULL,
	`material_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`unit_cost_at_use` integer NOT NULL,
	`used_at` text NOT NULL,
	`sizes` text,
	`note` text,
	CONSTRAINT `fk_material_usages_job_id_jobs_id_fk` FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`),
	CONSTRAINT `fk_material_usages_material_id_materials_id_fk` FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`),
	CONSTRAINT "usage_figures" CHECK("quantity" > 0 and "unit_cost_at_use" >= 0)
);
--> statement-breakpoint
CREATE TABLE `materials` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`name` text NOT NULL,
	`search_text` text NOT NULL,
	`unit` text NOT NULL,
	`quantity` integer NOT NULL,
	`unit_cost` integer NOT NULL,
	`value` integer NOT NULL,
	`low_stock_threshold` integer NOT NULL,
	`is_low` integer NOT NULL,
	`archived_at` text,
	`updated_at` text NOT NULL,
	CONSTRAINT "material_figures" CHECK("quantity" >= 0 and "unit_cost" >= 0 and "low_stock_threshold" >= 0)
);
--> statement-breakpoint
CREATE TABLE `stock_adjustments` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`material_id` text NOT NULL,
	`job_id` text,
	`delta` integer NOT NULL,
	`reason` text NOT NULL,
	`created_at` text NOT NULL,
	`note` text,
	CONSTRAINT `fk_stock_adjustments_material_id_materials_id_fk` FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`),
	CONSTRAINT `fk_stock_adjustments_job_id_jobs_id_fk` FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invoice_lines_by_document` ON `invoice_lines` (`document_id`,`position`);--> statement-breakpoint
CREATE INDEX `invoice_lines_by_age` ON `invoice_lines` (`seq`,`search_text`);--> statement-breakpoint
CREATE INDEX `invoices_by_age` ON `invoices` (`issue_date`,`seq`,`search_text`,`client_id`,`status`);--> statement-breakpoint
CREATE INDEX `invoices_by_status` ON `invoices` (`status`,`issue_date`);--> statement-breakpoint
CREATE INDEX `invoices_by_due_date` ON `invoices` (`status`,`due_date`,`total`);--> statement-breakpoint
CREATE INDEX `invoices_by_payment` ON `invoices` (`status`,`paid_at`,`seq`,`total`,`client_id`);--> statement-breakpoint
CREATE INDEX `invoices_by_client` ON `invoices` (`client_id`,`issue_date`);--> statement-breakpoint
CREATE INDEX `invoices_by_client_and_status` ON `invoices` (`client_id`,`status`,`issue_date`,`seq`,`total`);--> statement-breakpoint
CREATE INDEX `invoices_by_job` ON `invoices` (`job_id`,`issue_date`);--> statement-breakpoint
CREATE INDEX `invoiced_job_ids` ON `invoices` (`job_id`) WHERE (is_deposit = 0 or status <> 'paid');--> statement-breakpoint
CREATE UNIQUE INDEX `quote_lines_by_document` ON `quote_lines` (`document_id`,`position`);--> statement-breakpoint
CREATE INDEX `quote_lines_by_age` ON `quote_lines` (`seq`,`search_text`);--> statement-breakpoint
CREATE INDEX `clients_by_name` ON `clients` (`sort_text`,`id`,`search_text`,`phone_digits`);--> statement-breakpoint
CREATE INDEX `expenses_by_date` ON `expenses` (`date`,`seq`,`amount`);--> statement-breakpoint
CREATE INDEX `expenses_by_category` ON `expenses` (`category_id`,`date`,`seq`,`amount`);--> statement-breakpoint
CREATE INDEX `expenses_by_job` ON `expenses` (`job_id`,`date`,`seq`,`amount`);--> statement-breakpoint
CREATE INDEX `photos_by_job` ON `job_photos` (`job_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `jobs_by_age` ON `jobs` (`created_at`,`seq`,`search_text`,`client_id`);--> statement-breakpoint
CREATE INDEX `jobs_by_status` ON `jobs` (`status`,`created_at`,`seq`,`search_text`,`client_id`);--> statement-breakpoint
CREATE INDEX `jobs_by_type` ON `jobs` (`type`,`created_at`);--> statement-breakpoint
CREATE INDEX `jobs_by_type_and_status` ON `jobs` (`type`,`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `jobs_by_client` ON `jobs` (`client_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `jobs_by_schedule` ON `jobs` (`status`,`scheduled_date`);--> statement-breakpoint
CREATE INDEX `jobs_by_report_day` ON `jobs` (`report_day`,`status`,`type`);--> statement-breakpoint
CREATE INDEX `job_ids_by_status` ON `jobs` (`status`,`id`);--> statement-breakpoint
CREATE INDEX `usages_by_job` ON `material_usages` (`job_id`,`used_at`,`seq`);--> statement-breakpoint
CREATE INDEX `usages_by_material` ON `material_usages` (`material_id`);--> statement-breakpoint
CREATE INDEX `usages_by_age` ON `material_usages` (`used_at`,`seq`,`material_id`);--> statement-breakpoint
CREATE INDEX `materials_by_name` ON `materials` (`archived_at`,`search_text`,`seq`,`value`);--> statement-breakpoint
CREATE INDEX `materials_by_low` ON `materials` (`is_low`,`search_text`);--> statement-breakpoint
CREATE INDEX `adjustments_by_material` ON `stock_adjustments` (`material_id`,`created_at`,`seq`,`delta`);--> statement-breakpoint
CREATE INDEX `adjustments_by_job` ON `stock_adjustments` (`job_id`);