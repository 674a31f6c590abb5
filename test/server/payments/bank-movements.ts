/** Posts an inflow or a charge to the newest bank account whose name matches the LIKE pattern. */
export async function postBankMovement(world, path, namePattern, amountKobo) {
  const { rows } = await world.ctx.pool.query(
    'select max(number) as "accountNumber" from practice_bank.accounts where name like $1',
    [namePattern],
  );
  await world.console('POST', path, { ...rows[0], amountKobo });
}

/** Runs the due jobs after each minute, so that consecutive retries all happen. */
export async function advanceMinutes(world, count) {
  for (let minute = 0; minute < count; minute++) await world.advance(61);
}
