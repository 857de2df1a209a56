CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`colour` text NOT NULL,
	`createdAt` text NOT NULL,
	CONSTRAINT "category_name" CHECK(length("categories"."name") BETWEEN 1 AND 30)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_name_unique` ON `categories` (`name`);--> statement-breakpoint
CREATE TABLE `deletions` (
	`id` text PRIMARY KEY NOT NULL,
	`eventId` text NOT NULL,
	`deletedAt` text NOT NULL,
	FOREIGN KEY (`eventId`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `deletions_by_event` ON `deletions` (`eventId`,`deletedAt`);--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`budgetMinor` integer NOT NULL,
	`date` text,
	`note` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	CONSTRAINT "event_name" CHECK(length("events"."name") BETWEEN 1 AND 60),
	CONSTRAINT "event_type" CHECK("events"."type" IN ('wedding', 'trip', 'party', 'gathering', 'other')),
	CONSTRAINT "event_budget" CHECK(typeof("events"."budgetMinor") = 'integer' AND "events"."budgetMinor" BETWEEN 0 AND 9999999999),
	CONSTRAINT "event_note" CHECK(length("events"."note") BETWEEN 0 AND 500)
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`eventId` text NOT NULL,
	`name` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`categoryId` text,
	`date` text NOT NULL,
	`note` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	FOREIGN KEY (`eventId`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`categoryId`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "expense_name" CHECK(length("expenses"."name") BETWEEN 1 AND 60),
	CONSTRAINT "expense_amount" CHECK(typeof("expenses"."amountMinor") = 'integer' AND "expenses"."amountMinor" BETWEEN 1 AND 9999999999),
	CONSTRAINT "expense_note" CHECK(length("expenses"."note") BETWEEN 0 AND 500)
);
--> statement-breakpoint
CREATE INDEX `expenses_by_event` ON `expenses` (`eventId`);--> statement-breakpoint
CREATE INDEX `expenses_by_category` ON `expenses` (`categoryId`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`currencySymbol` text DEFAULT '$' NOT NULL,
	`pinHash` text,
	`pinSalt` text,
	`failedAttempts` integer DEFAULT 0 NOT NULL,
	`lockUntil` text,
	`lastBackgroundAt` text,
	`schemaVersion` integer NOT NULL,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_symbol" CHECK(length("settings"."currencySymbol") BETWEEN 0 AND 3)
);
