CREATE TABLE `images` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`base64` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `letterheads` (
	`seq` integer PRIMARY KEY,
	`id` text NOT NULL UNIQUE,
	`language` text NOT NULL,
	`region` text,
	`date_region` text,
	`money_decimal_mark` text NOT NULL,
	`currency` text NOT NULL,
	`branding` text NOT NULL,
	`page_options` text NOT NULL,
	`labels` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `invoice_lines` ADD `code` text;--> statement-breakpoint
ALTER TABLE `invoices` ADD `work_date` text;--> statement-breakpoint
ALTER TABLE `invoices` ADD `reference` text;--> statement-breakpoint
ALTER TABLE `invoices` ADD `extra_fields` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `photos` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `letterhead_id` text REFERENCES letterheads(id);--> statement-breakpoint
ALTER TABLE `invoices` ADD `is_issued_to_company` integer;--> statement-breakpoint
ALTER TABLE `invoices` ADD `issued_job` text;--> statement-breakpoint
ALTER TABLE `quote_lines` ADD `code` text;--> statement-breakpoint
ALTER TABLE `quotes` ADD `work_date` text;--> statement-breakpoint
ALTER TABLE `quotes` ADD `reference` text;--> statement-breakpoint
ALTER TABLE `quotes` ADD `extra_fields` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `quotes` ADD `photos` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `quotes` ADD `letterhead_id` text REFERENCES letterheads(id);--> statement-breakpoint
ALTER TABLE `quotes` ADD `issued_by` text;--> statement-breakpoint
ALTER TABLE `quotes` ADD `issued_to` text;--> statement-breakpoint
ALTER TABLE `quotes` ADD `is_issued_to_company` integer;--> statement-breakpoint
ALTER TABLE `quotes` ADD `issued_job` text;--> statement-breakpoint
ALTER TABLE `quotes` ADD `signature` text;--> statement-breakpoint
ALTER TABLE `clients` ADD `is_company` integer;--> statement-breakpoint
ALTER TABLE `jobs` ADD `signature` text;--> statement-breakpoint
ALTER TABLE `credit_notes` ADD `letterhead_id` text REFERENCES letterheads(id);--> statement-breakpoint
ALTER TABLE `credit_notes` ADD `is_issued_to_company` integer;--> statement-breakpoint
ALTER TABLE `credit_notes` ADD `issued_job` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `currency_code` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `region` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `country_status` text DEFAULT 'unrecorded' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `unit_system` text DEFAULT 'metric' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `max_number_length` integer;--> statement-breakpoint
ALTER TABLE `settings` ADD `branding` text DEFAULT '{"logoId":null,"sealId":null,"paymentPictureId":null,"accentColor":null,"taxNumberLabel":null,"registrations":[],"paymentCode":{"scheme":null,"account":null,"bank":null,"holder":null}}' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `page_options` text DEFAULT '{"paper":"A4","titles":[],"terms":{"quote":null,"invoice":null,"receipt":null,"creditNote":null},"fieldLabels":[],"lineCodeLabel":null,"isWorkDateShown":false,"isAmountInWordsShown":false,"isTaxBaseShown":false,"isSignatureBoxShown":true,"isSealBesideName":false}' NOT NULL;--> statement-breakpoint
CREATE INDEX `invoices_by_letterhead` ON `invoices` (`letterhead_id`) WHERE letterhead_id is not null;--> statement-breakpoint
CREATE INDEX `quotes_by_letterhead` ON `quotes` (`letterhead_id`) WHERE letterhead_id is not null;--> statement-breakpoint
CREATE INDEX `credit_notes_by_letterhead` ON `credit_notes` (`letterhead_id`) WHERE letterhead_id is not null;