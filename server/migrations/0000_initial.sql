CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gin;--> statement-breakpoint
CREATE TYPE "public"."appraisal_status" AS ENUM('assigned', 'scheduled', 'visited', 'in_review', 'returned', 'approved', 'delivered');--> statement-breakpoint
CREATE TYPE "public"."document_type" AS ENUM('deed', 'tax_record', 'plan', 'id', 'other');--> statement-breakpoint
CREATE TYPE "public"."location_source" AS ENUM('gps', 'adjusted', 'manual');--> statement-breakpoint
CREATE TYPE "public"."media_entity" AS ENUM('photo', 'document');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('assigned', 'visit_reminder', 'returned', 'approved', 'status_changed', 'conflict', 'change_rejected');--> statement-breakpoint
CREATE TYPE "public"."photo_category" AS ENUM('facade', 'interior', 'kitchen', 'bathrooms', 'surroundings', 'other');--> statement-breakpoint
CREATE TYPE "public"."photo_origin" AS ENUM('camera', 'gallery');--> statement-breakpoint
CREATE TYPE "public"."property_type" AS ENUM('house', 'apartment', 'land', 'commercial', 'warehouse');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('appraiser', 'specialist', 'bank');--> statement-breakpoint
CREATE TYPE "public"."visit_status" AS ENUM('planned', 'done', 'cancelled');--> statement-breakpoint
CREATE TABLE "banks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"country_code" text NOT NULL,
	CONSTRAINT "banks_code_unique" UNIQUE("code"),
	CONSTRAINT "banks_country_code" CHECK ("banks"."country_code" ~ '^[A-Z]{2}$')
);
--> statement-breakpoint
CREATE TABLE "login_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_token_hash" text,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "login_sessions_token" UNIQUE("token_hash"),
	CONSTRAINT "login_sessions_previous_token" UNIQUE("previous_token_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" "user_role" NOT NULL,
	"bank_id" uuid,
	"locale" text NOT NULL,
	"license_number" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "users_auth_subject" UNIQUE("auth_subject"),
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_bank_matches_role" CHECK (("users"."role" = 'bank') = ("users"."bank_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"appraisal_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"doc_type" "document_type" NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"remote_key" uuid,
	"attached_at" timestamp(3) with time zone NOT NULL,
	"reviewed" boolean NOT NULL,
	"flagged" boolean NOT NULL,
	"review_note" text,
	"reviewed_by_name" text,
	"reviewed_at" timestamp(3) with time zone,
	CONSTRAINT "documents_appraisal_id_id_pk" PRIMARY KEY("appraisal_id","id"),
	CONSTRAINT "documents_file_stored" CHECK ("documents"."remote_key" is not null),
	CONSTRAINT "documents_one_review_status" CHECK (not ("documents"."reviewed" and "documents"."flagged"))
);
--> statement-breakpoint
CREATE TABLE "overwritten_fields" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "overwritten_fields_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"appraisal_id" uuid NOT NULL,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"appraisal_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"category" "photo_category" NOT NULL,
	"caption" text NOT NULL,
	"order" integer NOT NULL,
	"remote_key" uuid,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"taken_at" timestamp(3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"origin" "photo_origin" NOT NULL,
	CONSTRAINT "photos_appraisal_id_id_pk" PRIMARY KEY("appraisal_id","id"),
	CONSTRAINT "photos_file_stored" CHECK ("photos"."remote_key" is not null)
);
--> statement-breakpoint
CREATE TABLE "stage_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "stage_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"appraisal_id" uuid NOT NULL,
	"stage" "appraisal_status" NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"by_user_id" uuid,
	"by_user_name" text,
	"review_round" integer DEFAULT 0 NOT NULL,
	"comment" text
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"appraisal_id" uuid NOT NULL,
	"review_round" integer NOT NULL,
	"form_data" jsonb NOT NULL,
	"photo_ids" jsonb NOT NULL,
	"document_ids" jsonb NOT NULL,
	CONSTRAINT "submissions_appraisal_id_review_round_pk" PRIMARY KEY("appraisal_id","review_round")
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"appraisal_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"appraiser_id" uuid NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"duration_min" integer NOT NULL,
	"contact_note" text NOT NULL,
	"status" "visit_status" NOT NULL,
	CONSTRAINT "visits_appraisal_id_id_pk" PRIMARY KEY("appraisal_id","id"),
	CONSTRAINT "visits_duration_positive" CHECK ("visits"."duration_min" > 0)
);
--> statement-breakpoint
CREATE TABLE "appraisals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"bank_id" uuid NOT NULL,
	"appraiser_id" uuid NOT NULL,
	"specialist_id" uuid,
	"template_id" uuid NOT NULL,
	"property_type" "property_type" NOT NULL,
	"address" text NOT NULL,
	"locality" text,
	"region" text,
	"client_name" text NOT NULL,
	"client_phone" text,
	"client_tax_id" text,
	"loan_number" text,
	"due_date" date,
	"search_text" text NOT NULL,
	"status" "appraisal_status" DEFAULT 'assigned' NOT NULL,
	"status_changed_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"review_round" integer DEFAULT 0 NOT NULL,
	"return_comment" text,
	"form_data" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"main_photo_id" uuid,
	"main_photo_remote_key" uuid,
	"visit_starts_at" timestamp(3) with time zone,
	"lat" double precision,
	"lng" double precision,
	"gps_accuracy_m" double precision,
	"location_captured_at" timestamp(3) with time zone,
	"location_source" "location_source",
	"location_mocked" boolean,
	"concluded_value" numeric,
	"frozen_exchange_rate" jsonb,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"revision_id" bigint DEFAULT floor(random() * 1099511627776)::bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "appraisals_bank_code" UNIQUE("bank_id","code"),
	CONSTRAINT "appraisals_lat_range" CHECK ("appraisals"."lat" between -90 and 90),
	CONSTRAINT "appraisals_lng_range" CHECK ("appraisals"."lng" between -180 and 180),
	CONSTRAINT "appraisals_location_complete" CHECK (num_nulls("appraisals"."lat", "appraisals"."lng", "appraisals"."location_captured_at", "appraisals"."location_source") in (0, 4))
);
--> statement-breakpoint
CREATE TABLE "former_assignees" (
	"appraisal_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "former_assignees_appraisal_id_user_id_pk" PRIMARY KEY("appraisal_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "change_results" (
	"user_id" uuid NOT NULL,
	"change_id" text NOT NULL,
	"result" json NOT NULL,
	CONSTRAINT "change_results_user_id_change_id_pk" PRIMARY KEY("user_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "rejected_changes" (
	"user_id" uuid NOT NULL,
	"change_id" text NOT NULL,
	"appraisal_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"op" text NOT NULL,
	"payload" json,
	"code" text NOT NULL,
	"rejected_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "rejected_changes_user_id_change_id_pk" PRIMARY KEY("user_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "media_chunks" (
	"remote_key" uuid NOT NULL,
	"byte_offset" integer NOT NULL,
	"data" "bytea" NOT NULL,
	CONSTRAINT "media_chunks_remote_key_byte_offset_pk" PRIMARY KEY("remote_key","byte_offset")
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"remote_key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"appraisal_id" uuid NOT NULL,
	"entity" "media_entity" NOT NULL,
	"entity_id" uuid NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"mime_type" text NOT NULL,
	"total_bytes" integer NOT NULL,
	"received_bytes" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"completed_at" timestamp(3) with time zone,
	CONSTRAINT "media_files_entity" UNIQUE("appraisal_id","entity_id")
);
--> statement-breakpoint
CREATE TABLE "media_thumbnails" (
	"remote_key" uuid PRIMARY KEY NOT NULL,
	"data" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"appraisal_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"deduplication_key" text,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exchange_rates" (
	"country_code" text NOT NULL,
	"rate_date" date NOT NULL,
	"currency_code" text NOT NULL,
	"rate" text NOT NULL,
	CONSTRAINT "exchange_rates_country_code_rate_date_pk" PRIMARY KEY("country_code","rate_date"),
	CONSTRAINT "exchange_rates_positive" CHECK ("exchange_rates"."rate"::numeric > 0)
);
--> statement-breakpoint
CREATE TABLE "form_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_type" "property_type" NOT NULL,
	"bank_id" uuid,
	"country_code" text,
	"version" integer NOT NULL,
	"definition" jsonb NOT NULL,
	CONSTRAINT "form_templates_version" UNIQUE NULLS NOT DISTINCT("property_type","bank_id","country_code","version")
);
--> statement-breakpoint
ALTER TABLE "login_sessions" ADD CONSTRAINT "login_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_bank_id_banks_id_fk" FOREIGN KEY ("bank_id") REFERENCES "public"."banks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_appraisal_id_appraisals_id_fk" FOREIGN KEY ("appraisal_id") REFERENCES "public"."appraisals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_remote_key_media_files_remote_key_fk" FOREIGN KEY ("remote_key") REFERENCES "public"."media_files"("remote_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "overwritten_fields" ADD CONSTRAINT "overwritten_fields_appraisal_id_appraisals_id_fk" FOREIGN KEY ("appraisal_id") REFERENCES "public"."appraisals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_appraisal_id_appraisals_id_fk" FOREIGN KEY ("appraisal_id") REFERENCES "public"."appraisals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_remote_key_media_files_remote_key_fk" FOREIGN KEY ("remote_key") REFERENCES "public"."media_files"("remote_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_events" ADD CONSTRAINT "stage_events_appraisal_id_appraisals_id_fk" FOREIGN KEY ("appraisal_id") REFERENCES "public"."appraisals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_events" ADD CONSTRAINT "stage_events_by_user_id_users_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_appraisal_id_appraisals_id_fk" FOREIGN KEY ("appraisal_id") REFERENCES "public"."appraisals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_appraisal_id_appraisals_id_fk" FOREIGN KEY ("appraisal_id") REFERENCES "public"."appraisals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_appraiser_id_users_id_fk" FOREIGN KEY ("appraiser_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appraisals" ADD CONSTRAINT "appraisals_bank_id_banks_id_fk" FOREIGN KEY ("bank_id") REFERENCES "public"."banks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appraisals" ADD CONSTRAINT "appraisals_appraiser_id_users_id_fk" FOREIGN KEY ("appraiser_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appraisals" ADD CONSTRAINT "appraisals_specialist_id_users_id_fk" FOREIGN KEY ("specialist_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appraisals" ADD CONSTRAINT "appraisals_template_id_form_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."form_templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_assignees" ADD CONSTRAINT "former_assignees_appraisal_id_appraisals_id_fk" FOREIGN KEY ("appraisal_id") REFERENCES "public"."appraisals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_assignees" ADD CONSTRAINT "former_assignees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rejected_changes" ADD CONSTRAINT "rejected_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_chunks" ADD CONSTRAINT "media_chunks_remote_key_media_files_remote_key_fk" FOREIGN KEY ("remote_key") REFERENCES "public"."media_files"("remote_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_appraisal_id_appraisals_id_fk" FOREIGN KEY ("appraisal_id") REFERENCES "public"."appraisals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_thumbnails" ADD CONSTRAINT "media_thumbnails_remote_key_media_files_remote_key_fk" FOREIGN KEY ("remote_key") REFERENCES "public"."media_files"("remote_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_appraisal_id_appraisals_id_fk" FOREIGN KEY ("appraisal_id") REFERENCES "public"."appraisals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "form_templates" ADD CONSTRAINT "form_templates_bank_id_banks_id_fk" FOREIGN KEY ("bank_id") REFERENCES "public"."banks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "login_sessions_user" ON "login_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_bank" ON "users" USING btree ("bank_id");--> statement-breakpoint
CREATE INDEX "documents_remote_key" ON "documents" USING btree ("remote_key");--> statement-breakpoint
CREATE INDEX "overwritten_fields_appraisal" ON "overwritten_fields" USING btree ("appraisal_id","id");--> statement-breakpoint
CREATE INDEX "photos_remote_key" ON "photos" USING btree ("remote_key");--> statement-breakpoint
CREATE INDEX "stage_events_appraisal" ON "stage_events" USING btree ("appraisal_id","id");--> statement-breakpoint
CREATE INDEX "visits_starts_at" ON "visits" USING btree ("starts_at");--> statement-breakpoint
CREATE INDEX "appraisals_appraiser_newest" ON "appraisals" USING btree ("appraiser_id","created_at","id");--> statement-breakpoint
CREATE INDEX "appraisals_specialist_newest" ON "appraisals" USING btree ("specialist_id","created_at","id");--> statement-breakpoint
CREATE INDEX "appraisals_bank_newest" ON "appraisals" USING btree ("bank_id","created_at","id");--> statement-breakpoint
CREATE INDEX "appraisals_open" ON "appraisals" USING btree ("status","created_at","id") WHERE "appraisals"."status" <> 'delivered';--> statement-breakpoint
CREATE INDEX "appraisals_bank_status" ON "appraisals" USING btree ("bank_id","status") WHERE not "appraisals"."deleted";--> statement-breakpoint
CREATE INDEX "appraisals_bank_status_change" ON "appraisals" USING btree ("bank_id","status_changed_at");--> statement-breakpoint
CREATE INDEX "appraisals_unclaimed_newest" ON "appraisals" USING btree ("created_at","id") WHERE "appraisals"."specialist_id" is null and "appraisals"."status" <> 'delivered';--> statement-breakpoint
CREATE INDEX "appraisals_search" ON "appraisals" USING gin ("search_text" gin_trgm_ops,"appraiser_id","bank_id","specialist_id");--> statement-breakpoint
CREATE INDEX "rejected_changes_appraisal" ON "rejected_changes" USING btree ("appraisal_id","entity_id");--> statement-breakpoint
CREATE INDEX "notifications_user_newest" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_user_unread" ON "notifications" USING btree ("user_id","created_at","id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_deduplication" ON "notifications" USING btree ("user_id","deduplication_key") WHERE "notifications"."deduplication_key" is not null;--> statement-breakpoint
-- PDF, JPEG and PNG data is already compressed, so TOAST compression would only cost time.
ALTER TABLE "media_chunks" ALTER COLUMN "data" SET STORAGE EXTERNAL;
