-- Run at every start, as one transaction. Processes that start together take turns.
select pg_advisory_xact_lock(hashtext('practice_bank'));

create schema if not exists practice_bank;

create table if not exists practice_bank.accounts (
  ref text primary key,
  opening_reference text unique,
  number bigint unique generated always as identity (start with 9020417730),
  name text not null,
  balance_kobo bigint not null default 0,
  -- Set aside for pending transfers. It is still part of the balance.
  held_kobo bigint not null default 0,
  pending_until timestamptz
);
create index if not exists accounts_due on practice_bank.accounts (pending_until)
  where pending_until is not null;

insert into practice_bank.accounts (ref, name) values ('platform', 'Zagaye service fees')
  on conflict do nothing;

-- Transfers, inflows and charges. A null side is outside this bank's accounts.
create table if not exists practice_bank.movements (
  reference text primary key,
  from_ref text,
  to_ref text,
  amount_kobo bigint not null check (amount_kobo >= 0),
  -- As a webhook or the statement tells it, but for its status.
  event jsonb not null,
  status text not null,
  later_status text,
  later_at timestamptz
);
create index if not exists movements_due on practice_bank.movements (later_at)
  where later_at is not null;

create table if not exists practice_bank.statement (
  id bigint primary key generated always as identity,
  position bigint unique,
  line jsonb not null
);

create table if not exists practice_bank.people (
  ref uuid primary key default gen_random_uuid(),
  legal_name text not null,
  date_of_birth text not null,
  bvn_hash text not null unique,
  nin_hash text not null unique
);

create table if not exists practice_bank.identity_checks (
  reference text primary key,
  person_ref uuid references practice_bank.people,
  pending_until timestamptz
);
create index if not exists identity_checks_due on practice_bank.identity_checks (pending_until)
  where pending_until is not null;

-- Every writer takes these locks first and in this order, so none can deadlock.
create or replace function practice_bank.lock_accounts(m practice_bank.movements)
returns boolean language plpgsql as $$
declare locked int;
begin
  perform from practice_bank.accounts where ref in (m.from_ref, m.to_ref)
    order by ref for no key update;
  get diagnostics locked = row_count;
  return locked = num_nonnulls(m.from_ref, m.to_ref);
end $$;

-- Applies the difference between a movement's status and the one that it had.
create or replace function practice_bank.post(m practice_bank.movements, was text)
returns jsonb language plpgsql as $$
declare
  moved bigint := m.amount_kobo * ((m.status = 'succeeded')::int - (was = 'succeeded')::int);
  held bigint := m.amount_kobo * ((m.status = 'pending')::int - (was = 'pending')::int);
  told jsonb := m.event || jsonb_build_object('status', m.status);
begin
  update practice_bank.accounts
    set balance_kobo = balance_kobo - moved, held_kobo = held_kobo + held where ref = m.from_ref;
  update practice_bank.accounts set balance_kobo = balance_kobo + moved where ref = m.to_ref;
  if moved <> 0 then
    insert into practice_bank.statement (line) values (told);
  end if;
  return told;
end $$;

-- Null for a reference seen before.
create or replace function practice_bank.start_movement(m practice_bank.movements)
returns jsonb language plpgsql as $$
begin
  if not practice_bank.lock_accounts(m) then
    m.status := 'failed';
  elsif m.event ->> 'type' = 'transfer' and m.amount_kobo >
      (select balance_kobo - held_kobo from practice_bank.accounts where ref = m.from_ref) then
    m.status := 'failed';
  end if;
  if m.status = 'failed' then
    m.later_at := null;
  end if;

  insert into practice_bank.movements values (m.*) on conflict do nothing;
  return case when found then practice_bank.post(m, 'new') end;
end $$;

-- Null unless this settles a pending movement or reverses a successful one.
create or replace function practice_bank.change_movement(wanted text, new_status text)
returns jsonb language plpgsql as $$
declare
  m practice_bank.movements;
  was text := case new_status when 'reversed' then 'succeeded' else 'pending' end;
begin
  select * into m from practice_bank.movements where reference = wanted;
  perform practice_bank.lock_accounts(m);
  update practice_bank.movements set status = new_status, later_at = null
    where reference = wanted and status = was and event ->> 'type' <> 'charge'
    returning * into m;
  return case when found then practice_bank.post(m, was) end;
end $$;

-- Ids commit out of order, so a reader who paged by them could miss a line. Positions are given
-- by readers, one at a time, and only to lines that have committed.
create or replace function practice_bank.number_statement()
returns void language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('practice_bank.statement'));
  update practice_bank.statement
    set position = fresh.rank + (select coalesce(max(position), 0) from practice_bank.statement)
    from (select id, row_number() over (order by id) as rank
          from practice_bank.statement where position is null) as fresh
    where statement.id = fresh.id;
end $$;
