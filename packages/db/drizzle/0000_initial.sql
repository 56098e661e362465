CREATE TABLE "email_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" text NOT NULL,
	CONSTRAINT "identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text,
	"display_name" text NOT NULL,
	"needs_display_name" boolean DEFAULT true NOT NULL,
	"default_units" text DEFAULT 'm' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "client_counters" (
	"scene_id" text NOT NULL,
	"client_id" text NOT NULL,
	"user_id" text NOT NULL,
	"last_n" integer NOT NULL,
	CONSTRAINT "client_counters_scene_id_client_id_pk" PRIMARY KEY("scene_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"scene_id" text NOT NULL,
	"user_id" text NOT NULL,
	"sequence" bigint NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "options" (
	"scene_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"parent_option_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"demolished_ids" text[] DEFAULT '{}' NOT NULL,
	"room_names" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "options_scene_id_id_pk" PRIMARY KEY("scene_id","id")
);
--> statement-breakpoint
CREATE TABLE "scene_references" (
	"scene_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"option_id" text,
	"type" text NOT NULL,
	"format" text NOT NULL,
	"storage_path" text NOT NULL,
	"scale" double precision NOT NULL,
	"transform" double precision[] NOT NULL,
	"size_bytes" integer NOT NULL,
	"name" text NOT NULL,
	"opacity" double precision NOT NULL,
	"hidden" boolean NOT NULL,
	"locked" boolean NOT NULL,
	CONSTRAINT "scene_references_scene_id_id_pk" PRIMARY KEY("scene_id","id")
);
--> statement-breakpoint
CREATE TABLE "scene_sync_states" (
	"scene_id" text PRIMARY KEY NOT NULL,
	"sequence" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sections" (
	"scene_id" text PRIMARY KEY NOT NULL,
	"axis" text NOT NULL,
	"offset" double precision NOT NULL,
	"enabled" boolean NOT NULL,
	"flipped" boolean NOT NULL,
	"turn" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "strokes" (
	"scene_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"option_id" text NOT NULL,
	"points" jsonb NOT NULL,
	"color" text NOT NULL,
	"width" double precision NOT NULL,
	CONSTRAINT "strokes_scene_id_id_pk" PRIMARY KEY("scene_id","id")
);
--> statement-breakpoint
CREATE TABLE "sun_studies" (
	"scene_id" text PRIMARY KEY NOT NULL,
	"date_time" timestamp (3) with time zone NOT NULL,
	"timezone_offset_min" integer NOT NULL,
	"time_zone" text
);
--> statement-breakpoint
CREATE TABLE "volumes" (
	"scene_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"option_id" text,
	"kind" text NOT NULL,
	"component_type" text,
	"transform" double precision[] NOT NULL,
	"dims" jsonb NOT NULL,
	"profile" jsonb,
	"csg_op" text NOT NULL,
	"glued_to" text[] NOT NULL,
	"program_type" text,
	"locked" boolean NOT NULL,
	"updated_by" text NOT NULL,
	"lineage_id" text,
	"nesting" integer,
	"holes" jsonb,
	"floor_height" double precision,
	"glue_face" text,
	"name" text,
	"color" text,
	"height_guessed" boolean,
	CONSTRAINT "volumes_scene_id_id_pk" PRIMARY KEY("scene_id","id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"storage_path" text PRIMARY KEY NOT NULL,
	"scene_id" text,
	"kind" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "height_corrections" (
	"scene_id" text NOT NULL,
	"volume_id" text NOT NULL,
	"height" double precision NOT NULL,
	CONSTRAINT "height_corrections_scene_id_volume_id_pk" PRIMARY KEY("scene_id","volume_id")
);
--> statement-breakpoint
CREATE TABLE "map_buildings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"footprint" jsonb NOT NULL,
	"base_height" double precision NOT NULL,
	"top_height" double precision NOT NULL,
	"is_height_guessed" boolean NOT NULL,
	"west" double precision NOT NULL,
	"south" double precision NOT NULL,
	"east" double precision NOT NULL,
	"north" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "map_districts" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"building_count" integer NOT NULL,
	"file_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plugin_keys" (
	"id" text PRIMARY KEY NOT NULL,
	"scene_id" text NOT NULL,
	"user_id" text NOT NULL,
	"name" text NOT NULL,
	"secret_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "plugin_keys_secret_hash_unique" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "revisions" (
	"scene_id" text NOT NULL,
	"number" integer NOT NULL,
	"option_id" text,
	"created_by" text NOT NULL,
	"source" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"payload_path" text NOT NULL,
	"title" text NOT NULL,
	"base_option_id" text,
	CONSTRAINT "revisions_scene_id_number_pk" PRIMARY KEY("scene_id","number")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"scene_id" text NOT NULL,
	"user_id" text NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_scene_id_user_id_pk" PRIMARY KEY("scene_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "removed_members" (
	"scene_id" text NOT NULL,
	"user_id" text NOT NULL,
	"removed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "removed_members_scene_id_user_id_pk" PRIMARY KEY("scene_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "scenes" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" text NOT NULL,
	"name" text NOT NULL,
	"units" text NOT NULL,
	"invite_code" text NOT NULL,
	"default_role" text DEFAULT 'viewer' NOT NULL,
	"geo_origin" jsonb,
	"active_option_id" text NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"thumbnail_path" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"north_angle" double precision DEFAULT 0 NOT NULL,
	"program_types" jsonb NOT NULL,
	"site_outline" jsonb,
	"sun_areas" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "scenes_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_counters" ADD CONSTRAINT "client_counters_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_counters" ADD CONSTRAINT "client_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "options" ADD CONSTRAINT "options_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scene_references" ADD CONSTRAINT "scene_references_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scene_sync_states" ADD CONSTRAINT "scene_sync_states_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sections" ADD CONSTRAINT "sections_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strokes" ADD CONSTRAINT "strokes_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sun_studies" ADD CONSTRAINT "sun_studies_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "volumes" ADD CONSTRAINT "volumes_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "height_corrections" ADD CONSTRAINT "height_corrections_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plugin_keys" ADD CONSTRAINT "plugin_keys_membership_fk" FOREIGN KEY ("scene_id","user_id") REFERENCES "public"."memberships"("scene_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revisions" ADD CONSTRAINT "revisions_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_members" ADD CONSTRAINT "removed_members_scene_id_scenes_id_fk" FOREIGN KEY ("scene_id") REFERENCES "public"."scenes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_members" ADD CONSTRAINT "removed_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scenes" ADD CONSTRAINT "scenes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "client_counters_user_id_index" ON "client_counters" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notices_scene_id_user_id_index" ON "notices" USING btree ("scene_id","user_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_index" ON "notices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "files_scene_id_index" ON "files" USING btree ("scene_id");--> statement-breakpoint
CREATE INDEX "map_buildings_bounds_index" ON "map_buildings" USING gist (box(point("west", "south"), point("east", "north")));--> statement-breakpoint
CREATE INDEX "plugin_keys_scene_id_user_id_index" ON "plugin_keys" USING btree ("scene_id","user_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_scene_id_joined_at_user_id_index" ON "memberships" USING btree ("scene_id","joined_at","user_id");--> statement-breakpoint
CREATE INDEX "removed_members_user_id_index" ON "removed_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "scenes_owner_id_index" ON "scenes" USING btree ("owner_id");