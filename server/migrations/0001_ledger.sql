INSERT INTO "ledger_accounts" ("id", "kind") VALUES
  ('00000000-0000-4000-8000-000000000001', 'platform'),
  ('00000000-0000-4000-8000-000000000002', 'outside');
--> statement-breakpoint
CREATE FUNCTION "refuse_posting_change"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'postings are append-only';
END $$;
--> statement-breakpoint
CREATE TRIGGER "postings_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "postings"
  FOR EACH STATEMENT EXECUTE FUNCTION "refuse_posting_change"();
