ALTER TABLE "help_requests" ALTER COLUMN "type" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "help_requests" ADD COLUMN "fixed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "description" text;