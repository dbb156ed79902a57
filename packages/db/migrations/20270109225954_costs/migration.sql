ALTER TABLE `invoices` ADD `groups` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `tax_received` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `expense_categories` ADD `is_for_materials` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `expenses` ADD `tax` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `expenses` ADD `purchase_id` text REFERENCES stock_adjustments(id);--> statement-breakpoint
ALTER TABLE `expenses` ADD `supplier` text;--> statement-breakpoint
ALTER TABLE `expenses` ADD `receipt_file_name` text;--> statement-breakpoint
ALTER TABLE `jobs` ADD `cost_source` text;--> statement-breakpoint
ALTER TABLE `jobs` ADD `cost` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `jobs` ADD `completed_day` text;--> statement-breakpoint
ALTER TABLE `credit_notes` ADD `tax` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `payments` ADD `groups` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `payments` ADD `tax` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `tax_year_start` text;--> statement-breakpoint
ALTER TABLE `materials` ADD `is_bought_to_order` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `stock_adjustments` ADD `kind` text;--> statement-breakpoint
ALTER TABLE `stock_adjustments` ADD `unit_cost` integer;--> statement-breakpoint
ALTER TABLE `stock_adjustments` ADD `supplier` text;--> statement-breakpoint
DROP INDEX `invoices_by_job`;--> statement-breakpoint
DROP INDEX `expenses_by_date`;--> statement-breakpoint
DROP INDEX `expenses_by_category`;--> statement-breakpoint
DROP INDEX `expenses_by_job`;--> statement-breakpoint
DROP INDEX `payments_by_day`;--> statement-breakpoint
DROP INDEX `usages_by_job`;--> statement-breakpoint
DROP INDEX `adjustments_by_material`;--> statement-breakpoint
CREATE INDEX `zero_invoices` ON `invoices` (`issue_date`) WHERE total = 0 and status <> 'draft';--> statement-breakpoint
CREATE INDEX `expenses_by_purchase` ON `expenses` (`purchase_id`) WHERE purchase_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX `expenses_by_receipt` ON `expenses` (`receipt_file_name`) WHERE receipt_file_name is not null;--> statement-breakpoint
CREATE INDEX `jobs_by_completed_day` ON `jobs` (`completed_day`,`type`,`cost`,`id`);--> statement-breakpoint
CREATE INDEX `credit_notes_by_day` ON `credit_notes` (`issue_date`);--> statement-breakpoint
CREATE INDEX `invoices_by_job` ON `invoices` (`job_id`,`issue_date`,`seq`,`paid_amount`,`tax_received`);--> statement-breakpoint
CREATE INDEX `expenses_by_date` ON `expenses` (`date`,`seq`,`amount`,`tax`);--> statement-breakpoint
CREATE INDEX `expenses_by_category` ON `expenses` (`category_id`,`date`,`seq`,`amount`,`tax`);--> statement-breakpoint
CREATE INDEX `expenses_by_job` ON `expenses` (`job_id`,`date`,`seq`,`amount`,`tax`) WHERE job_id is not null;--> statement-breakpoint
CREATE INDEX `payments_by_day` ON `payments` (`paid_at`,`seq`,`revenue`,`invoice_id`,`client_id`,`tax`);--> statement-breakpoint
CREATE INDEX `usages_by_job` ON `material_usages` (`job_id`);--> statement-breakpoint
CREATE INDEX `adjustments_by_material` ON `stock_adjustments` (`material_id`,`seq`,`delta`);