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
ALTER TABLE "membership_years" ADD CONSTRAINT "membership_years_one_per_card" UNIQUE("card_number");