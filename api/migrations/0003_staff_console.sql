CREATE TABLE "staff_activity" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "staff_activity_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"by" text NOT NULL,
	"action" text NOT NULL,
	"buyer_id" uuid,
	"detail" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_people" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"roles" text[] NOT NULL,
	"password_hash" text,
	"totp_secret" text,
	"totp_step" integer DEFAULT 0 NOT NULL,
	"invitation_hash" text,
	"invitation_expires_at" timestamp (3) with time zone,
	"signed_in_at" timestamp (3) with time zone,
	CONSTRAINT "staff_people_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"person_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_person_id_staff_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."staff_people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "staff_activity_buyer" ON "staff_activity" USING btree ("buyer_id");--> statement-breakpoint
-- What support's search compares: small Latin letters without accents. Đ is typed as dj and as d,
-- so both are d. Capitals are listed because lower() knows only ASCII in a database of the C locale.
CREATE FUNCTION fold_serbian(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
	RETURN replace(replace(replace(replace(lower(translate(normalize($1, NFD),
		'АБВГДЂЕЖЗИЈКЛМНОПРСТЋУФХЦЧШабвгдђежзијклмнопрстћуфхцчшĐđЉЊЏ' || U&'\0300\0301\0302\0303\0304\0306\0307\0308\030A\030B\030C\0326\0327\0328',
		'abvgddezzijklmnoprstcufhccsabvgddezzijklmnoprstcufhccsddљњџ')),
		'љ', 'lj'), 'њ', 'nj'), 'џ', 'dz'), 'dj', 'd');--> statement-breakpoint
CREATE FUNCTION name_words(text) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
	RETURN array_to_tsvector(array_remove(regexp_split_to_array(fold_serbian($1), '[^a-z]+'), ''));--> statement-breakpoint
CREATE INDEX "users_name_search" ON "users" USING gin (name_words("display_name"));--> statement-breakpoint
CREATE INDEX "users_email_search" ON "users" ("email" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "vehicles_plate_search" ON "vehicles" (fold_serbian("plate"));--> statement-breakpoint
CREATE INDEX "policies_name_search" ON "policies" USING gin (name_words("insured_name"));--> statement-breakpoint
CREATE INDEX "policies_plate_search" ON "policies" (fold_serbian("plate"));
