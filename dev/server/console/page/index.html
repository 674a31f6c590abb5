<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'; img-src data:" />
    <title>Zagaye dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="controls.js"></script>
  </head>
  <body>
    <header>
      <h1>Zagaye dev console</h1>
      <p id="now"></p>
    </header>
    <main>
      <div>
        <section>
          <h2>SMS</h2>
          <ul
            id="sms"
            tabindex="0"
            data-empty="Ask for a code in the app, and it appears here."
          ></ul>
        </section>
        <section>
          <h2>Mail</h2>
          <ul id="mail" tabindex="0" data-empty="No mail yet."></ul>
        </section>
        <section>
          <h2>Test logins</h2>
          <p>They exist once <code>npm run dev</code> has seeded this database.</p>
          <table>
            <thead>
              <tr>
                <th>Name</th>
                <th>Phone</th>
                <th>PIN</th>
                <th>Tier</th>
                <th>BVN</th>
                <th>NIN</th>
                <th>Born</th>
              </tr>
            </thead>
            <tbody id="logins"></tbody>
          </table>
        </section>
      </div>
      <div>
        <form action="/identities">
          <h2>Practice BVN and NIN</h2>
          <p>Verify in the app with these numbers and the same date of birth.</p>
          <label>Legal name <input name="legalName" required /></label>
          <label
            >Date of birth <input name="dateOfBirth" type="date" value="1990-01-01" required
          /></label>
          <button>Make numbers</button><output></output>
        </form>

        <form action="/bank/inflow">
          <h2>Add money</h2>
          <p>A transfer from another bank, to the account number that Wallet shows.</p>
          <label>Account number <input name="accountNumber" inputmode="numeric" required /></label>
          <label
            >Amount, ₦ <input name="amountKobo" type="number" step="0.01" value="50000" required
          /></label>
          <label>Bank's fee, ₦ <input name="feeKobo" type="number" step="0.01" value="0" /></label>
          <label>Webhooks <input name="deliveries" type="number" value="1" /></label>
          <button>Send money</button><output></output>
        </form>

        <form action="/clock">
          <h2>Clock</h2>
          <p>Moves the server and the bank on, and does what falls due. It never moves back.</p>
          <button name="advanceSeconds" value="0">Run what is due</button>
          <button name="advanceSeconds" value="60">+1 minute</button>
          <button name="advanceSeconds" value="3600">+1 hour</button>
          <button name="advanceSeconds" value="86400">+1 day</button>
          <button name="advanceSeconds" value="604800">+1 week</button><output></output>
        </form>

        <form action="/audit" data-read>
          <h2>Audit</h2>
          <p>Checks the books against themselves and the bank.</p>
          <button>Run the audit</button><output></output>
        </form>

        <form action="/bank/faults">
          <h2>Next transfers</h2>
          <p>Faults, in order. An empty list clears those still waiting.</p>
          <label class="wide"
            >decline, drop_request, drop_reply, pending, pending_decline, reverse, rate_limit,
            webhook_first, stall, none <input name="next"
          /></label>
          <button>Set</button><output></output>
        </form>

        <form action="/bank/webhooks">
          <h2>Next webhooks</h2>
          <label class="wide">lose, repeat, delay, reorder, none <input name="next" /></label
          ><button>Set</button><output></output>
        </form>

        <form action="/identities/faults">
          <h2>Next identity checks</h2>
          <label class="wide">pending, unavailable, none <input name="next" /></label
          ><button>Set</button><output></output>
        </form>

        <form action="/bank/openings">
          <h2>Next account openings</h2>
          <label class="wide">pending, unavailable, none <input name="next" /></label
          ><button>Set</button><output></output>
        </form>

        <form action="/bank/charge">
          <h2>Bank charge</h2>
          <label
            >Account to charge <input name="accountNumber" inputmode="numeric" required
          /></label>
          <label
            >Charge, ₦ <input name="amountKobo" type="number" step="0.01" value="50" required
          /></label>
          <button>Charge</button><output></output>
        </form>

        <form action="/bank/reverse">
          <h2>Reversal</h2>
          <label class="wide">The reference on a receipt <input name="reference" required /></label
          ><button>Reverse</button><output></output>
        </form>

        <form action="/bank/down">
          <h2>Outage</h2>
          <button name="down" value="true">Take the bank down</button
          ><button name="down" value="false">Bring it back</button><output></output>
        </form>
      </div>
    </main>
  </body>
</html>
