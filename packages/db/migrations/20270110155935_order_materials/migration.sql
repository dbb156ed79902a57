DROP INDEX `orders_by_materials`;--> statement-breakpoint
DROP INDEX `orders_with_stock`;--> statement-breakpoint
CREATE INDEX `orders_with_materials` ON `orders` (`seq`,`material_ids`) WHERE material_ids <> '[]';