CREATE TABLE public.accounts (
    id text NOT NULL,
    email text NOT NULL,
    last_changed_at bigint NOT NULL,
    records bigint DEFAULT 0 NOT NULL,
    ids bigint DEFAULT 0 NOT NULL,
    audio_bytes bigint DEFAULT 0 NOT NULL,
    timeline_bytes bigint DEFAULT 0 NOT NULL,
    overwrites bigint DEFAULT 0 NOT NULL,
    closed integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.analyses (
    owner_id text NOT NULL,
    id text NOT NULL,
    changed_at bigint NOT NULL,
    deleted integer NOT NULL,
    audio_bytes bigint NOT NULL,
    record text NOT NULL,
    audio_key text,
    timeline_bytes integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.loose_audio (
    key text NOT NULL,
    writer text,
    created_at bigint NOT NULL
);
CREATE TABLE public.past_changes (
    owner_id text NOT NULL,
    slot integer NOT NULL,
    changed_at bigint NOT NULL
);
CREATE TABLE public.rate_counts (
    key text NOT NULL,
    count integer NOT NULL,
    ends_at bigint NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    account_id text NOT NULL,
    created_at bigint NOT NULL,
    last_used_at bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    serial integer NOT NULL,
    salt text NOT NULL,
    code_hash text NOT NULL,
    created_at bigint NOT NULL,
    client text DEFAULT ''::text NOT NULL
);
CREATE TABLE public.sign_in_tries (
    email text NOT NULL,
    serial integer NOT NULL,
    client text NOT NULL,
    code_salt text NOT NULL,
    created_at bigint NOT NULL
);
CREATE TABLE public.timelines (
    owner_id text NOT NULL,
    id text NOT NULL,
    gzipped bytea NOT NULL
);
INSERT INTO public.accounts VALUES ('954afe67-9e17-41d3-856f-5754081f37bb', 'sample@example.com', 1799620367646, 2, 3, 5445, 196, 3, 0);
INSERT INTO public.analyses VALUES ('954afe67-9e17-41d3-856f-5754081f37bb', '6fed0f68-df4a-4c7d-a159-29406eab8224', 1799620367646, 1, 0, '{"updatedAt":"2027-01-10T22:32:47.646Z"}', NULL, 0);
INSERT INTO public.analyses VALUES ('954afe67-9e17-41d3-856f-5754081f37bb', 'b61da060-8f55-4233-834a-2406bcc734fe', 1799620367592, 0, 0, '{"title":"\"Näin\" 👩🏽‍🎤","transposeSemitones":0,"keyOverride":{"tonic":2,"mode":"major"},"bpmOverride":null,"capoFret":3,"editedAt":{"title":"2024-01-01T00:00:00.000Z","transposeSemitones":"2024-01-01T00:00:00.000Z","keyOverride":"2027-01-10T22:32:47.583Z","bpmOverride":"2024-01-01T00:00:00.000Z","capoFret":"2027-01-10T22:32:47.583Z"},"sourceType":"upload","fileName":"song.mp3","format":"mp3","sizeBytes":1000,"durationSec":30,"analyzedSec":30,"keyTonic":9,"keyMode":"minor","keyConfidence":0.8,"runnerUpKey":{"tonic":0,"mode":"major"},"tuningCents":0,"dominantNotes":[{"pitchClass":9,"weight":1}],"bpm":120,"analyzerVersion":1,"status":"done","errorCode":null,"createdAt":"2024-01-01T00:00:00.000Z","updatedAt":"2027-01-10T22:32:47.583Z"}', NULL, 0);
INSERT INTO public.analyses VALUES ('954afe67-9e17-41d3-856f-5754081f37bb', 'ffb6bcb8-e62b-4a5f-be9a-f070ce74e2fd', 1799620367549, 0, 5445, '{"title":"With audio","transposeSemitones":0,"keyOverride":null,"bpmOverride":null,"capoFret":null,"editedAt":{},"sourceType":"upload","fileName":"song.mp3","format":"mp3","sizeBytes":5445,"durationSec":5,"analyzedSec":5,"keyTonic":9,"keyMode":"minor","keyConfidence":0.456,"runnerUpKey":{"tonic":2,"mode":"minor"},"tuningCents":1,"dominantNotes":[{"pitchClass":9,"weight":1},{"pitchClass":2,"weight":0.671},{"pitchClass":4,"weight":0.539},{"pitchClass":0,"weight":0.19},{"pitchClass":11,"weight":0.153}],"bpm":120,"analyzerVersion":2,"status":"done","errorCode":null,"createdAt":"2027-01-10T22:32:47.496Z","updatedAt":"2027-01-10T22:32:47.496Z"}', '954afe67-9e17-41d3-856f-5754081f37bb/ffb6bcb8-e62b-4a5f-be9a-f070ce74e2fd.e7f6cc247077', 196);
INSERT INTO public.kysely_migration VALUES ('001-first-tables', '2027-01-10T22:32:56.263Z');
INSERT INTO public.kysely_migration VALUES ('002-timelines-and-bounds', '2027-01-10T22:32:56.331Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.past_changes VALUES ('954afe67-9e17-41d3-856f-5754081f37bb', 0, 1799620367518);
INSERT INTO public.past_changes VALUES ('954afe67-9e17-41d3-856f-5754081f37bb', 1, 1799620367574);
INSERT INTO public.past_changes VALUES ('954afe67-9e17-41d3-856f-5754081f37bb', 2, 1799620367616);
INSERT INTO public.sessions VALUES ('63e0b9b6908c61e0a65c977ea9343c7f23fb5f40154c27883eb3ee0ae4ce962d', '954afe67-9e17-41d3-856f-5754081f37bb', 1799620367022, 1799620367022);
INSERT INTO public.sign_in_codes VALUES ('sample@example.com', 1, '301d8a634de82e2ee14a2d09abcd95fb', '', 1799620366882, '127.0.0.1');
INSERT INTO public.sign_in_tries VALUES ('sample@example.com', 1, '127.0.0.1', '301d8a634de82e2ee14a2d09abcd95fb', 1799620366945);
INSERT INTO public.timelines VALUES ('954afe67-9e17-41d3-856f-5754081f37bb', 'ffb6bcb8-e62b-4a5f-be9a-f070ce74e2fd', '\x1f8b08000000000000037d8e410e82301045ef32eb49339412a04bafc092b0a85063a3d058aa8610ee6e82503412b72ff3de9f118e5af91e643942af6b908460ba837220a30957c6924079a05160f1c63e2e45a07ca7c9779bf14e33fe6a5608f5d9ba6679d92be78be56fdd35c532e7acf5207384db5d5d8d1f40426b3a989b41e19b225685ff2815c2450f7fe60482b79da9e7bdd636fa6d5a37bb4ff5d027eb5a902521b1384562a940625184c44486c4b20489718ec492bc9a5eeda9f4d992010000');
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_key UNIQUE (email);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.analyses
    ADD CONSTRAINT analyses_by_change UNIQUE (owner_id, changed_at);
ALTER TABLE ONLY public.analyses
    ADD CONSTRAINT analyses_key PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.loose_audio
    ADD CONSTRAINT loose_audio_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.past_changes
    ADD CONSTRAINT past_changes_key PRIMARY KEY (owner_id, slot);
ALTER TABLE ONLY public.rate_counts
    ADD CONSTRAINT rate_counts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_key PRIMARY KEY (email, serial);
ALTER TABLE ONLY public.sign_in_tries
    ADD CONSTRAINT sign_in_tries_key PRIMARY KEY (email, serial);
ALTER TABLE ONLY public.timelines
    ADD CONSTRAINT timelines_key PRIMARY KEY (owner_id, id);
CREATE INDEX closed_accounts ON public.accounts USING btree (closed);
CREATE INDEX past_changes_by_time ON public.past_changes USING btree (owner_id, changed_at);
CREATE INDEX sessions_by_account ON public.sessions USING btree (account_id);
CREATE INDEX sessions_by_use ON public.sessions USING btree (last_used_at);
ALTER TABLE ONLY public.analyses
    ADD CONSTRAINT analyses_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.past_changes
    ADD CONSTRAINT past_changes_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.timelines
    ADD CONSTRAINT timelines_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.accounts(id);
