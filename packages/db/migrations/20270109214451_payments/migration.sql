CREATE TABLE `quote_revisions` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`quote_id` text NOT NULL,
	`number` text NOT NULL,
	`content` text NOT NULL,
	CONSTRAINT `fk_quote_revisions_quote_id_quotes_id_fk` FOREIGN KEY (`quote_id`) REFERENCES `quotes`(`id`)
);
--> statement-breakpoint
CREATE TABLE `editor_drafts` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`kind` text NOT NULL,
	`owner_id` text,
	`values_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `credit_notes` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`invoice_id` text NOT NULL,
	`number` text NOT NULL UNIQUE,
	`issue_date` text NOT NULL,
	`reason` text NOT NULL,
	`amount` integer NOT NULL,
	`is_void` integer NOT NULL,
	`created_at` text NOT NULL,
	`groups` text NOT NULL,
	`note` text,
	`issued_by` text,
	`issued_to` text,
	CONSTRAINT `fk_credit_notes_invoice_id_invoices_id_fk` FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`),
	CONSTRAINT "credit_note_amount" CHECK("amount" > 0)
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`invoice_id` text NOT NULL,
	`client_id` text NOT NULL,
	`kind` text NOT NULL,
	`paid_at` text NOT NULL,
	`amount` integer NOT NULL,
	`revenue` integer NOT NULL,
	`method` text NOT NULL,
	`created_at` text NOT NULL,
	`note` text,
	CONSTRAINT `fk_payments_invoice_id_invoices_id_fk` FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`),
	CONSTRAINT `fk_payments_client_id_clients_id_fk` FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`),
	CONSTRAINT "payment_amount" CHECK("amount" > 0)
);
--> statement-breakpoint
ALTER TABLE `invoice_lines` ADD `tax_parts` text;--> statement-breakpoint
ALTER TABLE `invoice_lines` ADD `option` text;--> statement-breakpoint
ALTER TABLE `invoices` ADD `is_issue_date_fixed` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `prices_include_tax` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `tax_parts` text;--> statement-breakpoint
ALTER TABLE `invoices` ADD `is_final` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `is_quote_share` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `is_quote_changed` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `is_cancelled` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `paid_amount` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `credited_amount` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `credited_groups` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `balance` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `last_payment_method` text;--> statement-breakpoint
ALTER TABLE `invoices` ADD `deductions` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `quote_lines` ADD `tax_parts` text;--> statement-breakpoint
ALTER TABLE `quote_lines` ADD `option` text;--> statement-breakpoint
ALTER TABLE `quotes` ADD `is_issue_date_fixed` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `quotes` ADD `prices_include_tax` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `quotes` ADD `tax_parts` text;--> statement-breakpoint
ALTER TABLE `quotes` ADD `revision` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `quotes` ADD `search_text` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `jobs` ADD `is_no_charge` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `jobs` ADD `needs_invoice` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `device_state` ADD `last_payment_method` text DEFAULT 'transfer' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `default_tax_parts` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `taxes` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `prices_include_tax` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `credit_note_prefix` text DEFAULT 'CN-' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `next_credit_note_seq` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `skipped_seq` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
DROP INDEX `invoices_by_payment`;--> statement-breakpoint
DROP INDEX `invoiced_job_ids`;--> statement-breakpoint
DROP INDEX `job_ids_by_status`;--> statement-breakpoint
DROP INDEX `invoices_by_due_date`;--> statement-breakpoint
DROP INDEX `invoices_by_client_and_status`;--> statement-breakpoint
CREATE INDEX `overpaid_invoices` ON `invoices` (`issue_date`,`seq`,`balance`) WHERE balance < 0;--> statement-breakpoint
CREATE INDEX `quote_revisions_by_quote` ON `quote_revisions` (`quote_id`);--> statement-breakpoint
CREATE INDEX `quotes_by_age` ON `quotes` (`issue_date`,`seq`,`search_text`,`job_id`);--> statement-breakpoint
CREATE INDEX `quotes_by_status` ON `quotes` (`status`,`issue_date`,`seq`,`total`);--> statement-breakpoint
CREATE INDEX `uninvoiced_jobs` ON `jobs` (`created_at`) WHERE needs_invoice = 1;--> statement-breakpoint
CREATE INDEX `credit_notes_by_invoice` ON `credit_notes` (`invoice_id`);--> statement-breakpoint
CREATE INDEX `payments_by_invoice` ON `payments` (`invoice_id`,`seq`,`revenue`);--> statement-breakpoint
CREATE INDEX `payments_by_day` ON `payments` (`paid_at`,`seq`,`revenue`,`invoice_id`,`client_id`);--> statement-breakpoint
CREATE INDEX `payments_by_client` ON `payments` (`client_id`);--> statement-breakpoint
CREATE INDEX `invoices_by_due_date` ON `invoices` (`status`,`due_date`,`balance`);--> statement-breakpoint
CREATE INDEX `invoices_by_client_and_status` ON `invoices` (`client_id`,`status`,`issue_date`,`seq`,`balance`,`paid_amount`);