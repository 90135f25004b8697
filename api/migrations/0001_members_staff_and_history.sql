CREATE TABLE "reminder_opt_outs" (
	"address_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "renewal_reminders" (
	"subject" text NOT NULL,
	"last_day" date NOT NULL,
	"days_before" integer NOT NULL,
	"address_hash" text NOT NULL,
	"token_hash" text,
	CONSTRAINT "renewal_reminders_last_day_subject_days_before_pk" PRIMARY KEY("last_day","subject","days_before")
);
--> statement-breakpoint
CREATE INDEX "renewal_reminders_token" ON "renewal_reminders" USING btree ("token_hash");--> statement-breakpoint
CREATE TABLE "mailed_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"subject" text NOT NULL,
	"token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mailed_links_token_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "member_register" (
	"member_number" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"tier" text NOT NULL,
	"valid_to" date NOT NULL,
	"email" text,
	"birth_date" date
);
--> statement-breakpoint
DROP INDEX "membership_years_user";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "used_at" timestamp (3) with time zone NOT NULL DEFAULT now();--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "used_at" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "membership_years" ADD COLUMN "card_number" text;--> statement-breakpoint
ALTER TABLE "membership_years" ADD COLUMN "starts_after" date;--> statement-breakpoint
ALTER TABLE "mailed_links" ADD CONSTRAINT "mailed_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "mailed_links_user" ON "mailed_links" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "membership_years" ADD CONSTRAINT "membership_years_card_number_member_register_member_number_fk" FOREIGN KEY ("card_number") REFERENCES "public"."member_register"("member_number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "membership_years_one_per_end" ON "membership_years" USING btree ("user_id","valid_to") WHERE "membership_years"."card_number" is null;--> statement-breakpoint
CREATE INDEX "membership_years_user" ON "membership_years" USING btree ("user_id","valid_to");--> statement-breakpoint
ALTER TABLE "membership_years" ADD CONSTRAINT "membership_years_one_per_card" UNIQUE("card_number");--> statement-breakpoint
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
CREATE INDEX "policies_plate_search" ON "policies" (fold_serbian("plate"));--> statement-breakpoint
CREATE TABLE "changed_items" (
	"change_id" bigint NOT NULL,
	"item_id" text NOT NULL,
	"before" jsonb,
	"position_before" integer,
	"updated_at_before" timestamp (3) with time zone,
	"after" jsonb,
	CONSTRAINT "changed_items_change_id_item_id_pk" PRIMARY KEY("change_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "content_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "content_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"catalogue" text NOT NULL,
	"author_kind" text NOT NULL,
	"author_name" text,
	"action" text NOT NULL,
	"undoes" bigint,
	"at" timestamp (3) with time zone NOT NULL,
	"added" integer DEFAULT 0 NOT NULL,
	"changed" integer DEFAULT 0 NOT NULL,
	"removed" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "catalogue_items" ADD COLUMN "arrival" bigint NOT NULL GENERATED BY DEFAULT AS IDENTITY (sequence name "catalogue_items_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1);--> statement-breakpoint
ALTER TABLE "catalogue_revisions" ADD COLUMN "origin" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "changed_items" ADD CONSTRAINT "changed_items_change_id_content_changes_id_fk" FOREIGN KEY ("change_id") REFERENCES "public"."content_changes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "changed_items_item_id_index" ON "changed_items" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "content_changes_catalogue_id_index" ON "content_changes" USING btree ("catalogue","id");--> statement-breakpoint
CREATE FUNCTION renew_catalogue_revisions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	IF TG_OP = 'TRUNCATE' THEN
		UPDATE catalogue_revisions SET revision = DEFAULT;
	ELSE
		INSERT INTO catalogue_revisions (catalogue) SELECT DISTINCT catalogue FROM written
		ON CONFLICT (catalogue) DO UPDATE SET revision = DEFAULT;
	END IF;
	RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER items_inserted AFTER INSERT ON catalogue_items REFERENCING NEW TABLE AS written
FOR EACH STATEMENT EXECUTE FUNCTION renew_catalogue_revisions();--> statement-breakpoint
CREATE TRIGGER items_updated AFTER UPDATE ON catalogue_items REFERENCING NEW TABLE AS written
FOR EACH STATEMENT EXECUTE FUNCTION renew_catalogue_revisions();--> statement-breakpoint
CREATE TRIGGER items_deleted AFTER DELETE ON catalogue_items REFERENCING OLD TABLE AS written
FOR EACH STATEMENT EXECUTE FUNCTION renew_catalogue_revisions();--> statement-breakpoint
CREATE TRIGGER items_truncated AFTER TRUNCATE ON catalogue_items
FOR EACH STATEMENT EXECUTE FUNCTION renew_catalogue_revisions();--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "given_up_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "refund_asked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "refund_reason" text;--> statement-breakpoint
ALTER TABLE "policies" ADD COLUMN "issued_on" date;--> statement-breakpoint
ALTER TABLE "help_requests" ALTER COLUMN "type" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "help_requests" ADD COLUMN "fixed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "description" text;--> statement-breakpoint
ALTER TABLE "policies" ADD COLUMN "insurer" jsonb;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "former_number" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "renumbered_on" date;
