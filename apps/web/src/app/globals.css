body {
  margin: 0;
  background: var(--background);
  color: var(--ink);
  line-height: 1.55;
}

main {
  max-width: 40rem;
  margin: 0 auto;
  padding: 40px 20px;
}

h1,
h2 {
  margin: 0;
  font-weight: 500;
}

h1 {
  font-size: 1.75rem;
}

h2 {
  font-size: 1.125rem;
}

p {
  margin: 8px 0 0;
  color: var(--muted);
}

header {
  margin-bottom: 24px;
}

section {
  margin-top: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  background: var(--card);
}
