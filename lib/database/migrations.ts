/**
 * Migration N (from 1) sets user_version to N. A released migration never changes: phones hold
 * unsent work in these tables, so every later format must be reached by appending a migration.
 */
export const MIGRATIONS: string[] = [
  `
  -- The working set as lists show it, with queued changes applied.
  create table appraisal_summaries (
    id text primary key,
    created_month text not null,
    revision_id integer not null,
    version integer not null,
    status text not null,
    status_changed_at text not null,
    bank_id text not null,
    property_type text not null,
    due_date text,
    created_at text not null,
    search_text text not null,
    summary_json text not null
  );
  create index appraisal_summaries_revisions on appraisal_summaries (created_month, revision_id, id);
  create index appraisal_summaries_list on appraisal_summaries
    (created_at, id, status, bank_id, property_type, due_date, search_text);
  create index appraisal_summaries_status on appraisal_summaries (status, status_changed_at);
  create index appraisal_summaries_open on appraisal_summaries (due_date, created_at)
    where status <> 'delivered';

  -- The server's copy of each whole record, without queued changes.
  create table appraisal_records (
    id text primary key,
    version integer not null,
    record_json text not null
  );

  -- The visits of whole records, with queued changes applied.
  create table visits (
    appraisal_id text not null,
    id text not null,
    starts_at text not null,
    status text not null,
    visit_json text not null,
    primary key (appraisal_id, id)
  );
  create index visits_starts_at on visits (starts_at);

  create table templates (id text primary key, template_json text not null);

  -- The queue. context_json names the appraisal even after it has left the working set.
  create table pending_changes (
    sequence integer primary key autoincrement,
    id text not null unique,
    appraisal_id text not null,
    entity_id text not null,
    change_json text not null,
    context_json text not null,
    state text not null check (state in ('pending', 'failed', 'rejected')),
    was_sent integer not null default 0,
    attempts integer not null default 0,
    last_error text
  );
  create index pending_changes_appraisal on pending_changes (appraisal_id, sequence);
  create index pending_changes_entity on pending_changes (entity_id);

  -- Files on this phone. A file is unsent, and never evicted, while its entity_id is in the queue.
  create table local_files (
    entity_id text not null,
    variant text not null check (variant in ('original', 'thumbnail')),
    appraisal_id text not null,
    relative_path text not null,
    size_bytes integer not null,
    uploaded_bytes integer not null default 0,
    last_used_at text not null,
    primary key (entity_id, variant)
  );

  -- Camera pages that are not yet a PDF. They are unsent work, so sign-out keeps them.
  create table scan_drafts (appraisal_id text primary key, draft_json text not null);

  create table notifications (
    id text primary key,
    created_at text not null,
    is_read integer not null,
    notification_json text not null
  );
  create index notifications_newest on notifications (created_at, id);

  -- Unsent read marks. A target is a notification's id, or a cursor that covers all older ones.
  create table read_marks (
    target text primary key,
    kind text not null check (kind in ('id', 'cursor'))
  );

  create table settings (key text primary key, value text not null);
  `,
];
