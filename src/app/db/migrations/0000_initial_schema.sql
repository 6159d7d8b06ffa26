CREATE TABLE `bank` (
	`id` integer PRIMARY KEY NOT NULL,
	`balance` integer DEFAULT 0 NOT NULL,
	CONSTRAINT "bank_single_row" CHECK("bank"."id" = 1),
	CONSTRAINT "bank_balance" CHECK("bank"."balance" between 0 and 120)
);
--> statement-breakpoint
CREATE TABLE `ledger_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`delta` integer NOT NULL,
	`reason` text NOT NULL,
	`ref_id` text NOT NULL,
	`earned_minutes` integer DEFAULT 0 NOT NULL,
	`monitor_id` text,
	`minute_index` integer,
	CONSTRAINT "ledger_entries_reason" CHECK("ledger_entries"."reason" in ('mission', 'challenge_bonus', 'spend', 'cap_trim')),
	CONSTRAINT "ledger_entries_delta" CHECK(case "ledger_entries"."reason" when 'spend' then "ledger_entries"."delta" = -1 when 'cap_trim' then "ledger_entries"."delta" < 0 else "ledger_entries"."delta" > 0 end),
	CONSTRAINT "ledger_entries_spend_key" CHECK(("ledger_entries"."reason" = 'spend') = ("ledger_entries"."monitor_id" is not null and "ledger_entries"."minute_index" is not null)),
	CONSTRAINT "ledger_entries_earned_minutes" CHECK("ledger_entries"."earned_minutes" between 0 and max("ledger_entries"."delta", 0))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `ledger_entries_one_charge` ON `ledger_entries` (`monitor_id`,`minute_index`);--> statement-breakpoint
CREATE UNIQUE INDEX `ledger_entries_one_credit` ON `ledger_entries` (`ref_id`,`reason`) WHERE "ledger_entries"."reason" <> 'spend';--> statement-breakpoint
CREATE INDEX `ledger_entries_except_spend` ON `ledger_entries` (`id`) WHERE "ledger_entries"."reason" <> 'spend';--> statement-breakpoint
CREATE INDEX `ledger_entries_with_earned_minutes` ON `ledger_entries` (`id`) WHERE "ledger_entries"."earned_minutes" > 0;--> statement-breakpoint
CREATE INDEX `ledger_entries_by_time` ON `ledger_entries` (`at`,`reason`,`delta`);--> statement-breakpoint
CREATE TABLE `spend_sessions` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`started_at` integer NOT NULL,
	`expires_at` integer NOT NULL,
	`ended_at` integer,
	`start_balance` integer NOT NULL,
	`minutes_used` integer NOT NULL,
	`end_reason` text,
	`last_entry_id` integer,
	FOREIGN KEY (`last_entry_id`) REFERENCES `ledger_entries`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "spend_sessions_start_balance" CHECK("spend_sessions"."start_balance" between 1 and 120),
	CONSTRAINT "spend_sessions_minutes_used" CHECK("spend_sessions"."minutes_used" >= 0),
	CONSTRAINT "spend_sessions_end_reason" CHECK("spend_sessions"."end_reason" in ('zero', 'manual', 'expired_day', 'interrupted')),
	CONSTRAINT "spend_sessions_ended" CHECK(("spend_sessions"."ended_at" is null) = ("spend_sessions"."end_reason" is null)),
	CONSTRAINT "spend_sessions_ended_at" CHECK("spend_sessions"."ended_at" between "spend_sessions"."started_at" and "spend_sessions"."expires_at")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `spend_sessions_id_unique` ON `spend_sessions` (`id`);--> statement-breakpoint
CREATE INDEX `spend_sessions_by_last_entry` ON `spend_sessions` (`last_entry_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `spend_sessions_one_open` ON `spend_sessions` (("ended_at" is null)) WHERE "spend_sessions"."ended_at" is null;--> statement-breakpoint
CREATE TABLE `challenge_enrollments` (
	`id` text PRIMARY KEY NOT NULL,
	`challenge_id` text NOT NULL,
	`joined_at` integer NOT NULL,
	`deadline` integer NOT NULL,
	`progress` integer NOT NULL,
	`status` text NOT NULL,
	`ended_at` integer,
	`minutes_awarded` integer NOT NULL,
	CONSTRAINT "challenge_enrollments_status" CHECK("challenge_enrollments"."status" in ('active', 'completed', 'failed')),
	CONSTRAINT "challenge_enrollments_ended" CHECK(("challenge_enrollments"."status" = 'active') = ("challenge_enrollments"."ended_at" is null)),
	CONSTRAINT "challenge_enrollments_deadline" CHECK("challenge_enrollments"."deadline" > "challenge_enrollments"."joined_at"),
	CONSTRAINT "challenge_enrollments_progress" CHECK("challenge_enrollments"."progress" >= 0)
);
--> statement-breakpoint
CREATE INDEX `challenge_enrollments_by_ended_at` ON `challenge_enrollments` (`ended_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `challenge_enrollments_one_active` ON `challenge_enrollments` (`challenge_id`) WHERE "challenge_enrollments"."status" = 'active';--> statement-breakpoint
CREATE TABLE `mission_runs` (
	`id` text PRIMARY KEY NOT NULL,
	`mission_id` text NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`type` text NOT NULL,
	`target_seconds` integer,
	`target_reps` integer,
	`reward_minutes` integer NOT NULL,
	`instructions` text,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`latest_device_time` integer NOT NULL,
	`status` text NOT NULL,
	`reps_done` integer,
	`active_seconds` integer NOT NULL,
	`minutes_awarded` integer NOT NULL,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "mission_runs_name" CHECK(length("mission_runs"."name") between 1 and 40),
	CONSTRAINT "mission_runs_category" CHECK("mission_runs"."category" in ('movement', 'reset', 'body')),
	CONSTRAINT "mission_runs_type" CHECK("mission_runs"."type" in ('timed', 'reps')),
	CONSTRAINT "mission_runs_timed" CHECK(("mission_runs"."type" = 'timed') = ("mission_runs"."target_seconds" is not null)),
	CONSTRAINT "mission_runs_reps" CHECK(("mission_runs"."type" = 'reps') = ("mission_runs"."target_reps" is not null)),
	CONSTRAINT "mission_runs_target_seconds" CHECK("mission_runs"."target_seconds" between 30 and 1800),
	CONSTRAINT "mission_runs_target_reps" CHECK("mission_runs"."target_reps" between 1 and 200),
	CONSTRAINT "mission_runs_reward" CHECK("mission_runs"."reward_minutes" between 1 and 30),
	CONSTRAINT "mission_runs_status" CHECK("mission_runs"."status" in ('running', 'completed', 'abandoned')),
	CONSTRAINT "mission_runs_ended" CHECK(("mission_runs"."status" = 'running') = ("mission_runs"."ended_at" is null)),
	CONSTRAINT "mission_runs_progress" CHECK("mission_runs"."active_seconds" >= 0 and "mission_runs"."reps_done" >= 0),
	CONSTRAINT "mission_runs_awarded" CHECK("mission_runs"."minutes_awarded" between 0 and "mission_runs"."reward_minutes")
);
--> statement-breakpoint
CREATE INDEX `mission_runs_by_status` ON `mission_runs` (`status`,`ended_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `mission_runs_one_running` ON `mission_runs` (`status`) WHERE "mission_runs"."status" = 'running';--> statement-breakpoint
CREATE TABLE `missions` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`type` text NOT NULL,
	`target_seconds` integer,
	`target_reps` integer,
	`reward_minutes` integer NOT NULL,
	`instructions` text,
	`template_id` text,
	`template_mission_id` text,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`last_run_at` integer,
	CONSTRAINT "missions_name" CHECK(length("missions"."name") between 1 and 40),
	CONSTRAINT "missions_category" CHECK("missions"."category" in ('movement', 'reset', 'body')),
	CONSTRAINT "missions_type" CHECK("missions"."type" in ('timed', 'reps')),
	CONSTRAINT "missions_timed" CHECK(("missions"."type" = 'timed') = ("missions"."target_seconds" is not null)),
	CONSTRAINT "missions_reps" CHECK(("missions"."type" = 'reps') = ("missions"."target_reps" is not null)),
	CONSTRAINT "missions_target_seconds" CHECK("missions"."target_seconds" between 30 and 1800),
	CONSTRAINT "missions_target_reps" CHECK("missions"."target_reps" between 1 and 200),
	CONSTRAINT "missions_reward" CHECK("missions"."reward_minutes" between 1 and 30)
);
--> statement-breakpoint
CREATE INDEX `missions_by_deleted_at` ON `missions` (`deleted_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `missions_one_template_copy` ON `missions` (`template_mission_id`) WHERE "missions"."deleted_at" is null;--> statement-breakpoint
CREATE TABLE `streak_days` (
	`day_number` integer PRIMARY KEY NOT NULL,
	`first_day_number` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`premium` integer NOT NULL,
	`product_id` text,
	`expires_at` integer,
	`checked_at` integer NOT NULL,
	CONSTRAINT "entitlement_single_row" CHECK("entitlement"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE `pending_receipts` (
	`store` text NOT NULL,
	`receipt` text NOT NULL,
	PRIMARY KEY(`store`, `receipt`),
	CONSTRAINT "pending_receipts_store" CHECK("pending_receipts"."store" in ('app_store', 'google_play'))
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`blocking_authorized` integer DEFAULT false NOT NULL,
	`blocker_failure` text,
	`selection_data` text,
	`app_count` integer DEFAULT 0 NOT NULL,
	`category_count` integer DEFAULT 0 NOT NULL,
	`web_domain_count` integer DEFAULT 0 NOT NULL,
	`selection_count` integer GENERATED ALWAYS AS (app_count + category_count + web_domain_count) VIRTUAL NOT NULL,
	`daily_earn_cap` integer DEFAULT 90 NOT NULL,
	`bank_cap` integer DEFAULT 120 NOT NULL,
	`notifications_on` integer DEFAULT true NOT NULL,
	`onboarding_step` text DEFAULT 'intro' NOT NULL,
	`onboarding_done` integer DEFAULT false NOT NULL,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_blocker_failure" CHECK("settings"."blocker_failure" in ('unavailable', 'enforcementFailed')),
	CONSTRAINT "settings_selection" CHECK(("settings"."selection_data" is null) = ("settings"."selection_count" = 0)),
	CONSTRAINT "settings_daily_earn_cap" CHECK("settings"."daily_earn_cap" between 10 and 240),
	CONSTRAINT "settings_bank_cap" CHECK("settings"."bank_cap" = 120),
	CONSTRAINT "settings_onboarding_step" CHECK("settings"."onboarding_step" in ('intro', 'authorization', 'selection', 'templates'))
);
