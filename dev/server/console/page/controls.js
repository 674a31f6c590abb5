const REFRESH_MS = 1000;
const SHOWN_MESSAGES = 20;

const lagosTime = (iso) =>
  new Date(iso).toLocaleString('en-NG', {
    timeZone: 'Africa/Lagos',
    dateStyle: 'full',
    timeStyle: 'short',
  });

/** A string child is always text, never markup. */
function element(tag, ...children) {
  const node = document.createElement(tag);
  node.append(...children);
  return node;
}

async function call(path, body) {
  const post = { method: 'POST', headers: { 'content-type': 'application/json' } };
  const response = await fetch(path, body && { ...post, body: JSON.stringify(body) });
  const reply = await response.json();
  if (!response.ok) throw new Error(reply.error.message);
  return reply;
}

function valueOf({ name, type, value }) {
  if (name === 'next') return value.toLowerCase().match(/\w+/g) ?? [];
  if (name.endsWith('Kobo')) return Math.round(value * 100);
  if (type === 'number') return Number(value);
  return type === 'submit' ? JSON.parse(value) : value;
}

function describe({ bvn, nin, now, problems, next, down, reference }, sent) {
  if (bvn) return `BVN ${bvn}\nNIN ${nin}\nBorn ${sent.dateOfBirth}`;
  if (now) return `It is now ${lagosTime(now)}.`;
  if (problems) return problems.join('\n') || 'The books are right.';
  if (next) return next.length > 0 ? `Next: ${next.join(', ')}.` : 'No faults are waiting.';
  if (reference) return `Done. Reference ${reference}`;
  return down ? 'The bank is down.' : 'The bank is up.';
}

document.addEventListener('submit', async (event) => {
  event.preventDefault();
  const { target: form, submitter } = event;
  const output = form.querySelector('output');
  const fields = [...form.querySelectorAll('input'), submitter].filter((field) => field.name);
  const sent = Object.fromEntries(fields.map((field) => [field.name, valueOf(field)]));

  submitter.disabled = true;
  try {
    const reply = await call(form.action, 'read' in form.dataset ? undefined : sent);
    output.value = describe(reply, sent);
    output.className = reply.problems?.length ? 'failed' : '';
  } catch (error) {
    output.value = error.message;
    output.className = 'failed';
  }
  submitter.disabled = false;
});

async function showInbox(name) {
  const { items } = await call(`/${name}`);
  const list = document.getElementById(name);
  const rows = items
    .slice(0, SHOWN_MESSAGES)
    .map(({ to, text }) => element('li', element('b', to), ' ', text));
  // Redrawing an unchanged list would drop the selection of someone who is copying a code.
  if (rows.map((row) => row.textContent).join('') !== list.textContent)
    list.replaceChildren(...rows);
}

async function refresh() {
  const status = document.getElementById('now');
  try {
    const [{ now }] = await Promise.all([call('/clock'), showInbox('sms'), showInbox('mail')]);
    status.textContent = `${lagosTime(now)} in Lagos`;
  } catch {
    status.textContent = "The dev server isn't answering.";
  }
  setTimeout(refresh, REFRESH_MS);
}

async function showLogins() {
  const { items } = await call('/logins');
  const columns = ['name', 'phone', 'pin', 'tier', 'bvn', 'nin', 'dateOfBirth'];
  const rows = items.map((login) =>
    element('tr', ...columns.map((key) => element('td', login[key]))),
  );
  document.getElementById('logins').append(...rows);
}

refresh();
showLogins();
