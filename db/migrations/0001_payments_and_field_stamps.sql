CREATE TABLE `categoryBudgets` (
	`eventId` text NOT NULL,
	`categoryId` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`updatedAt` text NOT NULL,
	PRIMARY KEY(`eventId`, `categoryId`),
	FOREIGN KEY (`eventId`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`categoryId`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "budget_amount" CHECK(typeof("categoryBudgets"."amountMinor") = 'integer' AND "categoryBudgets"."amountMinor" BETWEEN 0 AND 9999999999)
);
--> statement-breakpoint
CREATE INDEX `budgets_by_category` ON `categoryBudgets` (`categoryId`);--> statement-breakpoint
ALTER TABLE `categories` ADD `icon` text;--> statement-breakpoint
UPDATE `categories` SET `icon` = CASE `name`
	WHEN 'Venue' THEN 'landmark'
	WHEN 'Food & Drink' THEN 'utensils'
	WHEN 'Transport' THEN 'bus'
	WHEN 'Decor' THEN 'flower-2'
	WHEN 'Gifts' THEN 'gift'
	WHEN 'Other' THEN 'shapes'
END;--> statement-breakpoint
ALTER TABLE `events` ADD `currencySymbol` text DEFAULT '$' NOT NULL CONSTRAINT "event_symbol" CHECK(length(`currencySymbol`) BETWEEN 0 AND 3);--> statement-breakpoint
UPDATE `events` SET `currencySymbol` = (SELECT `currencySymbol` FROM `settings`);--> statement-breakpoint
ALTER TABLE `events` ADD `days` integer CONSTRAINT "event_days" CHECK(`days` BETWEEN 2 AND 366);--> statement-breakpoint
ALTER TABLE `events` ADD `stamps` text;--> statement-breakpoint
ALTER TABLE `expenses` ADD `kind` text DEFAULT 'expense' NOT NULL CONSTRAINT "expense_kind" CHECK(`kind` IN ('expense', 'refund'));--> statement-breakpoint
ALTER TABLE `expenses` ADD `paidMinor` integer CONSTRAINT "expense_paid" CHECK(`paidMinor` IS NULL OR typeof(`paidMinor`) = 'integer' AND `paidMinor` BETWEEN 0 AND 9999999999);--> statement-breakpoint
ALTER TABLE `expenses` ADD `dueDate` text;--> statement-breakpoint
ALTER TABLE `expenses` ADD `stamps` text;--> statement-breakpoint
CREATE INDEX `expenses_by_day` ON `expenses` (`eventId`,`date`,`kind`,`amountMinor`,`updatedAt`);--> statement-breakpoint
CREATE INDEX `expenses_unpaid` ON `expenses` (`eventId`,`dueDate`,`kind`,`amountMinor`,`paidMinor`) WHERE paidMinor < amountMinor;
