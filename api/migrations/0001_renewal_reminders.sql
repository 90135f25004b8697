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
CREATE INDEX "renewal_reminders_token" ON "renewal_reminders" USING btree ("token_hash");