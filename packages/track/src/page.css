/* The app's colours, with the reader's own font: a web font would weigh several times this whole page. */
:root {
  --ground: #f4f4f5;
  --surface: #fff;
  --line: #e2e2e5;
  --text: #131315;
  --muted: #5e5e66;
  --blue: #1b5bd1;
  --violet: #6b3fc9;
  --green: #146c3a;
  --amber: #8a5200;
  --red: #b4231c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0c0c0d;
    --surface: #161618;
    --line: #2c2c30;
    --text: #f2f2f3;
    --muted: #a3a3ac;
    --blue: #8ab4ff;
    --violet: #bfa5ff;
    --green: #6fd69a;
    --amber: #f2be5c;
    --red: #ff9a91;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
p:empty {
  display: none !important;
}
body {
  background: var(--surface);
  color: var(--text);
  font:
    15px/22px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  gap: 20px;
  max-width: 600px;
  margin: auto;
  padding: 20px;
}

@media (min-width: 700px) {
  body {
    background: var(--ground);
    padding: 40px;
  }
  main {
    padding: 28px;
    border: 1px solid var(--line);
    border-radius: 12px;
    background: var(--surface);
  }
}

header {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}
header span {
  flex: none;
}
h1 {
  font-size: 28px;
  line-height: 34px;
  font-weight: 600;
  letter-spacing: -0.6px;
  text-wrap: balance;
  margin-bottom: 4px;
}
.muted {
  color: var(--muted);
}
#offline {
  color: var(--amber);
}
#steps {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 4px;
  padding: 0;
  list-style: none;
  font-size: 13px;
  line-height: 18px;
  color: var(--muted);
  white-space: pre-line;
}
#steps li::before {
  content: '';
  display: block;
  height: 4px;
  margin-bottom: 8px;
  border-radius: 2px;
  background: var(--line);
}
#steps .reached::before {
  background: var(--tone);
}
#steps [aria-current]::first-line {
  color: var(--text);
  font-weight: 600;
}
#map {
  height: clamp(220px, 44vh, 420px);
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--ground);
}
#map .maplibregl-ctrl-attrib,
#map .maplibregl-ctrl-attrib a {
  background: var(--surface);
  color: var(--muted);
  font-size: 10px;
}
#map a {
  text-decoration: underline;
}
#age {
  margin-top: 8px;
  font-size: 13px;
}
.site,
.truck {
  display: grid;
  place-items: center;
  width: 18px;
  aspect-ratio: 1;
  border: 3px solid var(--surface);
  border-radius: 50%;
  background: var(--text);
  box-shadow: 0 1px 4px #0006;
}
.truck {
  width: 32px;
  background: var(--tone);
}
.truck::after {
  content: '';
  width: 12px;
  height: 14px;
  background: var(--surface);
  clip-path: polygon(50% 0, 100% 90%, 50% 68%, 0 90%);
}
.truck.adrift::after {
  clip-path: circle(4px);
}
.truck.stale {
  background: var(--muted);
}
#call {
  padding: 13px;
  border-radius: 8px;
  background: var(--text);
  color: var(--surface);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
#call:active {
  opacity: 0.8;
}
