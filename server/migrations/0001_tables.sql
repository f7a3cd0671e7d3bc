CREATE TYPE "public"."alert_channel" AS ENUM('push', 'email', 'both');--> statement-breakpoint
CREATE TYPE "public"."application_status" AS ENUM('applied', 'viewed', 'shortlisted', 'interview', 'offered', 'rejected', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('seeker', 'recruiter', 'admin');--> statement-breakpoint
CREATE TYPE "public"."job_domain" AS ENUM('software', 'frontend', 'backend', 'fullStack', 'mobile', 'qa', 'devOps', 'dataAnalytics', 'businessAnalytics', 'dataScience', 'uiUx', 'productManagement', 'itSecurity', 'blockchain', 'arVr', 'iot');--> statement-breakpoint
CREATE TYPE "public"."company_size" AS ENUM('1-10', '11-50', '51-200', '201-1000', '1001-5000', '5001+');--> statement-breakpoint
CREATE TYPE "public"."job_status" AS ENUM('draft', 'open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."moderation_action_kind" AS ENUM('grantPremium', 'revokePremium', 'suspendCompany', 'restoreCompany', 'removeJob', 'restoreJob', 'dismissReports');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('asksForMoney', 'fake', 'offensive', 'alreadyFilled', 'other');--> statement-breakpoint
CREATE TYPE "public"."delivery_channel" AS ENUM('push', 'email');--> statement-breakpoint
CREATE TYPE "public"."delivery_status" AS ENUM('pending', 'sent', 'unsent', 'skipped');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('newJob', 'status', 'digest');--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seeker_id" uuid NOT NULL,
	"channel" "alert_channel" DEFAULT 'both' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"keyword" text,
	"company_name" text,
	"cities" text[] DEFAULT '{}' NOT NULL,
	"remote" boolean DEFAULT false NOT NULL,
	"domains" "job_domain"[] DEFAULT '{}' NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"min_exp_years" integer,
	"max_exp_years" integer,
	"min_salary_lpa" numeric(5, 2),
	"text_query" "tsquery",
	"skill_ids" integer[]
);
--> statement-breakpoint
CREATE TABLE "application_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "application_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"application_id" uuid NOT NULL,
	"status" "application_status" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"message" text
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"seeker_id" uuid,
	"status" "application_status" NOT NULL,
	"match_score" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	"responded_at" timestamp (3) with time zone,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_code_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subject_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "user_role",
	"status_pushes" boolean DEFAULT true NOT NULL,
	"alert_pushes" boolean DEFAULT true NOT NULL,
	"alert_emails" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "skills" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "skills_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"key" text NOT NULL,
	"open_job_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "skills_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_user_id" uuid,
	"name" text NOT NULL,
	"logo_key" text,
	"website" text,
	"size" "company_size" NOT NULL,
	"premium" boolean DEFAULT false NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "companies_owner_user_id_unique" UNIQUE("owner_user_id")
);
--> statement-breakpoint
CREATE TABLE "job_skills" (
	"job_id" uuid NOT NULL,
	"skill_id" integer NOT NULL,
	"max_skill_points" integer NOT NULL,
	"min_exp_years" integer NOT NULL,
	"max_exp_years" integer NOT NULL,
	"job_skill_ids" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"term" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"status" "job_status" NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"domain" "job_domain" NOT NULL,
	"remote" boolean NOT NULL,
	"min_exp_years" integer NOT NULL,
	"max_exp_years" integer NOT NULL,
	"applicant_count" integer DEFAULT 0 NOT NULL,
	"open_report_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"posted_at" timestamp (3) with time zone,
	"alerts_matched_at" timestamp (3) with time zone,
	"skill_ids" integer[] NOT NULL,
	"cities" text[] NOT NULL,
	"salary_min_lpa" numeric(5, 2),
	"salary_max_lpa" numeric(5, 2),
	"title" text NOT NULL,
	"skills" text[] NOT NULL,
	"removal_reason" text,
	"idempotency_key" text,
	"description" text NOT NULL,
	"search_vector" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_jobs" (
	"seeker_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_jobs_seeker_id_job_id_pk" PRIMARY KEY("seeker_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"seeker_id" uuid PRIMARY KEY NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"cancelled" boolean NOT NULL,
	"store_receipt_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "redeemed_receipts" (
	"store_receipt_id" text PRIMARY KEY NOT NULL,
	"seeker_id" uuid,
	"redeemed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" "report_reason" NOT NULL,
	"details" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "moderation_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" "moderation_action_kind" NOT NULL,
	"admin_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"job_id" uuid,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"notification_id" uuid NOT NULL,
	"channel" "delivery_channel" NOT NULL,
	"status" "delivery_status" DEFAULT 'pending' NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"delivered_session_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"push_token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_session_id_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"job_id" uuid,
	"application_id" uuid,
	"application_status" "application_status",
	"digest_date" date,
	"digest_job_ids" uuid[] DEFAULT '{}' NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_views" (
	"seeker_id" uuid NOT NULL,
	"viewed_on" date NOT NULL,
	"company_id" uuid NOT NULL,
	CONSTRAINT "profile_views_seeker_id_viewed_on_company_id_pk" PRIMARY KEY("seeker_id","viewed_on","company_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"photo_key" text,
	"current_city" text DEFAULT '' NOT NULL,
	"phone_number" text,
	"portfolio_url" text,
	"is_fresher" boolean DEFAULT false NOT NULL,
	"experience_months" integer DEFAULT 0 NOT NULL,
	"current_role" text,
	"current_company" text,
	"notice_period_days" integer,
	"degree" text,
	"college" text,
	"graduation_year" integer,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"skill_ids" integer[] DEFAULT '{}' NOT NULL,
	"preferred_cities" text[] DEFAULT '{}' NOT NULL,
	"remote_ok" boolean DEFAULT false NOT NULL,
	"domains" "job_domain"[] DEFAULT '{}' NOT NULL,
	"expected_salary_lpa" numeric(5, 2),
	"resume_key" text,
	"resume_file_name" text,
	"resume_uploaded_at" timestamp (3) with time zone,
	"resume_skills" text[],
	"onboarding_step" integer DEFAULT 1 NOT NULL,
	"onboarding_completed_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_events" ADD CONSTRAINT "application_events_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_skills" ADD CONSTRAINT "job_skills_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_jobs" ADD CONSTRAINT "saved_jobs_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_jobs" ADD CONSTRAINT "saved_jobs_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redeemed_receipts" ADD CONSTRAINT "redeemed_receipts_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_reports" ADD CONSTRAINT "job_reports_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_reports" ADD CONSTRAINT "job_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_views" ADD CONSTRAINT "profile_views_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_views" ADD CONSTRAINT "profile_views_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_seeker_id_index" ON "alerts" USING btree ("seeker_id");--> statement-breakpoint
CREATE INDEX "application_events_application_id_index" ON "application_events" USING btree ("application_id");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_seeker_id_job_id_index" ON "applications" USING btree ("seeker_id","job_id");--> statement-breakpoint
CREATE INDEX "applications_seeker_id_created_at_id_index" ON "applications" USING btree ("seeker_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_job_id_match_score_created_at_id_index" ON "applications" USING btree ("job_id","match_score" DESC NULLS FIRST,"created_at","id");--> statement-breakpoint
CREATE INDEX "applications_job_id_status_index" ON "applications" USING btree ("job_id","status");--> statement-breakpoint
CREATE INDEX "applications_company_id_created_at_responded_at_index" ON "applications" USING btree ("company_id","created_at","responded_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_code_requests_subject_hash_expires_at_index" ON "sign_in_code_requests" USING btree ("subject_hash","expires_at");--> statement-breakpoint
CREATE INDEX "companies_created_at_id_index" ON "companies" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "companies_suspended_index" ON "companies" USING btree ("id") WHERE "companies"."suspended";--> statement-breakpoint
CREATE INDEX "job_skills_job_id_index" ON "job_skills" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "job_skills_bound_index" ON "job_skills" USING btree ("skill_id","max_skill_points","job_id","min_exp_years","max_exp_years","job_skill_ids");--> statement-breakpoint
CREATE INDEX "search_terms_term_index" ON "search_terms" USING gist ("term" gist_trgm_ops);--> statement-breakpoint
CREATE INDEX "jobs_company_index" ON "jobs" USING btree ("company_id","id","status","removed","open_report_count");--> statement-breakpoint
CREATE INDEX "jobs_idempotency_key_index" ON "jobs" USING btree ("idempotency_key");--> statement-breakpoint
CREATE INDEX "jobs_newest_index" ON "jobs" USING btree ("posted_at","id") WHERE "jobs"."status" = 'open' and not "jobs"."removed";--> statement-breakpoint
CREATE INDEX "jobs_domain_index" ON "jobs" USING btree ("domain") WHERE "jobs"."status" = 'open' and not "jobs"."removed";--> statement-breakpoint
CREATE INDEX "jobs_skill_count_index" ON "jobs" USING btree (cardinality("skill_ids"));--> statement-breakpoint
CREATE INDEX "jobs_cities_index" ON "jobs" USING gin ("cities") WITH (fastupdate=false) WHERE "jobs"."status" = 'open' and not "jobs"."removed";--> statement-breakpoint
CREATE INDEX "jobs_skill_ids_index" ON "jobs" USING gin ("skill_ids" gin__int_ops) WITH (fastupdate=false) WHERE "jobs"."status" = 'open' and not "jobs"."removed";--> statement-breakpoint
CREATE INDEX "jobs_search_vector_index" ON "jobs" USING gin ("search_vector") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "jobs_review_index" ON "jobs" USING btree ("open_report_count","posted_at","id");--> statement-breakpoint
CREATE INDEX "jobs_pending_alerts_index" ON "jobs" USING btree ("posted_at") WHERE "jobs"."alerts_matched_at" is null;--> statement-breakpoint
CREATE INDEX "redeemed_receipts_seeker_id_index" ON "redeemed_receipts" USING btree ("seeker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "job_reports_job_id_reporter_id_index" ON "job_reports" USING btree ("job_id","reporter_id");--> statement-breakpoint
CREATE INDEX "job_reports_reporter_id_index" ON "job_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_company_id_index" ON "moderation_actions" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_job_id_index" ON "moderation_actions" USING btree ("job_id");--> statement-breakpoint
CREATE UNIQUE INDEX "deliveries_notification_id_channel_index" ON "deliveries" USING btree ("notification_id","channel");--> statement-breakpoint
CREATE INDEX "notifications_user_id_sent_at_id_index" ON "notifications" USING btree ("user_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "notifications_job_id_index" ON "notifications" USING btree ("job_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_new_job_index" ON "notifications" USING btree ("user_id","job_id") WHERE "notifications"."kind" = 'newJob';--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_digest_index" ON "notifications" USING btree ("user_id","digest_date") WHERE "notifications"."kind" = 'digest';