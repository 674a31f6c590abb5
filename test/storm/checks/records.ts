import type { StormContext } from '../context';

// Each query returns one row per violation.

const ORDER_LINES = `orders o, jsonb_to_recordset(o.lines) as line("itemId" uuid, qty int)`;

const SUCCEEDED_PAYMENTS_BY_ORDER = `(
  select p.recipient ->> 'orderId' as id,
    count(*) filter (where p.purpose = 'order') as payments,
    count(*) filter (where p.purpose = 'refund') as refunds
  from payments p join practice_bank.movements m on m.reference = p.provider_ref
  where m.status = 'succeeded' group by 1)`;

/** `$1` is the journal's list of the same name, as JSON. */
const JOURNAL_QUERIES = {
  messages: `
    select format('Acknowledged message %s has %s rows, expected 1 identical row', sent.id, count(m.id))
    from json_to_recordset($1)
      as sent(id uuid, "clientId" uuid, "conversationId" uuid, seq int, body text)
    left join messages m on m.client_id = sent."clientId"
    group by sent.id
    having count(m.id) <> 1 or bool_or((m.id, m.conversation_id, m.seq, m.body)
      <> (sent.id, sent."conversationId", sent.seq, sent.body))`,
  orders: `
    select format('Order %s has total_kobo %L, acknowledged %L', id, o.total_kobo, acked."totalKobo")
    from json_to_recordset($1) as acked(id uuid, "totalKobo" bigint) full join orders o using (id)
    where acked."totalKobo" is distinct from o.total_kobo and not (acked.id is null and o.held)`,
  bids: `
    select format('Acknowledged bid %s is missing, or above its auction''s highest', acked.id)
    from json_to_recordset($1) as acked(id uuid, "amountKobo" bigint)
    left join bids b using (id) left join auctions a on a.id = b.auction_id
    where (acked."amountKobo" <= a.highest_bid_kobo) is not true`,
  circles: `
    select format('Circle %s was not acknowledged to any client', id)
    from circles left join json_to_recordset($1) as acked(id uuid) using (id) where acked.id is null`,
  items: `
    select format('Item %s had initial stock %s, but has %s in stock and %s sold or held',
      i.id, created."initialStock", i.stock, coalesce(units.taken, 0))
    from json_to_recordset($1) as created(id uuid, "initialStock" int) join items i using (id)
    left join (
      select id, sum(taken) as taken, sum(unrefunded) as unrefunded from (
        select line."itemId" as id,
          line.qty * (o.state = 'paid' or o.state = 'pending' and o.held
            or o.timeline @> '[{"event": "shipped"}]' or o.timeline @> '[{"event": "received"}]')::int as taken,
          line.qty * (o.timeline @> '[{"event": "refund_reversed"}]')::int as unrefunded
        from ${ORDER_LINES}
        union all select item_id, 1, 0 from auctions where state = 'live'
      ) claims group by id
    ) units using (id)
    -- Units that a refund put back can be sold again before the bank reverses that refund.
    where i.stock < 0 or i.stock + coalesce(units.taken, 0) - created."initialStock"
      not between 0 and coalesce(units.unrefunded, 0)`,
};

const INVARIANT_QUERIES = [
  `select format('Payment %s (%s) is still processing', id, handler)
   from payments where state = 'processing'`,

  `select format('The %s transfer %s is still %s', role, reference, state)
   from legs where state in ('waiting', 'sending')`,

  `select format('The %s %s has %s kobo, %s reserved and %s owed, but %s at the bank',
     a.kind, a.id, a.net_kobo, a.reserved_kobo, a.receivable_kobo, b.balance_kobo)
   from ledger_accounts a left join practice_bank.accounts b on b.ref = a.partner_ref
   where a.kind in ('wallet', 'pot') and (a.net_kobo, a.reserved_kobo, a.receivable_kobo)
     <> (coalesce(b.balance_kobo, 0), 0, greatest(0, -b.balance_kobo))`,

  `select format('Movement %s is %s at the bank, and the ledger posts %s kobo for it',
     reference, coalesce(m.status, 'unknown'), coalesce(posted.kobo, 0))
   from practice_bank.movements m full join (
     select regexp_replace(reference, '^..-', '') as reference,
       sum(case when reversal then -amount_kobo else amount_kobo end) as kobo
     from postings group by 1
   ) posted using (reference)
   where coalesce(posted.kobo, 0) <> case when m.status = 'succeeded' then m.amount_kobo else 0 end`,

  `select format('Order %s is %s on %s payments and %s refunds', o.id,
     coalesce(o.processing || ' processing', o.state), s.payments, s.refunds)
   from orders o left join ${SUCCEEDED_PAYMENTS_BY_ORDER} s on s.id = o.id::text
   where o.processing is not null
     or coalesce(s.payments, 0) <> (o.state not in ('pending', 'cancelled'))::int
     or o.state <> 'cancelled' and coalesce(s.refunds, 0) <> (o.state = 'refunded')::int`,

  `select format('Auction %s is %s, and its order %s', a.id, a.state, coalesce(o.state, 'missing'))
   from auctions a left join orders o on o.id = a.order_id
   where a.state <> 'live' and (
     (o.buyer_id, o.total_kobo) is distinct from (a.highest_bidder_id, a.highest_bid_kobo)
     or a.state <> case coalesce(o.state, 'cancelled')
       when 'pending' then 'ended' when 'cancelled' then 'unsold' else 'paid' end)`,

  `select format('%s is %s in room %s on a fee that is %s', s.user_id, s.standing, s.room_id, p.state)
   from room_seats s left join payments p on p.id = s.payment_id
   where s.standing <> 'owner' and (s.standing, p.state) is distinct from ('member', 'succeeded')`,

  `select format('Room %s counts %s members, and has %s', r.id, r.member_count, count(*))
   from rooms r join room_seats s on s.room_id = r.id group by r.id having r.member_count <> count(*)`,

  `select format('The transfer or order %s has %s cards', subject.id, count(m.id))
   from (select id from payments where purpose = 'transfer' union all select id from orders) subject
   left join messages m on m.ref_id = subject.id group by subject.id having count(m.id) <> 1`,

  `select format('Chat %s has a gap in its sequence numbers', conversation_id)
   from messages group by conversation_id having count(*) <> max(seq)`,
];

/** Compares the server's tables with the journal, with the bank's tables and with each other. */
export async function checkRecords({ queryRows, journal }: StormContext) {
  const names = Object.keys(JOURNAL_QUERIES) as (keyof typeof JOURNAL_QUERIES)[];
  const results = await Promise.all([
    ...names.map((name) => queryRows(JOURNAL_QUERIES[name], JSON.stringify(journal[name]))),
    ...INVARIANT_QUERIES.map((query) => queryRows(query)),
  ]);
  return results.flat().map((row): string => row.format);
}
