ALTER TABLE `device_state` ADD `change_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `device_state` ADD `last_records_backup_at` text;--> statement-breakpoint
ALTER TABLE `device_state` ADD `pending_parts` text DEFAULT '[]' NOT NULL;