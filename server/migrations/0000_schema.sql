CREATE TABLE "codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"address_hash" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" smallint NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"locked" boolean NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"ended_by" text,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"display_name" text DEFAULT '' NOT NULL,
	"photo_url" text,
	"email" text,
	"code_channel" text DEFAULT 'sms' NOT NULL,
	"tier" smallint DEFAULT 0 NOT NULL,
	"pin_hash" text,
	"pin_fail_count" smallint DEFAULT 0 NOT NULL,
	"pin_misses" text[] DEFAULT '{}' NOT NULL,
	"pin_locked_until" timestamp (3) with time zone,
	"payments_paused_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "one_account_a_number" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "auctions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "auctions_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"client_id" uuid,
	"item_id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"start_kobo" bigint NOT NULL,
	"increment_kobo" bigint NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"highest_bid_kobo" bigint,
	"highest_bidder_id" uuid,
	"bid_count" integer DEFAULT 0 NOT NULL,
	"state" text DEFAULT 'live' NOT NULL,
	"conversation_ids" uuid[] NOT NULL,
	"order_id" uuid,
	"pay_by" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "auctions_orderId_unique" UNIQUE("order_id"),
	CONSTRAINT "auction_started_once" UNIQUE("seller_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "bids" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bids_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"auction_id" uuid NOT NULL,
	"bidder_id" uuid NOT NULL,
	"amount_kobo" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "blocks_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"title" text,
	"photo_url" text,
	"first_user_id" uuid,
	"second_user_id" uuid,
	"admin_id" uuid,
	"circle_id" uuid,
	"room_id" uuid,
	"member_count" integer DEFAULT 0 NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"active_at" timestamp (3) with time zone NOT NULL,
	"history_version" integer DEFAULT 0 NOT NULL,
	"created_by" uuid NOT NULL,
	"client_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversation_members" (
	"user_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "conversation_members_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"read_seq" integer DEFAULT 0 NOT NULL,
	"sent_since_read" integer DEFAULT 0 NOT NULL,
	"listed_while_empty" boolean DEFAULT true NOT NULL,
	"active_on" date DEFAULT 'infinity' NOT NULL,
	CONSTRAINT "conversation_members_user_id_conversation_id_pk" PRIMARY KEY("user_id","conversation_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid,
	"seq" integer NOT NULL,
	"client_id" uuid,
	"kind" text NOT NULL,
	"body" text,
	"upload_id" uuid,
	"duration_sec" integer,
	"ref_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "circle_members" (
	"circle_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"accepted" boolean NOT NULL,
	CONSTRAINT "circle_members_user_id_circle_id_pk" PRIMARY KEY("user_id","circle_id"),
	CONSTRAINT "one_member_a_turn" UNIQUE("circle_id","position")
);
--> statement-breakpoint
CREATE TABLE "circle_payouts" (
	"payment_id" uuid PRIMARY KEY NOT NULL,
	"circle_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"delayed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "circle_rounds" (
	"circle_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"due_date" date NOT NULL,
	"collector_id" uuid NOT NULL,
	"pot_id" uuid NOT NULL,
	"release" text,
	"released_at" timestamp (3) with time zone,
	"auto_release_on" date,
	"remind_on" date,
	"retry_at" timestamp (3) with time zone,
	CONSTRAINT "circle_rounds_circle_id_round_pk" PRIMARY KEY("circle_id","round")
);
--> statement-breakpoint
CREATE TABLE "circles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "circles_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"organiser_id" uuid NOT NULL,
	"client_id" uuid,
	"conversation_id" uuid NOT NULL,
	"name" text NOT NULL,
	"amount_kobo" bigint NOT NULL,
	"frequency" text NOT NULL,
	"start_date" date NOT NULL,
	"state" text DEFAULT 'forming' NOT NULL,
	"current_round" integer DEFAULT 1 NOT NULL,
	"member_count" integer NOT NULL,
	"terms_version" integer DEFAULT 1 NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "circle_created_once" UNIQUE("organiser_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "contributions" (
	"circle_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"payment_id" uuid,
	"paid_at" timestamp (3) with time zone,
	"mark" text,
	CONSTRAINT "contributions_circle_id_round_user_id_pk" PRIMARY KEY("circle_id","round","user_id"),
	CONSTRAINT "paid_by_a_payment" CHECK ("contributions"."paid_at" is null or "contributions"."payment_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "ledger_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"partner_ref" text,
	"net_kobo" bigint DEFAULT 0 NOT NULL,
	"reserved_kobo" bigint DEFAULT 0 NOT NULL,
	"receivable_kobo" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "ledger_accounts_partnerRef_unique" UNIQUE("partner_ref"),
	CONSTRAINT "no_overdraft" CHECK ("ledger_accounts"."net_kobo" - "ledger_accounts"."reserved_kobo" + "ledger_accounts"."receivable_kobo" >= 0),
	CONSTRAINT "no_negative_claims" CHECK ("ledger_accounts"."reserved_kobo" >= 0 and "ledger_accounts"."receivable_kobo" >= 0)
);
--> statement-breakpoint
CREATE TABLE "postings" (
	"serial" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "postings_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"reference" text NOT NULL,
	"reversal" boolean NOT NULL,
	"from_account_id" uuid NOT NULL,
	"to_account_id" uuid NOT NULL,
	"amount_kobo" bigint NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "posted_once" UNIQUE("reference","reversal"),
	CONSTRAINT "no_negative_posting" CHECK ("postings"."amount_kobo" >= 0)
);
--> statement-breakpoint
CREATE TABLE "pot_openings" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"retry_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"kind" text NOT NULL,
	"content_type" text NOT NULL,
	"size" integer NOT NULL,
	"thumbnail_size" integer,
	"icon_size" integer,
	"duration_sec" integer,
	"published" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notices_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text NOT NULL,
	"once_key" text,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "noticed_once" UNIQUE("user_id","once_key")
);
--> statement-breakpoint
CREATE TABLE "order_counters" (
	"shop_id" uuid PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "orders_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"number" integer NOT NULL,
	"version" integer NOT NULL,
	"scoped_key" text,
	"shop_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"lines" jsonb NOT NULL,
	"held" boolean NOT NULL,
	"set_aside" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"fulfilment" text NOT NULL,
	"deliver_to" jsonb,
	"delivery_kobo" bigint,
	"total_kobo" bigint NOT NULL,
	"fee_kobo" bigint NOT NULL,
	"state" text NOT NULL,
	"processing" text,
	"payment_id" uuid,
	"refund_id" uuid,
	"refunded_from" text,
	"refund_request" jsonb,
	"shipping_note" text,
	"due_at" timestamp (3) with time zone,
	"timeline" jsonb NOT NULL,
	"search_words" "tsvector" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_scopedKey_unique" UNIQUE("scoped_key"),
	CONSTRAINT "orders_sellerId_number_unique" UNIQUE("seller_id","number"),
	CONSTRAINT "not_from_own_shop" CHECK ("orders"."buyer_id" <> "orders"."seller_id")
);
--> statement-breakpoint
CREATE TABLE "legs" (
	"reference" text PRIMARY KEY NOT NULL,
	"payment_id" uuid NOT NULL,
	"role" text NOT NULL,
	"from_account_id" uuid NOT NULL,
	"to_account_id" uuid NOT NULL,
	"amount_kobo" bigint NOT NULL,
	"state" text NOT NULL,
	"tries" integer NOT NULL,
	"refusals" integer NOT NULL,
	"next_try_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"purpose" text NOT NULL,
	"handler" text NOT NULL,
	"started_by" text NOT NULL,
	"state" text NOT NULL,
	"scoped_key" text NOT NULL,
	"fingerprint" text,
	"slot" text,
	"from_user_id" uuid,
	"to_user_id" uuid,
	"from_account_id" uuid NOT NULL,
	"to_account_id" uuid NOT NULL,
	"amount_kobo" bigint NOT NULL,
	"fee_kobo" bigint NOT NULL,
	"refund_of" uuid,
	"correction_of" uuid,
	"provider_ref" text NOT NULL,
	"recipient" jsonb NOT NULL,
	"conversation_id" uuid,
	"from_label" text NOT NULL,
	"to_label" text NOT NULL,
	"sender_name" text NOT NULL,
	"recipient_name" text NOT NULL,
	"description" text NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	"reversed_at" timestamp (3) with time zone,
	CONSTRAINT "one_payment_a_key" UNIQUE("scoped_key"),
	CONSTRAINT "fee_within_amount" CHECK ("payments"."fee_kobo" between 0 and "payments"."amount_kobo")
);
--> statement-breakpoint
CREATE TABLE "statement_mark" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"cursor" text
);
--> statement-breakpoint
CREATE TABLE "unbooked_lines" (
	"digest" text PRIMARY KEY NOT NULL,
	"line" json NOT NULL,
	"retry_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"legal_name" text NOT NULL,
	"person_ref" text NOT NULL,
	"birth_hash" text NOT NULL,
	"bvn_hash" text NOT NULL,
	"bvn_last_four" text NOT NULL,
	"nin_hash" text,
	"nin_last_four" text,
	"released" boolean DEFAULT false NOT NULL,
	CONSTRAINT "identities_personRef_unique" UNIQUE("person_ref"),
	CONSTRAINT "identities_bvnHash_unique" UNIQUE("bvn_hash"),
	CONSTRAINT "identities_ninHash_unique" UNIQUE("nin_hash")
);
--> statement-breakpoint
CREATE TABLE "identity_checks" (
	"reference" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"number_hash" text NOT NULL,
	"last_four" text NOT NULL,
	"birth_hash" text NOT NULL,
	"person_ref" text,
	"problem" text,
	"ask_again_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"serial" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "reports_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"reporter_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"accused_id" uuid NOT NULL,
	"evidence" text NOT NULL,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reported_once" UNIQUE("reporter_id","subject_id","reason")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "rooms_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"conversation_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"client_id" uuid,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"words" "tsvector" NOT NULL,
	"category" text NOT NULL,
	"fee_kobo" bigint NOT NULL,
	"photo_url" text,
	"member_count" integer NOT NULL,
	CONSTRAINT "rooms_conversationId_unique" UNIQUE("conversation_id"),
	CONSTRAINT "room_created_once" UNIQUE("owner_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "room_seats" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "room_seats_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"standing" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"payment_id" uuid,
	CONSTRAINT "room_seats_room_id_user_id_pk" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "items_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"shop_id" uuid NOT NULL,
	"client_id" uuid,
	"title" text NOT NULL,
	"title_words" "tsvector" NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"price_kobo" bigint NOT NULL,
	"stock" integer NOT NULL,
	"photos" text[] DEFAULT '{}' NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "item_added_once" UNIQUE("shop_id","client_id"),
	CONSTRAINT "stock_not_negative" CHECK ("items"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "shops_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_words" "tsvector" NOT NULL,
	"description" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"completed_orders" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "shops_ownerId_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "known_recipients" (
	"user_id" uuid NOT NULL,
	"recipient_key" text NOT NULL,
	CONSTRAINT "known_recipients_user_id_recipient_key_pk" PRIMARY KEY("user_id","recipient_key")
);
--> statement-breakpoint
CREATE TABLE "former_wallet_owners" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"legal_name" text NOT NULL,
	"person_ref" text NOT NULL,
	"opening_reference" text NOT NULL,
	"account_number" text,
	"bank_name" text,
	"ask_again_at" timestamp (3) with time zone NOT NULL,
	"frozen" boolean DEFAULT false NOT NULL,
	CONSTRAINT "wallets_userId_unique" UNIQUE("user_id"),
	CONSTRAINT "wallets_openingReference_unique" UNIQUE("opening_reference")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auctions" ADD CONSTRAINT "auctions_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auctions" ADD CONSTRAINT "auctions_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auctions" ADD CONSTRAINT "auctions_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auctions" ADD CONSTRAINT "auctions_highest_bidder_id_users_id_fk" FOREIGN KEY ("highest_bidder_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_auction_id_auctions_id_fk" FOREIGN KEY ("auction_id") REFERENCES "public"."auctions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_bidder_id_users_id_fk" FOREIGN KEY ("bidder_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_first_user_id_users_id_fk" FOREIGN KEY ("first_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_second_user_id_users_id_fk" FOREIGN KEY ("second_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_members" ADD CONSTRAINT "circle_members_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_members" ADD CONSTRAINT "circle_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_payouts" ADD CONSTRAINT "circle_payouts_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_payouts" ADD CONSTRAINT "circle_payouts_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_rounds" ADD CONSTRAINT "circle_rounds_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_rounds" ADD CONSTRAINT "circle_rounds_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_rounds" ADD CONSTRAINT "circle_rounds_pot_id_ledger_accounts_id_fk" FOREIGN KEY ("pot_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circles" ADD CONSTRAINT "circles_organiser_id_users_id_fk" FOREIGN KEY ("organiser_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contributions" ADD CONSTRAINT "contributions_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contributions" ADD CONSTRAINT "contributions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contributions" ADD CONSTRAINT "contributions_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "postings" ADD CONSTRAINT "postings_from_account_id_ledger_accounts_id_fk" FOREIGN KEY ("from_account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "postings" ADD CONSTRAINT "postings_to_account_id_ledger_accounts_id_fk" FOREIGN KEY ("to_account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pot_openings" ADD CONSTRAINT "pot_openings_account_id_ledger_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_counters" ADD CONSTRAINT "order_counters_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_refund_id_payments_id_fk" FOREIGN KEY ("refund_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legs" ADD CONSTRAINT "legs_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legs" ADD CONSTRAINT "legs_from_account_id_ledger_accounts_id_fk" FOREIGN KEY ("from_account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legs" ADD CONSTRAINT "legs_to_account_id_ledger_accounts_id_fk" FOREIGN KEY ("to_account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_from_account_id_ledger_accounts_id_fk" FOREIGN KEY ("from_account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_to_account_id_ledger_accounts_id_fk" FOREIGN KEY ("to_account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_refund_of_payments_id_fk" FOREIGN KEY ("refund_of") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_correction_of_payments_id_fk" FOREIGN KEY ("correction_of") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_checks" ADD CONSTRAINT "identity_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_accused_id_users_id_fk" FOREIGN KEY ("accused_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_seats" ADD CONSTRAINT "room_seats_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_seats" ADD CONSTRAINT "room_seats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_seats" ADD CONSTRAINT "room_seats_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_recipients" ADD CONSTRAINT "known_recipients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_wallet_owners" ADD CONSTRAINT "former_wallet_owners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_wallet_owners" ADD CONSTRAINT "former_wallet_owners_account_id_wallets_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."wallets"("account_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_account_id_ledger_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "codes_address_hash_sent_at_index" ON "codes" USING btree ("address_hash","sent_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "due_auctions" ON "auctions" USING btree ("ends_at") WHERE "auctions"."state" = 'live';--> statement-breakpoint
CREATE INDEX "live_auctions_of_shop" ON "auctions" USING btree ("shop_id","serial") WHERE "auctions"."state" = 'live';--> statement-breakpoint
CREATE INDEX "auctions_highest_bidder_id_index" ON "auctions" USING btree ("highest_bidder_id");--> statement-breakpoint
CREATE INDEX "bids_auction_id_serial_index" ON "bids" USING btree ("auction_id","serial");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_pair" ON "conversations" USING btree ("first_user_id","second_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_by_client_id" ON "conversations" USING btree ("created_by","client_id");--> statement-breakpoint
CREATE INDEX "conversation_members_by_conversation" ON "conversation_members" USING btree ("conversation_id","serial");--> statement-breakpoint
CREATE INDEX "conversation_members_by_activity" ON "conversation_members" USING btree ("user_id","active_on");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_in_order" ON "messages" USING btree ("conversation_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_one_per_client_id" ON "messages" USING btree ("sender_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_by_ref" ON "messages" USING btree ("ref_id") WHERE "messages"."ref_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_by_upload" ON "messages" USING btree ("upload_id") WHERE "messages"."upload_id" is not null;--> statement-breakpoint
CREATE INDEX "circle_payouts_circle_id_round_index" ON "circle_payouts" USING btree ("circle_id","round");--> statement-breakpoint
CREATE INDEX "rounds_to_release" ON "circle_rounds" USING btree ("auto_release_on") WHERE "circle_rounds"."auto_release_on" is not null;--> statement-breakpoint
CREATE INDEX "pots_to_retry" ON "circle_rounds" USING btree ("retry_at") WHERE "circle_rounds"."retry_at" is not null;--> statement-breakpoint
CREATE INDEX "rounds_to_remind" ON "circle_rounds" USING btree ("remind_on") WHERE "circle_rounds"."remind_on" is not null;--> statement-breakpoint
CREATE INDEX "unpaid_cells" ON "contributions" USING btree ("user_id","circle_id","round") WHERE "contributions"."paid_at" is null;--> statement-breakpoint
CREATE INDEX "postings_from_account_id_index" ON "postings" USING btree ("from_account_id");--> statement-breakpoint
CREATE INDEX "postings_to_account_id_index" ON "postings" USING btree ("to_account_id");--> statement-breakpoint
CREATE INDEX "pot_openings_retry_at_index" ON "pot_openings" USING btree ("retry_at");--> statement-breakpoint
CREATE INDEX "uploads_by_owner" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_serial_index" ON "notices" USING btree ("user_id","serial");--> statement-breakpoint
CREATE INDEX "unread_notices" ON "notices" USING btree ("user_id") WHERE not "notices"."read";--> statement-breakpoint
CREATE INDEX "orders_buyer_id_serial_index" ON "orders" USING btree ("buyer_id","serial");--> statement-breakpoint
CREATE INDEX "orders_buyer_id_state_serial_index" ON "orders" USING btree ("buyer_id","state","serial");--> statement-breakpoint
CREATE INDEX "orders_seller_id_serial_index" ON "orders" USING btree ("seller_id","serial");--> statement-breakpoint
CREATE INDEX "orders_seller_id_state_serial_index" ON "orders" USING btree ("seller_id","state","serial");--> statement-breakpoint
CREATE INDEX "open_refund_requests" ON "orders" USING btree ("seller_id","serial") WHERE "orders"."state" in ('paid', 'shipped', 'completed') and "orders"."refund_request" ->> 'declined' = 'false';--> statement-breakpoint
CREATE INDEX "refunds_in_flight" ON "orders" USING btree ("seller_id") WHERE "orders"."processing" = 'refund';--> statement-breakpoint
CREATE INDEX "order_deadlines" ON "orders" USING btree ("due_at") WHERE "orders"."state" in ('pending', 'paid', 'shipped') and "orders"."processing" is null;--> statement-breakpoint
CREATE INDEX "order_search" ON "orders" USING gin ("search_words") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "legs_payment_id_index" ON "legs" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "due_legs" ON "legs" USING btree ("next_try_at") WHERE "legs"."state" = 'sending';--> statement-breakpoint
CREATE INDEX "incoming_legs" ON "legs" USING btree ("to_account_id") WHERE "legs"."state" in ('waiting', 'sending');--> statement-breakpoint
CREATE UNIQUE INDEX "one_live_payment" ON "payments" USING btree ("slot") WHERE "payments"."slot" is not null and "payments"."state" in ('processing', 'succeeded');--> statement-breakpoint
CREATE INDEX "payments_from_account_id_purpose_serial_index" ON "payments" USING btree ("from_account_id","purpose","serial");--> statement-breakpoint
CREATE INDEX "payments_to_account_id_purpose_serial_index" ON "payments" USING btree ("to_account_id","purpose","serial");--> statement-breakpoint
CREATE INDEX "payments_from_account_id_created_at_index" ON "payments" USING btree ("from_account_id","created_at");--> statement-breakpoint
CREATE INDEX "payments_to_user_id_purpose_settled_at_index" ON "payments" USING btree ("to_user_id","purpose","settled_at");--> statement-breakpoint
CREATE INDEX "refunds_given" ON "payments" USING btree ("from_user_id","settled_at") WHERE "payments"."refund_of" is not null;--> statement-breakpoint
CREATE INDEX "payments_refund_of_index" ON "payments" USING btree ("refund_of") WHERE "payments"."refund_of" is not null;--> statement-breakpoint
CREATE INDEX "payments_correction_of_index" ON "payments" USING btree ("correction_of") WHERE "payments"."correction_of" is not null;--> statement-breakpoint
CREATE INDEX "identity_checks_user_id_index" ON "identity_checks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "identity_checks_ask_again_at_index" ON "identity_checks" USING btree ("ask_again_at") WHERE "identity_checks"."ask_again_at" is not null;--> statement-breakpoint
CREATE INDEX "rooms_serial_index" ON "rooms" USING btree ("serial");--> statement-breakpoint
CREATE INDEX "rooms_category_serial_index" ON "rooms" USING btree ("category","serial");--> statement-breakpoint
CREATE INDEX "rooms_words_index" ON "rooms" USING gin ("words");--> statement-breakpoint
CREATE INDEX "room_seats_room_id_serial_index" ON "room_seats" USING btree ("room_id","serial");--> statement-breakpoint
CREATE INDEX "room_seats_room_id_standing_serial_index" ON "room_seats" USING btree ("room_id","standing","serial");--> statement-breakpoint
CREATE INDEX "room_seats_user_id_serial_index" ON "room_seats" USING btree ("user_id","serial");--> statement-breakpoint
CREATE INDEX "items_shop_id_serial_index" ON "items" USING btree ("shop_id","serial");--> statement-breakpoint
CREATE INDEX "items_title_words_index" ON "items" USING gin ("title_words");--> statement-breakpoint
CREATE INDEX "shops_serial_index" ON "shops" USING btree ("serial");--> statement-breakpoint
CREATE INDEX "shops_name_words_index" ON "shops" USING gin ("name_words");--> statement-breakpoint
CREATE INDEX "unopened_wallets" ON "wallets" USING btree ("ask_again_at") WHERE "wallets"."account_number" is null;