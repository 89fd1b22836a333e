const INITIAL_MIGRATION = [
  `create table notebooks (
    id text primary key not null,
    role text not null,
    replaced_at text,
    is_replaced_by_undo integer not null default 0,
    is_protected integer not null default 0
  )`,
  `create unique index notebooks_role on notebooks (role) where role <> 'unused'`,
  `create table backups (
    sequence integer primary key autoincrement,
    id text not null,
    notebook_id text not null,
    file_name text not null,
    created_at text not null,
    is_listed integer not null default 0,
    is_exported integer not null default 0,
    schema_version integer not null,
    byte_count integer not null default 0,
    student_count integer not null default 0,
    invoice_count integer not null default 0
  )`,
  `insert into notebooks (id, role) values ('initial', 'active')`,
];

export const CATALOG_MIGRATIONS = [INITIAL_MIGRATION];
