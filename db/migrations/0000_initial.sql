CREATE TABLE `aiQueue` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`approvedAt` text NOT NULL,
	`recipient` text NOT NULL,
	`heldBy` text,
	`inputIds` text NOT NULL,
	`job` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `aiQueue_id_unique` ON `aiQueue` (`id`);--> statement-breakpoint
CREATE TABLE `aiState` (
	`id` text PRIMARY KEY NOT NULL,
	`model` text NOT NULL,
	`status` text NOT NULL,
	`pause` text,
	`resetsAt` text,
	`lastCheckedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`draft` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `conversationsByTime` ON `conversations` (`updatedAt`,`id`);--> statement-breakpoint
CREATE TABLE `messages` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`conversationId` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`redactedSent` text,
	`createdAt` text NOT NULL,
	`sources` text DEFAULT '[]' NOT NULL,
	`explained` text DEFAULT '[]' NOT NULL,
	`followUps` text DEFAULT '[]' NOT NULL,
	`stopped` integer DEFAULT false NOT NULL,
	`inputIds` text NOT NULL,
	`withdrawn` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_id_unique` ON `messages` (`id`);--> statement-breakpoint
CREATE INDEX `messagesInOrder` ON `messages` (`conversationId`,`sequence`);--> statement-breakpoint
CREATE TABLE `readProse` (
	`readId` text PRIMARY KEY NOT NULL,
	`fingerprint` text NOT NULL,
	`text` text NOT NULL,
	`writer` text NOT NULL,
	`sources` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sentLog` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`sentAt` text NOT NULL,
	`kind` text NOT NULL,
	`recipient` text NOT NULL,
	`model` text NOT NULL,
	`inputIds` text NOT NULL,
	`prompt` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sentLog_id_unique` ON `sentLog` (`id`);--> statement-breakpoint
CREATE TABLE `handouts` (
	`id` text PRIMARY KEY NOT NULL,
	`prepDocId` text NOT NULL,
	`inputIds` text NOT NULL,
	`choices` text NOT NULL,
	`page` text,
	`pdfPath` text,
	`ownerToken` text,
	`linkUrl` text,
	`linkExpiresAt` text,
	`linkedPdfPath` text,
	`revoked` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `handouts_prepDocId_unique` ON `handouts` (`prepDocId`);--> statement-breakpoint
CREATE TABLE `pendingRevocations` (
	`ownerToken` text PRIMARY KEY NOT NULL,
	`expiresAt` text
);
--> statement-breakpoint
CREATE TABLE `healthSyncs` (
	`type` text PRIMARY KEY NOT NULL,
	`syncedOn` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hourlySteps` (
	`date` text PRIMARY KEY NOT NULL,
	`counts` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `latestGlucose` (
	`takenAt` text PRIMARY KEY NOT NULL,
	`value` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `metricDaily` (
	`date` text NOT NULL,
	`type` text NOT NULL,
	`value` real NOT NULL,
	`unit` text NOT NULL,
	`source` text NOT NULL,
	`method` text DEFAULT 'standard' NOT NULL,
	`partial` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`date`, `type`, `source`, `method`)
);
--> statement-breakpoint
CREATE TABLE `reads` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`createdAt` text NOT NULL,
	`headline` text NOT NULL,
	`body` text NOT NULL,
	`vitalityIn` integer NOT NULL,
	`vitalityTotal` integer NOT NULL,
	`inputs` text NOT NULL,
	`aiGenerated` integer NOT NULL,
	`writer` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `readsByDay` ON `reads` (`date`,`kind`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`text` text NOT NULL,
	`searchText` text NOT NULL,
	`tags` text NOT NULL,
	`corrections` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notesByDate` ON `notes` (`date`,`createdAt`,`id`);--> statement-breakpoint
CREATE TABLE `labResults` (
	`id` text PRIMARY KEY NOT NULL,
	`biomarker` text NOT NULL,
	`name` text NOT NULL,
	`biomarkerId` text,
	`specimen` text NOT NULL,
	`value` real,
	`decimals` integer NOT NULL,
	`comparator` text,
	`textValue` text,
	`unit` text NOT NULL,
	`rangeLow` real,
	`rangeHigh` real,
	`rangeLowStrict` integer NOT NULL,
	`rangeHighStrict` integer NOT NULL,
	`rangeText` text,
	`collectedOn` text NOT NULL,
	`sourceDocId` text,
	`confirmed` integer NOT NULL,
	`review` text,
	`backedUp` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `labResultsByBiomarker` ON `labResults` (`biomarker`,`confirmed`,`collectedOn`);--> statement-breakpoint
CREATE INDEX `labResultsToReview` ON `labResults` (`confirmed`) WHERE confirmed = 0;--> statement-breakpoint
CREATE INDEX `labResultsToBackUp` ON `labResults` (`backedUp`) WHERE backedUp = 0;--> statement-breakpoint
CREATE INDEX `labResultsBySource` ON `labResults` (`sourceDocId`);--> statement-breakpoint
CREATE TABLE `sourceDocuments` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`localPath` text NOT NULL,
	`importedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`dose` text NOT NULL,
	`frequency` text NOT NULL,
	`startedOn` text,
	`stoppedOn` text,
	`explanation` text
);
--> statement-breakpoint
CREATE TABLE `prepDocs` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`inputIds` text NOT NULL,
	`visitOn` text,
	`subject` text NOT NULL,
	`output` text NOT NULL,
	`questions` text NOT NULL,
	`language` text NOT NULL,
	`aiGenerated` integer NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `prepDocsByTime` ON `prepDocs` (`createdAt`,`id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
