CREATE TABLE `pending_captures` (
	`id` text PRIMARY KEY NOT NULL,
	`transcript` text NOT NULL,
	`created_at` text NOT NULL,
	`timezone` text NOT NULL,
	`currency` text NOT NULL,
	`origin` text NOT NULL,
	`preset` text,
	`status` text NOT NULL,
	`error` text,
	`attempts` integer DEFAULT 0 NOT NULL,
	`retry_at` text,
	`proposal` text
);
--> statement-breakpoint
CREATE TABLE `device_mirrors` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`device_id` text NOT NULL,
	`install_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `device_mirrors_by_item` ON `device_mirrors` (`device_id`);--> statement-breakpoint
CREATE TABLE `device_outbox` (
	`id` integer PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`record_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `device_outbox_by_record` ON `device_outbox` (`record_id`);--> statement-breakpoint
CREATE TABLE `device_targets` (
	`id` text PRIMARY KEY NOT NULL,
	`target_id` text NOT NULL,
	`install_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`start_at` text NOT NULL,
	`end_at` text NOT NULL,
	`all_day` integer NOT NULL,
	`reminder_minutes_before` integer,
	`sync_to_device` integer DEFAULT false NOT NULL,
	`device_event_id` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `events_by_end` ON `events` (`end_at`,`start_at`);--> statement-breakpoint
CREATE TABLE `facts` (
	`id` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `habit_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`habit_id` text NOT NULL,
	`date` text NOT NULL,
	`value` integer NOT NULL,
	FOREIGN KEY (`habit_id`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `habit_logs_by_habit` ON `habit_logs` (`habit_id`,`date`);--> statement-breakpoint
CREATE TABLE `habits` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`target` integer NOT NULL,
	`unit` text,
	`weekdays` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`created_on` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`text` text NOT NULL,
	`search_text` text NOT NULL,
	`created_at` text NOT NULL,
	`source_capture_id` text
);
--> statement-breakpoint
CREATE INDEX `journal_entries_by_time` ON `journal_entries` (`created_at`);--> statement-breakpoint
CREATE INDEX `journal_entries_by_kind` ON `journal_entries` (`kind`,`created_at`);--> statement-breakpoint
CREATE TABLE `mood_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`level` integer NOT NULL,
	`tags` text NOT NULL,
	`note` text,
	`support_text` text,
	`logged_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `mood_logs_by_time` ON `mood_logs` (`logged_at`);--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`direction` text NOT NULL,
	`is_default` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `money_goals` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`target_minor` integer NOT NULL,
	`saved_minor` integer DEFAULT 0 NOT NULL,
	`currency` text NOT NULL,
	`deadline` text
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`direction` text NOT NULL,
	`category` text NOT NULL,
	`date` text NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `transactions_by_date` ON `transactions` (`date`);--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`why` text,
	`target_day` text,
	`achieved_at` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plan_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`day` text NOT NULL,
	`task_id` text NOT NULL,
	`position` real NOT NULL,
	`outcome` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plan_entries_by_day` ON `plan_entries` (`day`,`task_id`);--> statement-breakpoint
CREATE INDEX `plan_entries_by_task` ON `plan_entries` (`task_id`,`outcome`,`day`);--> statement-breakpoint
CREATE INDEX `plan_entries_waiting` ON `plan_entries` (`day`,`position`) WHERE outcome is null;--> statement-breakpoint
CREATE TABLE `task_lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`list_id` text NOT NULL,
	`title` text NOT NULL,
	`notes` text,
	`search_text` text NOT NULL,
	`due_at` text,
	`reminder_minutes_before` integer,
	`snoozed_until` text,
	`repeat` text,
	`successor_id` text,
	`done` integer DEFAULT false NOT NULL,
	`done_at` text,
	`parent_id` text,
	`goal_id` text,
	`sync_to_device` integer DEFAULT false NOT NULL,
	`device_reminder_id` text,
	`sort_order` real NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	FOREIGN KEY (`list_id`) REFERENCES `task_lists`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`parent_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`goal_id`) REFERENCES `goals`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `tasks_by_list` ON `tasks` (`list_id`,`done`,`deleted_at`,`parent_id`,`sort_order`);--> statement-breakpoint
CREATE INDEX `tasks_by_due` ON `tasks` (`done`,`deleted_at`,`due_at`,`reminder_minutes_before`);--> statement-breakpoint
CREATE INDEX `tasks_by_done` ON `tasks` (`done`,`deleted_at`,`done_at`,`search_text`);--> statement-breakpoint
CREATE INDEX `tasks_by_parent` ON `tasks` (`parent_id`,`deleted_at`,`done`) WHERE parent_id is not null;--> statement-breakpoint
CREATE INDEX `tasks_by_goal` ON `tasks` (`goal_id`,`deleted_at`,`done`,`done_at`) WHERE goal_id is not null;--> statement-breakpoint
CREATE INDEX `tasks_by_snooze` ON `tasks` (`snoozed_until`) WHERE snoozed_until is not null;--> statement-breakpoint
CREATE INDEX `tasks_in_trash` ON `tasks` (`deleted_at`) WHERE deleted_at is not null;