-- Both extensions ship with PostgreSQL and are trusted, so the owner of the database can create them.
CREATE EXTENSION IF NOT EXISTS intarray;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;
