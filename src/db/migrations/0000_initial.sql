CREATE TABLE `absences` (
	`id` text PRIMARY KEY NOT NULL,
	`attendance_id` text NOT NULL,
	`student_id` text NOT NULL,
	`state` text NOT NULL,
	`makeup_session_id` text,
	FOREIGN KEY (`attendance_id`) REFERENCES `attendances`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`makeup_session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "absences_state" CHECK("absences"."state" = 'open' or "absences"."state" = 'scheduled' or "absences"."state" = 'completed' or "absences"."state" = 'waived'),
	CONSTRAINT "absences_makeup" CHECK("absences"."state" = 'waived' or ("absences"."state" = 'open') = ("absences"."makeup_session_id" is null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `absences_attendance` ON `absences` (`attendance_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `absences_makeup_student` ON `absences` (`makeup_session_id`,`student_id`);--> statement-breakpoint
CREATE INDEX `absences_student` ON `absences` (`student_id`);--> statement-breakpoint
CREATE INDEX `absences_state_index` ON `absences` (`state`);--> statement-breakpoint
CREATE TABLE `attendances` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`student_id` text NOT NULL,
	`mark` text NOT NULL,
	`billing_source` text,
	`student_package_id` text,
	`invoice_line_id` text,
	`missed_session_id` text,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`student_package_id`) REFERENCES `student_packages`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`invoice_line_id`) REFERENCES `invoice_lines`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`missed_session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "attendances_mark" CHECK("attendances"."mark" = 'present' or "attendances"."mark" = 'late' or "attendances"."mark" = 'absent_excused' or "attendances"."mark" = 'absent_unexcused'),
	CONSTRAINT "attendances_billing_source" CHECK("attendances"."billing_source" = 'package' or "attendances"."billing_source" = 'invoice_line' or "attendances"."billing_source" = 'monthly_fee' or "attendances"."billing_source" = 'waiver'),
	CONSTRAINT "attendances_billable" CHECK(("attendances"."mark" = 'absent_excused') = ("attendances"."billing_source" is null)),
	CONSTRAINT "attendances_package_source" CHECK(("attendances"."billing_source" is 'package') = ("attendances"."student_package_id" is not null)),
	CONSTRAINT "attendances_line_source" CHECK(("attendances"."billing_source" is 'invoice_line') = ("attendances"."invoice_line_id" is not null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `attendances_session_student` ON `attendances` (`session_id`,`student_id`);--> statement-breakpoint
CREATE INDEX `attendances_session_mark` ON `attendances` (`session_id`,`mark`);--> statement-breakpoint
CREATE INDEX `attendances_student` ON `attendances` (`student_id`);--> statement-breakpoint
CREATE INDEX `attendances_package` ON `attendances` (`student_package_id`) WHERE "attendances"."student_package_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX `attendances_invoice_line` ON `attendances` (`invoice_line_id`) WHERE "attendances"."invoice_line_id" is not null;--> statement-breakpoint
CREATE INDEX `attendances_missed_session` ON `attendances` (`missed_session_id`) WHERE "attendances"."missed_session_id" is not null;--> statement-breakpoint
CREATE TABLE `classes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`subject` text DEFAULT '' NOT NULL,
	`color` text NOT NULL,
	`teacher_id` text,
	`duration_minutes` integer NOT NULL,
	`price_per_session` integer NOT NULL,
	`location` text DEFAULT '' NOT NULL,
	`weekdays` text NOT NULL,
	`start_time` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`last_generated_date` text NOT NULL,
	`is_archived` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`teacher_id`) REFERENCES `teachers`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "classes_name" CHECK("classes"."name" <> ''),
	CONSTRAINT "classes_dates" CHECK("classes"."end_date" >= "classes"."start_date"),
	CONSTRAINT "classes_duration" CHECK("classes"."duration_minutes" between 15 and 480),
	CONSTRAINT "classes_price" CHECK("classes"."price_per_session" between 0 and 9999999999000)
);
--> statement-breakpoint
CREATE INDEX `classes_teacher` ON `classes` (`teacher_id`);--> statement-breakpoint
CREATE TABLE `day_off_classes` (
	`day_off_id` text NOT NULL,
	`class_id` text NOT NULL,
	PRIMARY KEY(`day_off_id`, `class_id`),
	FOREIGN KEY (`day_off_id`) REFERENCES `days_off`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`class_id`) REFERENCES `classes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `days_off` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`is_class_limited` integer DEFAULT false NOT NULL,
	CONSTRAINT "days_off_dates" CHECK("days_off"."end_date" >= "days_off"."start_date")
);
--> statement-breakpoint
CREATE TABLE `enrollments` (
	`id` text PRIMARY KEY NOT NULL,
	`class_id` text NOT NULL,
	`student_id` text NOT NULL,
	`join_date` text NOT NULL,
	`end_date` text,
	FOREIGN KEY (`class_id`) REFERENCES `classes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "enrollments_dates" CHECK("enrollments"."end_date" >= "enrollments"."join_date")
);
--> statement-breakpoint
CREATE INDEX `enrollments_class` ON `enrollments` (`class_id`);--> statement-breakpoint
CREATE INDEX `enrollments_student` ON `enrollments` (`student_id`);--> statement-breakpoint
CREATE TABLE `student_rates` (
	`id` text PRIMARY KEY NOT NULL,
	`class_id` text NOT NULL,
	`student_id` text NOT NULL,
	`start_date` text NOT NULL,
	`session_price` integer,
	`monthly_fee` integer,
	FOREIGN KEY (`class_id`) REFERENCES `classes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "student_rates_mode" CHECK("student_rates"."session_price" is null or "student_rates"."monthly_fee" is null),
	CONSTRAINT "student_rates_session_price" CHECK("student_rates"."session_price" between 0 and 9999999999000),
	CONSTRAINT "student_rates_monthly_fee" CHECK("student_rates"."monthly_fee" between 0 and 9999999999000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `student_rates_start` ON `student_rates` (`student_id`,`class_id`,`start_date`);--> statement-breakpoint
CREATE INDEX `student_rates_class` ON `student_rates` (`class_id`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`amount` integer NOT NULL,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`receipt_file_name` text,
	`created_at` text NOT NULL,
	CONSTRAINT "expenses_amount" CHECK("expenses"."amount" between 0 and 9999999999000)
);
--> statement-breakpoint
CREATE INDEX `expenses_date` ON `expenses` (`date`,`amount`);--> statement-breakpoint
CREATE TABLE `teacher_payouts` (
	`id` text PRIMARY KEY NOT NULL,
	`teacher_id` text NOT NULL,
	`month` text NOT NULL,
	`expense_id` text NOT NULL,
	FOREIGN KEY (`teacher_id`) REFERENCES `teachers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `teacher_payouts_month` ON `teacher_payouts` (`teacher_id`,`month`);--> statement-breakpoint
CREATE UNIQUE INDEX `teacher_payouts_expense` ON `teacher_payouts` (`expense_id`);--> statement-breakpoint
CREATE TABLE `invoice_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`invoice_id` text NOT NULL,
	`position` integer NOT NULL,
	`kind` text NOT NULL,
	`ref_id` text,
	`description` text NOT NULL,
	`quantity` integer NOT NULL,
	`unit_price` integer NOT NULL,
	`session_count` integer,
	`template_id` text,
	`class_id` text,
	`service_date` text,
	FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`template_id`) REFERENCES `package_templates`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`class_id`) REFERENCES `classes`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "invoice_lines_kind" CHECK("invoice_lines"."kind" = 'package' or "invoice_lines"."kind" = 'prepaid_session' or "invoice_lines"."kind" = 'session' or "invoice_lines"."kind" = 'monthly_fee' or "invoice_lines"."kind" = 'custom'),
	CONSTRAINT "invoice_lines_quantity" CHECK("invoice_lines"."quantity" between 1 and 999),
	CONSTRAINT "invoice_lines_unit_price" CHECK("invoice_lines"."unit_price" between 0 and 9999999999000)
);
--> statement-breakpoint
CREATE INDEX `invoice_lines_invoice` ON `invoice_lines` (`invoice_id`,`position`);--> statement-breakpoint
CREATE INDEX `invoice_lines_class` ON `invoice_lines` (`class_id`) WHERE "invoice_lines"."class_id" is not null;--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`number` text,
	`student_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`status` text DEFAULT 'draft' NOT NULL,
	`issue_date` text,
	`due_date` text,
	`discount_amount` integer DEFAULT 0 NOT NULL,
	`total_amount` integer DEFAULT 0 NOT NULL,
	`paid_amount` integer DEFAULT 0 NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`billed_student_name` text DEFAULT '' NOT NULL,
	`billed_guardian_name` text DEFAULT '' NOT NULL,
	`replaced_invoice_id` text,
	`billing_month` text,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`replaced_invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "invoices_status" CHECK("invoices"."status" = 'draft' or "invoices"."status" = 'issued' or "invoices"."status" = 'partially_paid' or "invoices"."status" = 'paid' or "invoices"."status" = 'void'),
	CONSTRAINT "invoices_dates" CHECK("invoices"."due_date" >= "invoices"."issue_date"),
	CONSTRAINT "invoices_issued" CHECK("invoices"."status" = 'draft' or ("invoices"."number" is not null and "invoices"."issue_date" is not null and "invoices"."due_date" is not null)),
	CONSTRAINT "invoices_paid" CHECK("invoices"."paid_amount" between 0 and "invoices"."total_amount"),
	CONSTRAINT "invoices_discount" CHECK("invoices"."discount_amount" between 0 and 9999999999000),
	CONSTRAINT "invoices_total" CHECK("invoices"."total_amount" between 0 and 9999999999000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invoices_number` ON `invoices` (`number`);--> statement-breakpoint
CREATE INDEX `invoices_student` ON `invoices` (`student_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `invoices_issue_date` ON `invoices` (`issue_date`,`number`,`student_id`,`status`);--> statement-breakpoint
CREATE INDEX `invoices_status_issue_date` ON `invoices` (`status`,`issue_date`,`number`);--> statement-breakpoint
CREATE INDEX `invoices_billing_month` ON `invoices` (`billing_month`,`status`);--> statement-breakpoint
CREATE INDEX `invoices_replaced` ON `invoices` (`replaced_invoice_id`) WHERE "invoices"."replaced_invoice_id" is not null;--> statement-breakpoint
CREATE TABLE `monthly_fee_charges` (
	`id` text PRIMARY KEY NOT NULL,
	`class_id` text NOT NULL,
	`student_id` text NOT NULL,
	`month` text NOT NULL,
	`invoice_line_id` text,
	FOREIGN KEY (`class_id`) REFERENCES `classes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`invoice_line_id`) REFERENCES `invoice_lines`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `monthly_fee_charges_month` ON `monthly_fee_charges` (`student_id`,`class_id`,`month`);--> statement-breakpoint
CREATE INDEX `monthly_fee_charges_invoice_line` ON `monthly_fee_charges` (`invoice_line_id`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`invoice_id` text,
	`sequence` integer NOT NULL,
	`kind` text NOT NULL,
	`amount` integer NOT NULL,
	`date` text NOT NULL,
	`method` text NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "payments_kind" CHECK("payments"."kind" = 'payment' or "payments"."kind" = 'refund'),
	CONSTRAINT "payments_method" CHECK("payments"."method" = 'cash' or "payments"."method" = 'transfer' or "payments"."method" = 'qr' or "payments"."method" = 'other'),
	CONSTRAINT "payments_amount" CHECK("payments"."amount" between 1 and 9999999999000),
	CONSTRAINT "payments_refund" CHECK("payments"."kind" = 'payment' or "payments"."invoice_id" is null)
);
--> statement-breakpoint
CREATE INDEX `payments_student` ON `payments` (`student_id`,`date`);--> statement-breakpoint
CREATE INDEX `payments_invoice` ON `payments` (`invoice_id`);--> statement-breakpoint
CREATE INDEX `payments_date` ON `payments` (`date`,`kind`,`amount`);--> statement-breakpoint
CREATE UNIQUE INDEX `payments_sequence` ON `payments` (`sequence`);--> statement-breakpoint
CREATE TABLE `student_package_classes` (
	`student_package_id` text NOT NULL,
	`class_id` text NOT NULL,
	PRIMARY KEY(`student_package_id`, `class_id`),
	FOREIGN KEY (`student_package_id`) REFERENCES `student_packages`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`class_id`) REFERENCES `classes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `student_packages` (
	`id` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`kind` text NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`template_id` text,
	`invoice_line_id` text,
	`session_count` integer NOT NULL,
	`used_session_count` integer DEFAULT 0 NOT NULL,
	`price` integer NOT NULL,
	`purchase_date` text NOT NULL,
	`expiry_date` text,
	`is_class_limited` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`template_id`) REFERENCES `package_templates`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`invoice_line_id`) REFERENCES `invoice_lines`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "student_packages_kind" CHECK("student_packages"."kind" = 'package' or "student_packages"."kind" = 'prepaid_session' or "student_packages"."kind" = 'opening'),
	CONSTRAINT "student_packages_session_count" CHECK("student_packages"."session_count" between 1 and 200),
	CONSTRAINT "student_packages_usage" CHECK("student_packages"."used_session_count" between 0 and "student_packages"."session_count"),
	CONSTRAINT "student_packages_origin" CHECK(("student_packages"."kind" = 'opening') = ("student_packages"."invoice_line_id" is null)),
	CONSTRAINT "student_packages_price" CHECK("student_packages"."price" between 0 and 9999999999000)
);
--> statement-breakpoint
CREATE INDEX `student_packages_student` ON `student_packages` (`student_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `student_packages_unused` ON `student_packages` (`student_id`) WHERE "student_packages"."used_session_count" < "student_packages"."session_count";--> statement-breakpoint
CREATE INDEX `student_packages_invoice_line` ON `student_packages` (`invoice_line_id`);--> statement-breakpoint
CREATE TABLE `package_template_classes` (
	`template_id` text NOT NULL,
	`class_id` text NOT NULL,
	PRIMARY KEY(`template_id`, `class_id`),
	FOREIGN KEY (`template_id`) REFERENCES `package_templates`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`class_id`) REFERENCES `classes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `package_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`session_count` integer NOT NULL,
	`price` integer NOT NULL,
	`validity_days` integer,
	`is_class_limited` integer DEFAULT false NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	CONSTRAINT "package_templates_session_count" CHECK("package_templates"."session_count" between 1 and 200),
	CONSTRAINT "package_templates_validity" CHECK("package_templates"."validity_days" between 1 and 3650),
	CONSTRAINT "package_templates_price" CHECK("package_templates"."price" between 0 and 9999999999000)
);
--> statement-breakpoint
CREATE TABLE `families` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `students` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`guardian_name` text DEFAULT '' NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`email` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`search_text` text NOT NULL,
	`family_id` text,
	`opening_balance` integer DEFAULT 0 NOT NULL,
	`balance` integer DEFAULT 0 NOT NULL,
	`is_archived` integer DEFAULT false NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`is_package_alert_dismissed` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`family_id`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "students_name" CHECK("students"."name" <> ''),
	CONSTRAINT "students_opening_balance" CHECK("students"."opening_balance" between -9999999999000 and 9999999999000)
);
--> statement-breakpoint
CREATE INDEX `students_family` ON `students` (`family_id`);--> statement-breakpoint
CREATE TABLE `teachers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`email` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`pay_rate` integer,
	`pay_rate_unit` text DEFAULT 'hour' NOT NULL,
	`is_archived` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "teachers_name" CHECK("teachers"."name" <> ''),
	CONSTRAINT "teachers_pay_rate" CHECK("teachers"."pay_rate" between 0 and 9999999999000),
	CONSTRAINT "teachers_pay_rate_unit" CHECK("teachers"."pay_rate_unit" = 'hour' or "teachers"."pay_rate_unit" = 'session')
);
--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`body` text DEFAULT '' NOT NULL,
	`due_date` text,
	`due_time` text,
	`class_id` text,
	`student_id` text,
	`has_reminder` integer DEFAULT false NOT NULL,
	`is_done` integer DEFAULT false NOT NULL,
	`notification_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`class_id`) REFERENCES `classes`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "plans_due_time" CHECK("plans"."due_time" is null or "plans"."due_date" is not null)
);
--> statement-breakpoint
CREATE INDEX `plans_due` ON `plans` (`is_done`,`due_date`);--> statement-breakpoint
CREATE INDEX `plans_created` ON `plans` (`is_done`,`created_at`);--> statement-breakpoint
CREATE INDEX `plans_class` ON `plans` (`class_id`);--> statement-breakpoint
CREATE INDEX `plans_student` ON `plans` (`student_id`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` integer PRIMARY KEY NOT NULL,
	`business_name` text NOT NULL,
	`display_name` text DEFAULT '' NOT NULL,
	`currency` text NOT NULL,
	`logo_file_name` text,
	`payment_qr_file_name` text,
	`payment_qr_source` text DEFAULT 'image' NOT NULL,
	`bank_bin` text DEFAULT '' NOT NULL,
	`bank_account_number` text DEFAULT '' NOT NULL,
	`bank_account_name` text DEFAULT '' NOT NULL,
	`iban` text DEFAULT '' NOT NULL,
	`bic` text DEFAULT '' NOT NULL,
	`contact_details` text DEFAULT '' NOT NULL,
	`payment_details` text DEFAULT '' NOT NULL,
	`billing_policy` text DEFAULT '' NOT NULL,
	`diary_policy` text DEFAULT '' NOT NULL,
	`payment_term_days` integer DEFAULT 14 NOT NULL,
	`next_invoice_number` integer DEFAULT 1 NOT NULL,
	`reminder_lead_minutes` integer DEFAULT 30 NOT NULL,
	CONSTRAINT "profiles_single_row" CHECK("profiles"."id" between 1 and 1),
	CONSTRAINT "profiles_payment_qr_source" CHECK("profiles"."payment_qr_source" = 'image' or "profiles"."payment_qr_source" = 'generated'),
	CONSTRAINT "profiles_payment_term_days" CHECK("profiles"."payment_term_days" between 0 and 365),
	CONSTRAINT "profiles_next_invoice_number" CHECK("profiles"."next_invoice_number" between 1 and 999999999),
	CONSTRAINT "profiles_reminder_lead_minutes" CHECK("profiles"."reminder_lead_minutes" between 0 and 10080)
);
--> statement-breakpoint
CREATE TABLE `unexported_changes` (
	`id` integer PRIMARY KEY NOT NULL,
	`first_change_date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `session_students` (
	`session_id` text NOT NULL,
	`student_id` text NOT NULL,
	PRIMARY KEY(`session_id`, `student_id`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `session_students_student` ON `session_students` (`student_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`class_id` text,
	`title` text DEFAULT '' NOT NULL,
	`occurrence_date` text,
	`starts_at` text NOT NULL,
	`duration_minutes` integer NOT NULL,
	`price` integer NOT NULL,
	`teacher_id` text,
	`status` text DEFAULT 'scheduled' NOT NULL,
	`topic` text DEFAULT '' NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`homework` text DEFAULT '' NOT NULL,
	`is_makeup` integer DEFAULT false NOT NULL,
	`is_edited` integer DEFAULT false NOT NULL,
	`day_off_id` text,
	FOREIGN KEY (`class_id`) REFERENCES `classes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`teacher_id`) REFERENCES `teachers`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`day_off_id`) REFERENCES `days_off`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "sessions_status" CHECK("sessions"."status" = 'scheduled' or "sessions"."status" = 'done' or "sessions"."status" = 'cancelled'),
	CONSTRAINT "sessions_duration" CHECK("sessions"."duration_minutes" between 15 and 480),
	CONSTRAINT "sessions_price" CHECK("sessions"."price" between 0 and 9999999999000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_occurrence` ON `sessions` (`class_id`,`occurrence_date`);--> statement-breakpoint
CREATE INDEX `sessions_start` ON `sessions` (`starts_at`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_class_start` ON `sessions` (`class_id`,`starts_at`);--> statement-breakpoint
CREATE INDEX `sessions_scheduled_start` ON `sessions` (`starts_at`) WHERE "sessions"."status" = 'scheduled';--> statement-breakpoint
CREATE INDEX `sessions_teacher_start` ON `sessions` (`teacher_id`,`starts_at`,`id`,`duration_minutes`);--> statement-breakpoint
CREATE INDEX `sessions_day_off` ON `sessions` (`day_off_id`) WHERE "sessions"."day_off_id" is not null;