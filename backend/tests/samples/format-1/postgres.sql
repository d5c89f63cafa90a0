CREATE TABLE public.accounts (
    id text NOT NULL,
    email text NOT NULL,
    last_changed_at bigint NOT NULL
);
CREATE TABLE public.analyses (
    owner_id text NOT NULL,
    id text NOT NULL,
    changed_at bigint NOT NULL,
    deleted integer NOT NULL,
    audio_bytes bigint NOT NULL,
    record text NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    account_id text NOT NULL,
    created_at bigint NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    serial integer NOT NULL,
    salt text NOT NULL,
    code_hash text NOT NULL,
    tries_left integer NOT NULL,
    created_at bigint NOT NULL
);
INSERT INTO public.accounts VALUES ('ec82b140-aeb5-4349-95df-d300d50c3359', 'sample@example.com', 1799229830471);
INSERT INTO public.analyses VALUES ('ec82b140-aeb5-4349-95df-d300d50c3359', '836c06ea-d0f2-4fc5-8c72-c95d373bcf60', 1799229830393, 0, 5445, '{"id":"836c06ea-d0f2-4fc5-8c72-c95d373bcf60","title":"With audio","sourceType":"upload","fileName":"song.mp3","format":"mp3","sizeBytes":5445,"keyTonic":9,"keyMode":"minor","keyConfidence":0.9037735988073772,"runnerUpKey":{"tonic":2,"mode":"minor"},"tuningCents":0,"dominantNotes":[{"pitchClass":9,"weight":1},{"pitchClass":4,"weight":0.7318183400522582},{"pitchClass":2,"weight":0.5944435393318482},{"pitchClass":0,"weight":0.41692183072362426},{"pitchClass":5,"weight":0.38641958761063794}],"bpm":120,"durationSec":5,"analyzedSec":5,"ownerId":"ec82b140-aeb5-4349-95df-d300d50c3359","transposeSemitones":0,"keyOverride":null,"bpmOverride":null,"localAudioPath":null,"remoteAudioPath":"/analyses/836c06ea-d0f2-4fc5-8c72-c95d373bcf60/audio","status":"done","errorCode":null,"createdAt":"2027-01-06T10:03:50.390Z","updatedAt":"2027-01-06T10:03:50.390Z","changedAt":"2027-01-06T10:03:50.393Z","syncState":"synced"}');
INSERT INTO public.analyses VALUES ('ec82b140-aeb5-4349-95df-d300d50c3359', '6f00603a-af29-496f-8860-330712b38f75', 1799229830435, 0, 0, '{"id":"6f00603a-af29-496f-8860-330712b38f75","ownerId":"ec82b140-aeb5-4349-95df-d300d50c3359","title":"\"Näin\" <b>夜</b> 👩🏽‍🎤","transposeSemitones":-2,"keyOverride":{"tonic":0,"mode":"major"},"bpmOverride":60,"sourceType":"upload","fileName":"song.mp3","format":"mp3","sizeBytes":1000,"durationSec":30,"analyzedSec":30,"localAudioPath":null,"remoteAudioPath":null,"keyTonic":9,"keyMode":"minor","keyConfidence":0.8,"runnerUpKey":{"tonic":0,"mode":"major"},"tuningCents":0,"dominantNotes":[{"pitchClass":9,"weight":1}],"bpm":120,"status":"done","errorCode":null,"createdAt":"2024-01-01T00:00:00.000Z","updatedAt":"2024-01-01T00:00:00.000Z","changedAt":"2027-01-06T10:03:50.435Z","syncState":"synced"}');
INSERT INTO public.analyses VALUES ('ec82b140-aeb5-4349-95df-d300d50c3359', '78688258-b524-4b59-b821-139f1d001767', 1799229830456, 0, 0, '{"id":"78688258-b524-4b59-b821-139f1d001767","ownerId":"ec82b140-aeb5-4349-95df-d300d50c3359","title":"Room noise","transposeSemitones":0,"keyOverride":null,"bpmOverride":null,"sourceType":"record","fileName":"take.m4a","format":"m4a","sizeBytes":1000,"durationSec":30,"analyzedSec":30,"localAudioPath":null,"remoteAudioPath":null,"keyTonic":null,"keyMode":null,"keyConfidence":null,"runnerUpKey":null,"tuningCents":null,"dominantNotes":[],"bpm":null,"status":"done","errorCode":null,"createdAt":"2024-01-01T00:00:00.000Z","updatedAt":"2024-01-01T00:00:00.000Z","changedAt":"2027-01-06T10:03:50.456Z","syncState":"synced"}');
INSERT INTO public.analyses VALUES ('ec82b140-aeb5-4349-95df-d300d50c3359', '3c7e0bbf-e7d8-401b-8b64-25bf18eb7abc', 1799229830471, 1, 0, '{"id":"3c7e0bbf-e7d8-401b-8b64-25bf18eb7abc","syncState":"deleted","updatedAt":"2027-01-06T10:03:50.471Z","changedAt":"2027-01-06T10:03:50.471Z"}');
INSERT INTO public.kysely_migration VALUES ('001-first-tables', '2027-01-06T10:03:50.922Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.sessions VALUES ('46867103b6688df3bfd21d03d5c775fe07846a3fcf5c0b0053863a394dbb381a', 'ec82b140-aeb5-4349-95df-d300d50c3359', 1799229829562);
INSERT INTO public.sign_in_codes VALUES ('sample@example.com', 1, '54913ba8b2353e050ee58bd764284325', '', 0, 1799229829489);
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
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_key PRIMARY KEY (email, serial);
ALTER TABLE ONLY public.analyses
    ADD CONSTRAINT analyses_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id);
