// Written by `npm run db:generate`.
export const MIGRATIONS: string[][] = [
  [
    "CREATE TABLE `handouts` (\n\t`id` text PRIMARY KEY NOT NULL,\n\t`prepDocId` text NOT NULL,\n\t`inputIds` text NOT NULL,\n\t`choices` text NOT NULL,\n\t`page` text,\n\t`pdfPath` text,\n\t`ownerToken` text,\n\t`linkUrl` text,\n\t`linkExpiresAt` text,\n\t`linkedPdfPath` text,\n\t`revoked` integer DEFAULT false NOT NULL\n);",
    "CREATE UNIQUE INDEX `handouts_prepDocId_unique` ON `handouts` (`prepDocId`);",
    "CREATE TABLE `pendingRevocations` (\n\t`ownerToken` text PRIMARY KEY NOT NULL,\n\t`expiresAt` text\n);",
    "CREATE TABLE `healthSyncs` (\n\t`type` text PRIMARY KEY NOT NULL,\n\t`syncedOn` text NOT NULL\n);",
    "CREATE TABLE `hourlySteps` (\n\t`date` text PRIMARY KEY NOT NULL,\n\t`counts` text NOT NULL\n);",
    "CREATE TABLE `latestGlucose` (\n\t`takenAt` text PRIMARY KEY NOT NULL,\n\t`value` real NOT NULL\n);",
    "CREATE TABLE `metricDaily` (\n\t`date` text NOT NULL,\n\t`type` text NOT NULL,\n\t`value` real NOT NULL,\n\t`unit` text NOT NULL,\n\t`source` text NOT NULL,\n\t`method` text DEFAULT 'standard' NOT NULL,\n\tPRIMARY KEY(`date`, `type`, `source`, `method`)\n);",
    "CREATE TABLE `reads` (\n\t`id` text PRIMARY KEY NOT NULL,\n\t`date` text NOT NULL,\n\t`kind` text NOT NULL,\n\t`createdAt` text NOT NULL,\n\t`headline` text NOT NULL,\n\t`body` text NOT NULL,\n\t`vitalityIn` integer NOT NULL,\n\t`vitalityTotal` integer NOT NULL,\n\t`inputs` text NOT NULL,\n\t`aiGenerated` integer NOT NULL,\n\t`writer` text NOT NULL\n);",
    "CREATE UNIQUE INDEX `readsByDay` ON `reads` (`date`,`kind`);",
    "CREATE TABLE `notes` (\n\t`id` text PRIMARY KEY NOT NULL,\n\t`date` text NOT NULL,\n\t`text` text NOT NULL,\n\t`searchText` text NOT NULL,\n\t`tags` text NOT NULL,\n\t`corrections` text NOT NULL,\n\t`createdAt` text NOT NULL\n);",
    "CREATE INDEX `notesByDate` ON `notes` (`date`,`createdAt`,`id`);",
    "CREATE TABLE `labResults` (\n\t`id` text PRIMARY KEY NOT NULL,\n\t`biomarker` text NOT NULL,\n\t`name` text NOT NULL,\n\t`biomarkerId` text,\n\t`specimen` text NOT NULL,\n\t`value` real,\n\t`decimals` integer NOT NULL,\n\t`comparator` text,\n\t`textValue` text,\n\t`unit` text NOT NULL,\n\t`rangeLow` real,\n\t`rangeHigh` real,\n\t`rangeLowStrict` integer NOT NULL,\n\t`rangeHighStrict` integer NOT NULL,\n\t`rangeText` text,\n\t`collectedOn` text NOT NULL,\n\t`sourceDocId` text,\n\t`confirmed` integer NOT NULL,\n\t`review` text\n);",
    "CREATE INDEX `labResultsByBiomarker` ON `labResults` (`biomarker`,`confirmed`,`collectedOn`);",
    "CREATE INDEX `labResultsToReview` ON `labResults` (`confirmed`) WHERE confirmed = 0;",
    "CREATE INDEX `labResultsBySource` ON `labResults` (`sourceDocId`);",
    "CREATE TABLE `sourceDocuments` (\n\t`id` text PRIMARY KEY NOT NULL,\n\t`kind` text NOT NULL,\n\t`localPath` text NOT NULL,\n\t`importedAt` text NOT NULL\n);",
    "CREATE TABLE `medications` (\n\t`id` text PRIMARY KEY NOT NULL,\n\t`name` text NOT NULL,\n\t`dose` text NOT NULL,\n\t`frequency` text NOT NULL,\n\t`startedOn` text,\n\t`stoppedOn` text,\n\t`explanation` text\n);",
    "CREATE TABLE `prepDocs` (\n\t`id` text PRIMARY KEY NOT NULL,\n\t`kind` text NOT NULL,\n\t`inputIds` text NOT NULL,\n\t`visitOn` text,\n\t`subject` text NOT NULL,\n\t`output` text NOT NULL,\n\t`questions` text NOT NULL,\n\t`language` text NOT NULL,\n\t`aiGenerated` integer NOT NULL,\n\t`createdAt` text NOT NULL\n);",
    "CREATE INDEX `prepDocsByTime` ON `prepDocs` (`createdAt`,`id`);",
    "CREATE TABLE `settings` (\n\t`key` text PRIMARY KEY NOT NULL,\n\t`value` text NOT NULL\n);"
  ]
];
