:root {
  color-scheme: light dark;
  --page: light-dark(#f6f6fa, #16151d);
  --card: light-dark(#fff, #22212c);
  --line: light-dark(#dadae5, #3b3a4b);
  --text: light-dark(#1d1c29, #f3f2f8);
  --secondary: light-dark(#5f5e72, #a9a7bc);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1360px;
  margin: auto;
  padding: 20px;
  font:
    15px/1.45 system-ui,
    sans-serif;
  color: var(--text);
  background: var(--page);
}
h1 {
  font-size: 22px;
}
h2 {
  font-size: 16px;
}
p,
label,
th,
ul:empty::before {
  font-size: 13px;
  color: var(--secondary);
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 520px), 1fr));
  gap: 0 16px;
}
section,
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
  margin-top: 16px;
  padding: 16px;
  overflow-x: auto;
  border-radius: 12px;
  background: var(--card);
}
h2,
p,
ul,
table,
output {
  width: 100%;
}
label {
  flex: 1 1 150px;
}
label.wide {
  flex-basis: 70%;
}
input,
button {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 8px;
  font:
    15px system-ui,
    sans-serif;
}
input {
  width: 100%;
  color: var(--text);
  background: var(--page);
}
button {
  border: 0;
  font-weight: 600;
  color: #fff;
  background: light-dark(#4340c8, #5b58e0);
  cursor: pointer;
}
button:disabled {
  opacity: 0.6;
}
output {
  font-weight: 600;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  color: light-dark(#11693a, #74d99c);
}
output.failed {
  color: light-dark(#b3261e, #ff9c94);
}
ul {
  max-height: 280px;
  padding: 0;
  overflow-y: auto;
  overflow-wrap: anywhere;
  list-style: none;
}
ul:empty::before {
  content: attr(data-empty);
}
li b {
  display: block;
}
table {
  border-collapse: collapse;
  font-size: 13px;
  text-align: left;
  white-space: nowrap;
}
li,
th,
td {
  padding: 6px 8px 6px 0;
  border-top: 1px solid var(--line);
}
